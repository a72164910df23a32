import {differsFromContent, type Draft, hasChanges, rebaseDraft} from '../../entities/draft';
import {hasSameContent, type SubmissionContent} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {discardSentDraft, type SubmissionResult} from '../../services/submissionWrites';
import {getCookOrderingKey} from '../cooks/cookWrite';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {draftRemoved, draftStored, selectDraft} from './draftsSlice';
import {storeOwnSubmission} from './draftThunks';
import {selectIsWriteCancelled, sendDraft} from './sendDraft';

/** One save of a draft, which creates or edits the submission of `cook_id`. */
export interface SubmissionWrite {
    kind: 'submission';
    cook_id: string;
    content: SubmissionContent;
    /** The draft as it was saved. A job of stored-state version 1 has none, and uses the stored draft. */
    draft?: Draft;
}

/** Returns what remains of `draft` once the server has answered its save of `content`, or null when nothing does. */
function getRemainingDraft(
    draft: Draft,
    content: SubmissionContent,
    {isStale, submission}: SubmissionResult,
): Draft | null {
    const conflictingDraft = {...rebaseDraft(draft, submission), base: draft.base, conflict: {submission}};
    if (isStale) {
        // A later save that equals the base still reverses an earlier one.
        return hasChanges(draft) || draft.sequence_number > 1 ? conflictingDraft : null;
    }
    if (!differsFromContent(draft, content)) {
        return null;
    }
    return submission !== null && hasSameContent(submission, content)
        ? rebaseDraft(draft, submission)
        : conflictingDraft;
}

function sendSubmissionWrite(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const {cook_id, content} = write;
        const savedDraft = write.draft ?? selectDraft(getState(), cook_id);
        if (!savedDraft?.id) {
            return;
        }
        const result = await dispatch(sendDraft(write, savedDraft));
        if (result === null) {
            return;
        }
        dispatch(storeOwnSubmission(cook_id, result.submission));
        if (result.isStale && !selectIsWriteCancelled(getState(), write)) {
            // Otherwise a delayed copy of a refused create would succeed once the other version has been deleted.
            await discardSentDraft(firebase, {submission_id: cook_id, draft_id: savedDraft.id, keeps_submission: true});
        }
        if (!selectIsWriteCancelled(getState(), write)) {
            const remainingDraft = getRemainingDraft(selectDraft(getState(), cook_id) ?? savedDraft, content, result);
            dispatch(remainingDraft === null ? draftRemoved(cook_id) : draftStored(remainingDraft));
        }
    };
}

export const submissionWrite: WriteDefinition<'submission'> = {
    getOrderingKey: write => getCookOrderingKey(write.cook_id),
    sendWrite: sendSubmissionWrite,
    refusalPolicy: 'block',
    failureMessage: null,
    describeUnsent: writes => [
        `${formatCount(writes.length, 'post')} waiting to upload (one that's already on its way may still appear)`,
    ],
};
