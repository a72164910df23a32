import {type Version1Undo} from '../../entities/draft';
import {getObjectKeys} from '../../entities/photo';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {type MessageDialog} from '../../platform/dialogs';
import {toRequestError} from '../../services/errors';
import {type FirebaseClient} from '../../services/firebase';
import {type MediaStore} from '../../services/mediaStore';
import {deleteSubmission, discardSentDraft, updateSubmission} from '../../services/submissionWrites';
import {getCookOrderingKey} from '../cooks/cookWrite';
import {startRead} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {storeSubmissionReply} from './draftThunks';

/** Undoes the saves of a discarded draft, whether they have reached the server, will reach it later, or never do. */
export interface DraftDiscardWrite {
    kind: 'draft_discard';
    cook_id: string;
    draft_id: string;
    /** The objects that the draft may have uploaded. */
    object_keys: string[];
    version_1_undo?: Version1Undo;
}

const SUPERSEDED_MESSAGE: MessageDialog = {
    title: "That couldn't be discarded",
    message:
        'It had already been saved, and has been changed again since. You can edit or delete it from your profile.',
};

/** Resolves to what the server holds afterwards. */
async function undoVersion1Request(
    firebase: FirebaseClient,
    submission: Submission,
    undo: Version1Undo,
): Promise<Submission | null> {
    const request = {submission_id: submission.id, base_revision: submission.revision};
    if ('previous_fields' in undo) {
        // The objects of the previous photos may have been deleted.
        return (await updateSubmission(firebase, {...request, ...undo.previous_fields, photos: null})).submission;
    }
    // A submission with other photos came from another of the user's phones.
    const {photos} = submission;
    const isFromDraft =
        photos.length === 0
            ? undo.created_photo_keys.length === 0
            : photos.every(photo => undo.created_photo_keys.includes(photo.object_key));
    return isFromDraft ? (await deleteSubmission(firebase, request)).submission : submission;
}

/** A failure is not retried, because the schedule `deleteOrphanedPhotos` deletes what remains. */
async function deleteUpload(mediaStore: MediaStore, objectKey: string): Promise<void> {
    try {
        await mediaStore.remove(objectKey);
    } catch (error) {
        const {code, isTransient} = toRequestError(error);
        if (!isTransient) {
            console.warn(`Deleting object_key ${objectKey} failed with code ${code}`);
        }
    }
}

function sendDiscardWrite({
    cook_id,
    draft_id,
    object_keys,
    version_1_undo,
}: DraftDiscardWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {dialogs, firebase, mediaStore}) => {
        const readNumber = dispatch(startRead());
        const result = await discardSentDraft(firebase, {submission_id: cook_id, draft_id});
        if (result.is_superseded) {
            const keptSubmission = await dispatch(storeSubmissionReply(cook_id, result.submission, readNumber));
            if (keptSubmission !== null) {
                dialogs.showMessage(SUPERSEDED_MESSAGE);
            }
            return;
        }
        const submission =
            result.submission !== null && version_1_undo !== undefined
                ? await undoVersion1Request(firebase, result.submission, version_1_undo)
                : result.submission;
        await dispatch(storeSubmissionReply(cook_id, submission, readNumber));
        const listedKeys = getObjectKeys(submission?.photos ?? []);
        const unlistedKeys = object_keys.filter(key => !listedKeys.includes(key));
        await Promise.all(unlistedKeys.map(key => deleteUpload(mediaStore, key)));
    };
}

export const draftDiscardWrite: WriteDefinition<'draft_discard'> = {
    getOrderingKey: write => getCookOrderingKey(write.cook_id),
    sendWrite: sendDiscardWrite,
    refusalPolicy: 'block',
    failureMessage: 'What you discarded may still be up',
    describeUnsent: writes => [`Taking back what you discarded from ${formatCount(writes.length, 'post')}`],
};
