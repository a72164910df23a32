import {createSelector, createSlice, lruMemoize, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Cook, getActiveCooks, isCompletedCook, markCookAbandoned, mergeCooks} from '../../entities/cook';
import {DAY_MS, isExpired} from '../../entities/time';
import {type RootState} from '../rootReducer';
import {matchJobOfKind, selectJobsOfKind, writeDiscarded, writeEnqueued} from '../writeQueue/writeQueueSlice';

/** How long a completed or abandoned cook stays on the phone after its last activity. */
export const COOK_RETENTION_MS = 30 * DAY_MS;

/** The user's cooks by id, as the server last reported them. The selectors apply the queued changes. */
type CooksState = Record<string, Cook>;

const initialState: CooksState = {};

export const cooksSlice = createSlice({
    name: 'cooks',
    initialState,
    reducers: {
        cookReceived(state, {payload: cook}: PayloadAction<Cook>) {
            // A snapshot can be older than a reply that arrived before it. Completion is final.
            const storedCook = state[cook.id] ?? cook;
            const isOutdated = storedCook.status === 'completed' || cook.updated_at < storedCook.updated_at;
            if (!isOutdated || cook.status === 'completed') {
                state[cook.id] = cook;
            }
        },
        expiredCooksRemoved(state, {payload: nowMs}: PayloadAction<number>) {
            for (const cook of Object.values(state)) {
                if (cook.status !== 'in_progress' && isExpired(cook.updated_at, COOK_RETENTION_MS, nowMs)) {
                    delete state[cook.id];
                }
            }
        },
    },
    extraReducers: builder =>
        // A cook that never reached the server exists only in its job, and Cook Mode may be showing it.
        builder.addMatcher(matchJobOfKind(writeDiscarded, 'cook'), (state, {payload: {write}}) => {
            state[write.cook.id] ??= markCookAbandoned(write.cook);
        }),
});

/** The ids of the cooks that another phone has finished or stopped since this launch. */
export const remoteEndingsSlice = createSlice({
    name: 'remoteEndings',
    initialState: [] as string[],
    reducers: {
        cookEndedRemotely: (cookIds, {payload: cookId}: PayloadAction<string>) => [...cookIds, cookId],
    },
    extraReducers: builder =>
        // The user has resumed or finished the cook on this phone.
        builder.addMatcher(matchJobOfKind(writeEnqueued, 'cook'), (cookIds, {payload: {write}}) =>
            cookIds.filter(cookId => cookId !== write.cook.id),
        ),
});

export const {cookReceived, expiredCooksRemoved} = cooksSlice.actions;
export const {cookEndedRemotely} = remoteEndingsSlice.actions;
export const selectServerCooksById = cooksSlice.selectSlice;

const selectCooksById = createSelector(
    [selectServerCooksById, (state: RootState) => selectJobsOfKind(state, 'cook')],
    (serverCooks, jobs) =>
        jobs.reduce(
            (cooks, {write: {cook}}) => ({...cooks, [cook.id]: mergeCooks(cooks[cook.id] ?? cook, cook)}),
            serverCooks,
        ),
);

export const selectCooks = createSelector([selectCooksById], cooksById => Object.values(cooksById));

/** The cooks that can be resumed: at most one for each challenge, most recent first. */
export const selectActiveCooks = createSelector([selectCooks], getActiveCooks);

/** The cooks that any phone completed within `COOK_RETENTION_MS`, whether or not the server has them yet. */
export const selectCompletedCooks = createSelector([selectCooks], cooks => cooks.filter(isCompletedCook), {
    memoize: lruMemoize,
    memoizeOptions: {resultEqualityCheck: shallowEqual},
});

export function selectCookById(state: RootState, cookId: string): Cook | undefined {
    return selectCooksById(state)[cookId];
}

export function selectActiveCook(state: RootState, challengeId: string): Cook | undefined {
    return selectActiveCooks(state).find(cook => cook.challenge_id === challengeId);
}

export type CookEnding = 'finished_remotely' | 'restarted_remotely' | 'stopped_remotely' | 'ended';

/**
 * Returns why the cook cannot go on. Returns null for a cook that is in progress, was finished on this phone, or was
 * abandoned only for inactivity.
 */
export function selectCookEnding(state: RootState, cookId: string): CookEnding | null {
    const cook = selectCookById(state, cookId);
    const hasEndedRemotely = remoteEndingsSlice.selectSlice(state).includes(cookId);
    if (cook?.status === 'in_progress') {
        return null;
    }
    if (cook?.status === 'completed') {
        return hasEndedRemotely ? 'finished_remotely' : null;
    }
    if (cook === undefined || (cook.is_stopped && !hasEndedRemotely)) {
        return 'ended';
    }
    if (selectActiveCook(state, cook.challenge_id) !== undefined) {
        return 'restarted_remotely';
    }
    return cook.is_stopped ? 'stopped_remotely' : null;
}
