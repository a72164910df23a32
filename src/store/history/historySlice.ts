import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type CompletedCook, isCompletedCook} from '../../entities/cook';
import {cookReceived, selectCompletedCooks} from '../cooks/cooksSlice';
import {type RootState} from '../rootReducer';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';

/** What the phone knows about the completed cooks that the server holds. */
interface HistoryState {
    /** The server's last count, plus the cooks that it has acknowledged since. Null until the first count. */
    cook_count: number | null;
    /** When the server last counted, by the phone's clock. */
    counted_at_ms: number | null;
    /** Complete when it has `cook_count` keys, because a completed cook is never changed or deleted. */
    challenge_ids_by_cook_id: Record<string, string>;
}

const initialState: HistoryState = {cook_count: null, counted_at_ms: null, challenge_ids_by_cook_id: {}};

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        cookCountReceived(state, {payload}: PayloadAction<{cookCount: number; receivedAtMs: number}>) {
            state.cook_count = payload.cookCount;
            state.counted_at_ms = payload.receivedAtMs;
        },
        completedCooksReceived(state, {payload: cooks}: PayloadAction<CompletedCook[]>) {
            for (const cook of cooks) {
                state.challenge_ids_by_cook_id[cook.id] = cook.challenge_id;
            }
        },
    },
    extraReducers: builder =>
        builder.addCase(cookReceived, (state, {payload: cook}) => {
            if (isCompletedCook(cook) && state.challenge_ids_by_cook_id[cook.id] === undefined) {
                state.challenge_ids_by_cook_id[cook.id] = cook.challenge_id;
                state.cook_count = state.cook_count === null ? null : state.cook_count + 1;
            }
        }),
    selectors: {
        selectCountedAtMs: state => state.counted_at_ms,
        /** The number of the server's completed cooks that the phone has not read. */
        selectMissingCookCount: state =>
            Math.max(0, (state.cook_count ?? 0) - Object.keys(state.challenge_ids_by_cook_id).length),
    },
});

export const {completedCooksReceived, cookCountReceived} = historySlice.actions;
export const {selectCountedAtMs, selectMissingCookCount} = historySlice.selectors;

/** The ids of the completed cooks that are still in the write queue. */
export const selectQueuedCookIds = createSelector([(state: RootState) => selectJobsOfKind(state, 'cook')], jobs =>
    jobs.flatMap(({write}) => (isCompletedCook(write.cook) ? [write.cook.id] : [])),
);

/** Includes queued cooks. Null until the server's have been counted. */
export const selectCookCount = createSelector(
    [historySlice.selectSlice, selectQueuedCookIds],
    ({cook_count, challenge_ids_by_cook_id}, queuedCookIds) => {
        const uncountedIds = queuedCookIds.filter(cookId => challenge_ids_by_cook_id[cookId] === undefined);
        return cook_count === null ? null : cook_count + uncountedIds.length;
    },
);

export const selectCookedChallengeIds = createSelector(
    [historySlice.selectSlice, selectCompletedCooks],
    ({challenge_ids_by_cook_id}, localCooks) =>
        new Set([...Object.values(challenge_ids_by_cook_id), ...localCooks.map(cook => cook.challenge_id)]),
);
