import {createSelector} from '@reduxjs/toolkit';
import {computeStreak, getCountedWeek, getDisplayedStreak} from '../../entities/streak';
import {selectCalendarUpdatedAtMs, selectCurrentWeekDate} from '../calendar/calendarSlice';
import {selectCompletedCooks} from '../cooks/cooksSlice';
import {selectAccount, selectProfile} from '../user/userSlice';

/** The streak that the server will hold once it has counted this phone's completed cooks. */
export const selectStreakRecord = createSelector(
    [selectProfile, selectAccount, selectCompletedCooks, selectCalendarUpdatedAtMs],
    (profile, account, completedCooks, nowMs) =>
        computeStreak(profile, [
            ...(account?.counted_weeks ?? []),
            ...completedCooks.flatMap(cook => getCountedWeek(cook, nowMs) ?? []),
        ]),
);

export const selectDisplayedStreak = createSelector([selectStreakRecord, selectCurrentWeekDate], getDisplayedStreak);

export const selectIsCurrentWeekCounted = createSelector(
    [selectStreakRecord, selectCurrentWeekDate],
    (streak, currentWeekDate) => streak.counted_weeks.includes(currentWeekDate),
);
