import {hasSameContent, type SubmissionVersion} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {type MessageDialog} from '../../platform/dialogs';
import {deleteSubmission} from '../../services/submissionWrites';
import {getCookOrderingKey} from '../cooks/cookWrite';
import {startRead} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {storeSubmissionReply} from './draftThunks';

/** A job of stored-state version 1 has neither `base` nor `draft_id`, and deletes any revision. */
export interface SubmissionDeletionWrite {
    kind: 'submission_deletion';
    cook_id: string;
    /** The version that the author saw. */
    base?: SubmissionVersion;
    /** A saved draft of the submission, which is discarded with it. */
    draft_id?: string | null;
}

const STALE_DELETION_MESSAGE: MessageDialog = {
    title: "Your post wasn't deleted",
    message: 'It has changed since you saw it on this phone. Take a look, and delete it again if you still want to.',
};

function sendDeletionWrite({cook_id, base, draft_id}: SubmissionDeletionWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {dialogs, firebase}) => {
        const request = {submission_id: cook_id, draft_id};
        const readNumber = dispatch(startRead());
        let result = await deleteSubmission(firebase, {...request, base_revision: base?.revision});
        if (base !== undefined && result.submission !== null && hasSameContent(base, result.submission)) {
            result = await deleteSubmission(firebase, {...request, base_revision: result.submission.revision});
        }
        const submission = await dispatch(storeSubmissionReply(cook_id, result.submission, readNumber));
        if (result.isStale && submission !== null) {
            dialogs.showMessage(STALE_DELETION_MESSAGE);
        }
    };
}

export const submissionDeletionWrite: WriteDefinition<'submission_deletion'> = {
    getOrderingKey: write => getCookOrderingKey(write.cook_id),
    sendWrite: sendDeletionWrite,
    refusalPolicy: 'block',
    failureMessage: "Your post wasn't deleted",
    describeUnsent: writes => [`Deleting ${formatCount(writes.length, 'post')}`],
};
