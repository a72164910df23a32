import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Cook, getActiveCooks, isCompletedCook, markCookAbandoned} from '../../entities/cook';
import {DAY_MS} from '../../entities/time';
import {type RootState} from '../rootReducer';
import {matchJobOfKind, selectJobsOfKind, writeDiscarded} from '../writeQueue/writeQueueSlice';

/** How long a completed or abandoned cook stays on the phone after its last activity. */
const COOK_RETENTION_MS = 30 * DAY_MS;

/** The user's cooks by id, as the server last reported them. The selectors apply the queued changes. */
type CooksState = Record<string, Cook>;

const initialState: CooksState = {};

function storeCook(state: CooksState, cook: Cook): void {
    // Completion is final, but a snapshot can include a pending write that the server is about to refuse.
    if (state[cook.id]?.status !== 'completed') {
        state[cook.id] = cook;
    }
}

export const cooksSlice = createSlice({
    name: 'cooks',
    initialState,
    reducers: {
        cookReceived(state, {payload: cook}: PayloadAction<Cook>) {
            storeCook(state, cook);
        },
        /** A cook that is no longer listed is kept as abandoned, because Cook Mode may be showing it. */
        cooksInProgressReceived(state, {payload: serverCooks}: PayloadAction<Cook[]>) {
            const unlistedCooks = Object.values(state).filter(
                cook => cook.status === 'in_progress' && !serverCooks.some(({id}) => id === cook.id),
            );
            [...unlistedCooks.map(markCookAbandoned), ...serverCooks].forEach(cook => storeCook(state, cook));
        },
        expiredCooksRemoved(state, {payload: nowMs}: PayloadAction<number>) {
            for (const cook of Object.values(state)) {
                if (cook.status !== 'in_progress' && nowMs - cook.updated_at > COOK_RETENTION_MS) {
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

export const {cookReceived, cooksInProgressReceived, expiredCooksRemoved} = cooksSlice.actions;

const selectCooksById = createSelector(
    [cooksSlice.selectSlice, (state: RootState) => selectJobsOfKind(state, 'cook')],
    (serverCooks, jobs) => jobs.reduce((cooks, {write}) => ({...cooks, [write.cook.id]: write.cook}), serverCooks),
);

export const selectCooks = createSelector([selectCooksById], cooksById => Object.values(cooksById));

/** The cooks that can be resumed: at most one for each challenge, most recent first. */
export const selectActiveCooks = createSelector([selectCooks], getActiveCooks);

/** The cooks that this phone completed within `COOK_RETENTION_MS`, whether or not the server has them yet. */
export const selectCompletedCooks = createSelector([selectCooks], cooks => cooks.filter(isCompletedCook));

export function selectCookById(state: RootState, cookId: string): Cook | undefined {
    return selectCooksById(state)[cookId];
}

export function selectActiveCook(state: RootState, challengeId: string): Cook | undefined {
    return selectActiveCooks(state).find(cook => cook.challenge_id === challengeId);
}
