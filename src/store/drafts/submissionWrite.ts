import {createDraft, differsFromContent, type Draft, hasChanges, rebaseDraft} from '../../entities/draft';
import {hasSameContent, type SubmissionContent} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {fetchCook} from '../../services/cooks';
import {discardSentDraft, type SubmissionResult} from '../../services/submissionWrites';
import {selectChallengeSummary} from '../challenges/challengesSlice';
import {getCookOrderingKey} from '../cooks/cookWrite';
import {startRead} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {draftRemoved, draftStored, selectDraft} from './draftsSlice';
import {saveDraft, storeSubmissionReply} from './draftThunks';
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

/**
 * Replaces a job of version 1 whose stored draft is lost with a save of its `content`. The new draft has no base and no
 * files, so an edit ends as a conflict, and a photo that was not uploaded as a refusal.
 */
function restoreLostDraft(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const {cook_id, content} = write;
        const cook = await fetchCook(firebase, cook_id);
        if (cook === null || selectIsWriteCancelled(getState(), write) || selectDraft(getState(), cook_id)) {
            return;
        }
        const {challenge_id} = cook;
        const challenge_title = selectChallengeSummary(getState(), challenge_id)?.title ?? 'Your dish';
        const photos = content.photos.map(photo => ({...photo, files_by_key: {}}));
        dispatch(saveDraft({...createDraft({cook_id, challenge_id, challenge_title}, null), photos}, content));
    };
}

function sendSubmissionWrite(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const {cook_id, content} = write;
        const savedDraft = write.draft ?? selectDraft(getState(), cook_id);
        if (!savedDraft?.id) {
            await dispatch(restoreLostDraft(write));
            return;
        }
        const readNumber = dispatch(startRead());
        const result = await dispatch(sendDraft(write, savedDraft));
        if (result === null) {
            return;
        }
        const submission = await dispatch(storeSubmissionReply(cook_id, result.submission, readNumber));
        if (result.isStale && !selectIsWriteCancelled(getState(), write)) {
            // Otherwise a delayed copy of a refused create would succeed once the other version has been deleted.
            await discardSentDraft(firebase, {submission_id: cook_id, draft_id: savedDraft.id, keeps_submission: true});
        }
        if (!selectIsWriteCancelled(getState(), write)) {
            const draft = selectDraft(getState(), cook_id) ?? savedDraft;
            const remainingDraft = getRemainingDraft(draft, content, {...result, submission});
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
