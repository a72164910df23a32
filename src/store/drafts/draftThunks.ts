import {v4 as generateUuid} from 'uuid';
import {createEditDraft, type Draft, getFilesByKey, hasChanges, parseDraft, rebaseDraft} from '../../entities/draft';
import {getSubmissionVersion, type Submission, type SubmissionContent} from '../../entities/submission';
import {fetchSubmission} from '../../services/submissionQueries';
import {api} from '../api';
import {selectVisibleSubmission} from '../submissions/submissionSelectors';
import {selectIsRemovedSinceRead, submissionReceived, submissionRemoved} from '../submissions/submissionsSlice';
import {type AppThunk} from '../types';
import {selectReader} from '../user/userSlice';
import {writeDiscarded, writeEnqueued} from '../writeQueue/writeQueueSlice';
import {draftRemoved, draftStored, selectDraft, selectDraftJob} from './draftsSlice';

function dequeueDraft(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const job = selectDraftJob(getState(), cookId);
        if (job !== undefined) {
            dispatch(writeDiscarded(job));
        }
    };
}

/** Stores what a callable has reported as the submission of `cookId`. */
export function storeOwnSubmission(cookId: string, submission: Submission | null): AppThunk {
    return dispatch => {
        dispatch(submission === null ? submissionRemoved(cookId) : submissionReceived(submission));
        dispatch(api.util.invalidateTags(['Submission']));
    };
}

/**
 * Like `storeOwnSubmission`, for a call that started at `readNumber`. A removal that arrived while the call was pending
 * can be older or newer than its reply, so the submission is then read again. Resolves to what it has stored.
 */
export function storeSubmissionReply(
    cookId: string,
    submission: Submission | null,
    readNumber: number,
): AppThunk<Promise<Submission | null>> {
    return async (dispatch, getState, {firebase}) => {
        const needsRead = submission !== null && selectIsRemovedSinceRead(getState(), cookId, readNumber);
        const currentSubmission = needsRead ? await fetchSubmission(firebase, cookId) : submission;
        dispatch(storeOwnSubmission(cookId, currentSubmission));
        return currentSubmission;
    };
}

/** Changes the stored draft of the same cook, or stores a changed `shownDraft`. A queued save is sent as it was saved. */
export function changeDraft(shownDraft: Draft, getChanges: (draft: Draft) => Partial<Draft>): AppThunk {
    return (dispatch, getState) => {
        // A saved draft can be sent and removed while the photo picker is open.
        const sentSubmission = shownDraft.id !== null && selectVisibleSubmission(getState(), shownDraft.cook_id);
        const draft =
            selectDraft(getState(), shownDraft.cook_id) ??
            (sentSubmission ? createEditDraft(sentSubmission) : shownDraft);
        dispatch(draftStored({...draft, ...getChanges(draft)}));
    };
}

/** Queues `content`, which `parseDraft` has made from `draft`, in place of any earlier save. */
export function saveDraft(draft: Draft, content: SubmissionContent): AppThunk {
    return (dispatch, getState) => {
        // After a double tap, the stored draft is one save ahead of `draft`.
        const {id, sequence_number} = selectDraft(getState(), draft.cook_id) ?? draft;
        const {reflection, tags, visibility, group_ids} = content;
        const savedDraft: Draft = {
            ...draft,
            id: id ?? generateUuid(),
            sequence_number: sequence_number + 1,
            reflection,
            tag_input: {tags, text: ''},
            visibility,
            group_ids,
        };
        dispatch(dequeueDraft(draft.cook_id));
        dispatch(writeEnqueued({kind: 'submission', cook_id: draft.cook_id, content, draft: savedDraft}));
    };
}

/** Resolves a conflict in favor of `draft`. Returns false when the draft is not saved, because the form needs attention. */
export function saveDraftOver(draft: Draft, submission: Submission | null): AppThunk<boolean> {
    return (dispatch, getState) => {
        if (selectDraftJob(getState(), draft.cook_id) !== undefined) {
            return true;
        }
        const rebasedDraft = rebaseDraft(draft, submission);
        const {content} = parseDraft(rebasedDraft, selectReader(getState())?.group_ids ?? []);
        dispatch(draftStored(rebasedDraft));
        if (content !== null) {
            dispatch(saveDraft(rebasedDraft, content));
        }
        return content !== null;
    };
}

export function removeUnchangedDraft(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const draft = selectDraft(getState(), cookId);
        if (draft !== undefined && draft.id === null && draft.conflict === null && !hasChanges(draft)) {
            dispatch(draftRemoved(cookId));
        }
    };
}

/** Undoes the saves of `draft`, even if it has been sent and removed since the caller read it. */
export function discardDraft(draft: Draft): AppThunk {
    return dispatch => {
        const {id, cook_id, version_1_undo} = draft;
        if (id !== null) {
            const object_keys = Object.keys(getFilesByKey(draft));
            dispatch(writeEnqueued({kind: 'draft_discard', cook_id, draft_id: id, object_keys, version_1_undo}));
        }
        dispatch(dequeueDraft(cook_id));
        dispatch(draftRemoved(cook_id));
    };
}

/** Queues the deletion of the user's submission as the phone shows it now, and removes any draft of it. */
export function enqueueSubmissionDeletion(submission: Submission): AppThunk {
    return (dispatch, getState) => {
        const cook_id = submission.id;
        const base = getSubmissionVersion(selectVisibleSubmission(getState(), cook_id) ?? submission);
        const draft_id = selectDraft(getState(), cook_id)?.id;
        dispatch(writeEnqueued({kind: 'submission_deletion', cook_id, base, draft_id}));
        dispatch(dequeueDraft(cook_id));
        dispatch(draftRemoved(cook_id));
    };
}
