import {type SubmissionContent} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {fetchSubmission} from '../../services/submissionQueries';
import {deleteSubmission, revertSubmission} from '../../services/submissionWrites';
import {api} from '../api';
import {submissionRemoved} from '../feed/feedsSlice';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {sendDraft} from './sendDraft';

/** Creates or edits the post of the draft `cook_id`. */
export interface DraftWrite {
    kind: 'submission';
    cook_id: string;
    content: SubmissionContent;
}

export type SubmissionWrite =
    | DraftWrite
    | {kind: 'submission_deletion'; cook_id: string}
    // These two undo a discarded draft that may have reached the server: a new post, and an edit.
    | {kind: 'submission_withdrawal'; cook_id: string; sent_photo_keys: string[]}
    | {kind: 'submission_revert'; cook_id: string; changes: Partial<SubmissionContent>};

function sendSubmissionWrite(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        async function deletePost(): Promise<void> {
            await deleteSubmission(firebase, write.cook_id);
            dispatch(submissionRemoved(write.cook_id));
        }

        switch (write.kind) {
            case 'submission':
                await dispatch(sendDraft(write));
                break;
            case 'submission_deletion':
                await deletePost();
                break;
            case 'submission_withdrawal': {
                // A post with any other photo came from another of the user's phones.
                const post = await fetchSubmission(firebase, write.cook_id);
                if (post?.photos.every(photo => write.sent_photo_keys.includes(photo.object_key))) {
                    await deletePost();
                }
                break;
            }
            case 'submission_revert':
                await revertSubmission(firebase, write.cook_id, write.changes);
                break;
        }
        dispatch(api.util.invalidateTags(['Submission']));
    };
}

const SHARED_DEFINITION = {
    // The cook's key, because the server accepts a submission only after its cook is completed.
    getOrderingKey: (write: SubmissionWrite) => `cook/${write.cook_id}`,
    sendWrite: sendSubmissionWrite,
    refusalPolicy: 'block',
} as const;

export const SUBMISSION_WRITE_DEFINITIONS: {[Kind in SubmissionWrite['kind']]: WriteDefinition<Kind>} = {
    submission: {
        ...SHARED_DEFINITION,
        failureMessage: null,
        describeUnsent: writes => [
            `${formatCount(writes.length, 'post')} waiting to upload (one that's already on its way may still appear)`,
        ],
    },
    submission_deletion: {
        ...SHARED_DEFINITION,
        failureMessage: "Your post wasn't deleted",
        describeUnsent: writes => [`Deleting ${formatCount(writes.length, 'post')}`],
    },
    submission_withdrawal: {
        ...SHARED_DEFINITION,
        failureMessage: 'Your discarded post may still be up',
        describeUnsent: writes => [`Taking down ${formatCount(writes.length, 'post')} you discarded`],
    },
    submission_revert: {
        ...SHARED_DEFINITION,
        failureMessage: "Your post wasn't changed back",
        describeUnsent: writes => [`Undoing your edits to ${formatCount(writes.length, 'post')}`],
    },
};
