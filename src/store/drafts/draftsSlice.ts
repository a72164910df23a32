import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Audience} from '../../entities/audience';
import {type Draft} from '../../entities/draft';
import {type RootState} from '../rootReducer';
import {matchJobOfKind, selectJobsOfKind, writeEnqueued, type WriteJob} from '../writeQueue/writeQueueSlice';

interface DraftsState {
    drafts_by_cook_id: Record<string, Draft>;
    /** The audience with which the user last shared a cook on this phone. */
    last_audience: Audience | null;
}

const initialState: DraftsState = {drafts_by_cook_id: {}, last_audience: null};

export const draftsSlice = createSlice({
    name: 'drafts',
    initialState,
    reducers: {
        draftSaved(state, {payload: draft}: PayloadAction<Draft>) {
            state.drafts_by_cook_id[draft.cook_id] = draft;
        },
        draftRemoved(state, {payload: cookId}: PayloadAction<string>) {
            delete state.drafts_by_cook_id[cookId];
        },
        sentPhotoKeysChanged(state, {payload}: PayloadAction<Pick<Draft, 'cook_id' | 'sent_photo_keys'>>) {
            const draft = state.drafts_by_cook_id[payload.cook_id];
            if (draft !== undefined) {
                draft.sent_photo_keys = payload.sent_photo_keys;
            }
        },
    },
    extraReducers: builder =>
        builder.addMatcher(matchJobOfKind(writeEnqueued, 'submission'), (state, {payload: {write}}) => {
            if (write.content.visibility === 'private') {
                return;
            }
            if (state.drafts_by_cook_id[write.cook_id]?.origin !== 'shared_post') {
                state.last_audience = {visibility: write.content.visibility, group_ids: write.content.group_ids};
            }
        }),
    selectors: {
        selectDraft: (state, cookId: string): Draft | undefined => state.drafts_by_cook_id[cookId],
        /** Includes the drafts that are queued. */
        selectDraftCount: state => Object.keys(state.drafts_by_cook_id).length,
        selectLastAudience: state => state.last_audience,
    },
});

export const {draftRemoved, draftSaved, sentPhotoKeysChanged} = draftsSlice.actions;
export const {selectDraft, selectDraftCount, selectLastAudience} = draftsSlice.selectors;

/** Newest first. */
export const selectDrafts = createSelector([draftsSlice.selectSlice], state =>
    Object.values(state.drafts_by_cook_id).reverse(),
);

/** The job that sends the draft of `cookId`, whether it is waiting, in flight or failed. */
export function selectDraftJob(state: RootState, cookId: string): WriteJob | undefined {
    return selectJobsOfKind(state, 'submission').find(({write}) => write.cook_id === cookId);
}

/** Counts the new posts that their author has not submitted. */
export function selectUnfinishedDraftCount(state: RootState): number {
    return selectDrafts(state).filter(({origin, cook_id}) => origin === 'cook' && !selectDraftJob(state, cook_id))
        .length;
}
