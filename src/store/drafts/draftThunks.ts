import {type Draft, getFilesByKey, isBlankDraft, pickChangedFields} from '../../entities/draft';
import {listChangedFields, type SubmissionContent} from '../../entities/submission';
import {type AppThunk} from '../types';
import {writeDiscarded, writeEnqueued} from '../writeQueue/writeQueueSlice';
import {draftRemoved, draftSaved, selectDraft, selectDraftJob} from './draftsSlice';

function dequeueDraft(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const job = selectDraftJob(getState(), cookId);
        if (job !== undefined) {
            dispatch(writeDiscarded(job));
        }
    };
}

/**
 * Changes the stored draft of the same cook, or stores a changed `initialDraft` when there is none. A queued draft
 * leaves the queue, so that a reconnect cannot post a version that its author is changing.
 */
export function changeDraft(initialDraft: Draft, getChanges: (draft: Draft) => Partial<Draft>): AppThunk {
    return (dispatch, getState) => {
        const draft = selectDraft(getState(), initialDraft.cook_id) ?? initialDraft;
        dispatch(dequeueDraft(draft.cook_id));
        dispatch(draftSaved({...draft, ...getChanges(draft)}));
    };
}

/** The draft and its files stay on the phone until the server holds `content`. */
export function enqueueDraft(draft: Draft, content: SubmissionContent): AppThunk {
    return dispatch => {
        const changedNames = listChangedFields(draft.initial_content ?? content, content);
        dispatch(
            changeDraft(draft, ({changed_field_names}) => ({
                visibility: content.visibility,
                tag_input: {tags: content.tags, text: ''},
                changed_field_names: [...new Set([...changed_field_names, ...changedNames])],
            })),
        );
        dispatch(writeEnqueued({kind: 'submission', cook_id: draft.cook_id, content}));
    };
}

export function removeBlankDraft(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const draft = selectDraft(getState(), cookId);
        if (draft !== undefined && isBlankDraft(draft) && selectDraftJob(getState(), cookId) === undefined) {
            dispatch(draftRemoved(cookId));
        }
    };
}

/** Queues the deletion of the user's post, and removes any draft of it. */
export function enqueueSubmissionDeletion(submissionId: string): AppThunk {
    return dispatch => {
        dispatch(dequeueDraft(submissionId));
        dispatch(writeEnqueued({kind: 'submission_deletion', cook_id: submissionId}));
        dispatch(draftRemoved(submissionId));
    };
}

/** Removes the draft, and reverts whatever a request whose reply was lost may have done. */
export function discardDraft(cook_id: string): AppThunk {
    return (dispatch, getState, {mediaStore}) => {
        const draft = selectDraft(getState(), cook_id);
        dispatch(dequeueDraft(cook_id));
        if (draft?.sent_photo_keys) {
            const {initial_content, sent_photo_keys} = draft;
            dispatch(
                writeEnqueued(
                    initial_content === null
                        ? {kind: 'submission_withdrawal', cook_id, sent_photo_keys}
                        : {kind: 'submission_revert', cook_id, changes: pickChangedFields(draft, initial_content)},
                ),
            );
            // The schedule `deleteOrphanedPhotos` deletes the uploads that these requests miss.
            Promise.allSettled(Object.keys(getFilesByKey(draft)).map(key => mediaStore.remove(key)));
        }
        dispatch(draftRemoved(cook_id));
    };
}
