import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Audience} from '../../entities/audience';
import {type Draft, isFirstShare} from '../../entities/draft';
import {type RootState} from '../rootReducer';
import {type JobOfKind, matchJobOfKind, selectJobsOfKind, writeEnqueued} from '../writeQueue/writeQueueSlice';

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
        draftStored(state, {payload: draft}: PayloadAction<Draft>) {
            state.drafts_by_cook_id[draft.cook_id] = draft;
        },
        draftRemoved(state, {payload: cookId}: PayloadAction<string>) {
            delete state.drafts_by_cook_id[cookId];
        },
    },
    extraReducers: builder =>
        builder.addMatcher(matchJobOfKind(writeEnqueued, 'submission'), (state, {payload: {write}}) => {
            const {draft, content} = write;
            if (draft === undefined) {
                return;
            }
            state.drafts_by_cook_id[draft.cook_id] = draft;
            if (isFirstShare(draft)) {
                state.last_audience = {visibility: content.visibility, group_ids: content.group_ids};
            }
        }),
    selectors: {
        selectLastAudience: state => state.last_audience,
    },
});

export const {draftRemoved, draftStored} = draftsSlice.actions;
export const {selectLastAudience} = draftsSlice.selectors;

/** The drafts as they were last saved. The form may have changed them since. */
export const selectQueuedDrafts = createSelector([(state: RootState) => selectJobsOfKind(state, 'submission')], jobs =>
    jobs.flatMap(({write}) => write.draft ?? []),
);

/** A queued draft outlasts a reset of this slice. */
const selectDraftsByCookId = createSelector(
    [draftsSlice.selectSlice, selectQueuedDrafts],
    (state, queuedDrafts): Record<string, Draft> => ({
        ...state.drafts_by_cook_id,
        ...Object.fromEntries(
            queuedDrafts.map(draft => [draft.cook_id, state.drafts_by_cook_id[draft.cook_id] ?? draft]),
        ),
    }),
);

/** Newest first. Includes the drafts that are queued. */
export const selectDrafts = createSelector([selectDraftsByCookId], drafts => Object.values(drafts).reverse());

export function selectDraftCount(state: RootState): number {
    return selectDrafts(state).length;
}

export function selectDraft(state: RootState, cookId: string): Draft | undefined {
    return selectDraftsByCookId(state)[cookId];
}

/** The job that sends the draft of `cookId`, whether it is waiting, in flight or failed. */
export function selectDraftJob(state: RootState, cookId: string): JobOfKind<'submission'> | undefined {
    return selectJobsOfKind(state, 'submission').find(({write}) => write.cook_id === cookId);
}

/** Counts the drafts of new submissions that their author has not saved. */
export function selectUnfinishedDraftCount(state: RootState): number {
    return selectDrafts(state).filter(({base, cook_id}) => base === null && !selectDraftJob(state, cook_id)).length;
}
