import {createSelector} from '@reduxjs/toolkit';
import {type CompletedCook} from '../../entities/cook';
import {computeStreak, getCountedWeek, getDisplayedStreak, type StreakRecord} from '../../entities/streak';
import {selectCalendarUpdatedAtMs, selectCurrentWeekDate} from '../calendar/calendarSlice';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {selectChallengeSummaries} from '../challenges/challengesSlice';
import {selectCompletedCooks} from '../cooks/cooksSlice';
import {type RootState} from '../rootReducer';
import {selectAccount, selectProfile} from '../user/userSlice';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';

/** Returns a function that computes the streak that the server holds once it has counted `cooks`. */
const selectStreakCalculator = createSelector(
    [selectProfile, selectAccount, selectChallengeSummaries, selectCalendarUpdatedAtMs, selectServerClockOffsetMs],
    (profile, account, challenges, calendarTimeMs, clockOffsetMs) =>
        (cooks: CompletedCook[]): StreakRecord => {
            const weekDates = cooks.flatMap(cook => {
                const releaseMs = challenges.find(({id}) => id === cook.challenge_id)?.release_at ?? 0;
                // The calendar's time can predate a cook that has just been finished.
                const receivedAtMs = Math.max(calendarTimeMs + clockOffsetMs, cook.completed_at);
                return getCountedWeek(cook, receivedAtMs, Math.max(profile.created_at, releaseMs)) ?? [];
            });
            return computeStreak(profile, [...(account?.counted_weeks ?? []), ...weekDates]);
        },
);

/** Includes the completed cooks that are queued. */
export const selectStreakRecord = createSelector(
    [selectStreakCalculator, selectCompletedCooks],
    (calculateStreak, completedCooks) => calculateStreak(completedCooks),
);

export const selectDisplayedStreak = createSelector([selectStreakRecord, selectCurrentWeekDate], getDisplayedStreak);

export const selectIsCurrentWeekCounted = createSelector(
    [selectStreakRecord, selectCurrentWeekDate],
    (streak, currentWeekDate) => streak.counted_weeks.includes(currentWeekDate),
);

/** True when only a queued cook counts the current week. */
export function selectIsCurrentWeekUnsent(state: RootState): boolean {
    const queuedCookIds = selectJobsOfKind(state, 'cook').map(job => job.write.cook.id);
    const sentCooks = selectCompletedCooks(state).filter(cook => !queuedCookIds.includes(cook.id));
    const serverStreak = selectStreakCalculator(state)(sentCooks);
    return selectIsCurrentWeekCounted(state) && !serverStreak.counted_weeks.includes(selectCurrentWeekDate(state));
}
