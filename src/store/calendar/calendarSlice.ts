import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getLocalWeekDate, getReleasedWeekDate, type WeekDate} from '../../entities/week';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {type RootState} from '../rootReducer';

/** The phone's clock as state, so that selectors stay pure and screens render again when the day changes. */
interface CalendarState {
    updatedAtMs: number;
    currentWeekDate: WeekDate;
    /** The week before `currentWeekDate` until Saturday 08:00, and equal to it from then on. */
    releasedWeekDate: WeekDate;
}

function buildCalendarState(nowMs: number): CalendarState {
    return {updatedAtMs: nowMs, currentWeekDate: getLocalWeekDate(nowMs), releasedWeekDate: getReleasedWeekDate(nowMs)};
}

export const calendarSlice = createSlice({
    name: 'calendar',
    initialState: () => buildCalendarState(Date.now()),
    reducers: {
        calendarUpdated: (_state, {payload: nowMs}: PayloadAction<number>) => buildCalendarState(nowMs),
    },
    selectors: {
        selectCalendarUpdatedAtMs: state => state.updatedAtMs,
        selectCurrentWeekDate: state => state.currentWeekDate,
        selectReleasedWeekDate: state => state.releasedWeekDate,
    },
});

export const {calendarUpdated} = calendarSlice.actions;
export const {selectCalendarUpdatedAtMs, selectCurrentWeekDate, selectReleasedWeekDate} = calendarSlice.selectors;

/** Estimates the server's time from the phone's and the last measured offset. */
export function getServerNowMs(state: RootState): number {
    return Date.now() + selectServerClockOffsetMs(state);
}
