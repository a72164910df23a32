import {canOverwrite, type Draft, type DraftConflict, type DraftStatus} from '../../entities/draft';
import {type Submission} from '../../entities/submission';
import {type RootState} from '../rootReducer';
import {selectVisibleSubmission} from '../submissions/submissionSelectors';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';
import {selectDraft, selectDraftJob} from './draftsSlice';

/** While a save or a discard is queued, a new revision may be that job's own work. */
function selectHasQueuedChange(state: RootState, cookId: string): boolean {
    return (
        selectDraftJob(state, cookId) !== undefined ||
        selectJobsOfKind(state, 'draft_discard').some(({write}) => write.cook_id === cookId)
    );
}

/** A conflict is known from a refused save, or earlier, once any read has brought a version that the author has not seen. */
export function selectDraftConflict(state: RootState, cookId: string): DraftConflict | null {
    const draft = selectDraft(state, cookId);
    if (draft === undefined || selectHasQueuedChange(state, cookId)) {
        return null;
    }
    const submission = selectVisibleSubmission(state, cookId);
    const knownVersion = draft.conflict?.submission ?? draft.base;
    if (submission === undefined || (knownVersion !== null && submission.revision <= knownVersion.revision)) {
        return draft.conflict;
    }
    return draft.conflict === null && canOverwrite(draft, submission) ? null : {submission};
}

/** Undefined when the cook has no draft. */
export function selectDraftStatus(state: RootState, cookId: string): DraftStatus | undefined {
    const job = selectDraftJob(state, cookId);
    if (job !== undefined) {
        return job.error === null ? 'queued' : 'failed';
    }
    if (selectDraft(state, cookId) === undefined) {
        return undefined;
    }
    return selectDraftConflict(state, cookId) === null ? 'unsaved' : 'conflict';
}

/** The photos and reflection that the user has saved for a cook. A queued save takes precedence over the server's. */
export function selectSavedContent(state: RootState, cookId: string): Draft | Submission | undefined {
    const queuedDraft = selectDraftJob(state, cookId) && selectDraft(state, cookId);
    return queuedDraft ?? selectVisibleSubmission(state, cookId);
}
