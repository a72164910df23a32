import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {compareTimers, endTimerIfDue, type Timer} from '../../entities/timer';

/** In the order of `compareTimers`. */
const initialState: Timer[] = [];

export const timersSlice = createSlice({
    name: 'timers',
    initialState,
    reducers: {
        timerSaved: (timers, {payload: timer}: PayloadAction<Timer>) =>
            [...timers.filter(({id}) => id !== timer.id), timer].sort(compareTimers),
        timerRemoved: (timers, {payload: timerId}: PayloadAction<string>) => timers.filter(({id}) => id !== timerId),
        cookTimersRemoved: (timers, {payload: cookId}: PayloadAction<string>) =>
            timers.filter(({cook_id}) => cook_id !== cookId),
        dueTimersEnded: (timers, {payload: nowMs}: PayloadAction<number>) =>
            timers.map(timer => endTimerIfDue(timer, nowMs)),
    },
    selectors: {
        selectTimers: timers => timers,
        selectTimerById: (timers, timerId: string) => timers.find(({id}) => id === timerId),
        selectEndedTimers: createSelector([(timers: Timer[]) => timers], timers =>
            timers.filter(timer => timer.status === 'ended'),
        ),
        /** Counts the timers of every cook when `cookId` is undefined. */
        selectRunningTimerCount: (timers, cookId?: string) =>
            timers.filter(({status, cook_id}) => status === 'running' && (cookId === undefined || cook_id === cookId))
                .length,
    },
});

export const {timerSaved, timerRemoved, cookTimersRemoved, dueTimersEnded} = timersSlice.actions;
export const {selectTimers, selectTimerById, selectEndedTimers, selectRunningTimerCount} = timersSlice.selectors;
