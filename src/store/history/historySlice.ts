import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type CompletedCook, isCompletedCook} from '../../entities/cook';
import {compareCompletedCooks} from '../../entities/history';
import {listPractisedTechniques} from '../../entities/technique';
import {selectChallengeSummaries} from '../challenges/challengesSlice';
import {cookReceived, selectCompletedCooks} from '../cooks/cooksSlice';
import {type RootState} from '../rootReducer';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';

const MAX_REFLECTION_COOK_COUNT = 20;

/** What the phone knows about the completed cooks that the server holds. */
interface HistoryState {
    /** The server's last count, plus the cooks that it has acknowledged since. Null until the first count. */
    cook_count: number | null;
    /** Complete when it has `cook_count` keys, because a completed cook is never changed or deleted. */
    challenge_ids_by_cook_id: Record<string, string>;
    /** For each challenge that was opened recently, the latest cook that has a reflection. */
    reflection_cooks: CompletedCook[];
}

const initialState: HistoryState = {cook_count: null, challenge_ids_by_cook_id: {}, reflection_cooks: []};

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        cookCountReceived(state, {payload: cookCount}: PayloadAction<number>) {
            state.cook_count = cookCount;
        },
        reflectionCookReceived(state, {payload: cook}: PayloadAction<CompletedCook>) {
            if (!state.reflection_cooks.some(({id}) => id === cook.id)) {
                const otherCooks = state.reflection_cooks.filter(
                    ({challenge_id}) => challenge_id !== cook.challenge_id,
                );
                state.reflection_cooks = [cook, ...otherCooks].slice(0, MAX_REFLECTION_COOK_COUNT);
            }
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
        selectReflectionCooks: state => state.reflection_cooks,
        /** The number of the server's completed cooks that the phone has not read. */
        selectMissingCookCount: state =>
            Math.max(0, (state.cook_count ?? 0) - Object.keys(state.challenge_ids_by_cook_id).length),
    },
});

export const {completedCooksReceived, cookCountReceived, reflectionCookReceived} = historySlice.actions;
export const {selectMissingCookCount} = historySlice.selectors;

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

/** True when the phone has read as many completed cooks as the server last counted. */
export function selectIsHistoryComplete(state: RootState): boolean {
    return selectCookCount(state) !== null && selectMissingCookCount(state) === 0;
}

/** The `challenge_id` of each completed cook that the phone knows, including queued ones. */
const selectChallengeIdsOfCooks = createSelector(
    [historySlice.selectSlice, selectCompletedCooks],
    ({challenge_ids_by_cook_id}, localCooks) =>
        Object.values({
            ...challenge_ids_by_cook_id,
            ...Object.fromEntries(localCooks.map(cook => [cook.id, cook.challenge_id])),
        }),
);

export const selectCookedChallengeIds = createSelector([selectChallengeIdsOfCooks], ids => new Set(ids));

export const selectPractisedTechniques = createSelector(
    [selectChallengeSummaries, selectChallengeIdsOfCooks],
    listPractisedTechniques,
);

/** The completed cooks that open offline, with their submissions. The latest is first, and one can be listed twice. */
export const selectStoredCooks = createSelector(
    [selectCompletedCooks, historySlice.selectors.selectReflectionCooks],
    (recentCooks, reflectionCooks) => [...recentCooks, ...reflectionCooks].sort(compareCompletedCooks),
);
