import {type Draft, getFilesByKey, isBlankDraft} from '../../entities/draft';
import {type SubmissionContent} from '../../entities/submission';
import {type AppThunk} from '../types';
import {writeDiscarded, writeEnqueued} from '../writeQueue/writeQueueSlice';
import {draftRemoved, draftSaved, selectDraft, selectDraftJob, selectIsSubmissionQueued} from './draftsSlice';

export type GetDraftChanges = (draft: Draft) => Partial<Draft>;

/** Changes the stored draft of the same cook, or stores a changed `initialDraft` when there is none. */
export function changeDraft(initialDraft: Draft, getChanges: GetDraftChanges): AppThunk {
    return (dispatch, getState) => {
        const draft = selectDraft(getState(), initialDraft.cook_id) ?? initialDraft;
        dispatch(draftSaved({...draft, ...getChanges(draft)}));
    };
}

function dequeueDraft(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const job = selectDraftJob(getState(), cookId);
        if (job !== undefined) {
            dispatch(writeDiscarded(job));
        }
    };
}

/** The draft and its files stay on the phone until the server holds `content`. */
export function enqueueDraft(draft: Draft, content: SubmissionContent): AppThunk {
    return dispatch => {
        dispatch(dequeueDraft(draft.cook_id));
        dispatch(draftSaved({...draft, tag_input: {tags: content.tags, text: ''}}));
        dispatch(writeEnqueued({kind: 'submission', cook_id: draft.cook_id, content}));
    };
}

/**
 * Takes the draft out of the queue, so that a reconnect cannot post it while its author is changing the audience.
 * Returns the function that ends the editing: it queues an unchanged draft again, and removes a blank one.
 */
export function startEditingDraft(cookId: string): AppThunk<() => void> {
    return (dispatch, getState) => {
        const initialDraft = selectDraft(getState(), cookId);
        const job = selectDraftJob(getState(), cookId);
        dispatch(dequeueDraft(cookId));

        return () => {
            const draft = selectDraft(getState(), cookId);
            if (draft === undefined || selectIsSubmissionQueued(getState(), cookId)) {
                return;
            }
            if (job !== undefined && draft === initialDraft) {
                dispatch(writeEnqueued(job.write));
            } else if (isBlankDraft(draft)) {
                dispatch(draftRemoved(cookId));
            }
        };
    };
}

/** Queues the deletion of the user's post, in place of any draft of it. */
export function enqueueSubmissionDeletion(submissionId: string): AppThunk {
    return dispatch => {
        dispatch(dequeueDraft(submissionId));
        dispatch(writeEnqueued({kind: 'submission_deletion', cook_id: submissionId}));
        dispatch(draftRemoved(submissionId));
    };
}

/** Removes the draft, and takes down the post that a request whose reply was lost may have shared. */
export function discardDraft(cookId: string): AppThunk {
    return (dispatch, getState, {mediaStore}) => {
        const draft = selectDraft(getState(), cookId);
        dispatch(dequeueDraft(cookId));
        if (draft !== undefined && draft.sent_photo_keys !== null && draft.origin !== 'shared_post') {
            const kind = draft.origin === 'cook' ? 'submission_deletion' : 'submission_unshare';
            dispatch(writeEnqueued({kind, cook_id: cookId}));
            // The schedule `deleteOrphanedPhotos` deletes the uploads that these requests miss.
            Promise.allSettled(Object.keys(getFilesByKey(draft)).map(key => mediaStore.remove(key)));
        }
        dispatch(draftRemoved(cookId));
    };
}
