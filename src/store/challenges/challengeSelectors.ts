import {createSelector} from '@reduxjs/toolkit';
import {buildArchiveIndex} from '../../entities/archive';
import {type ChallengeSummary} from '../../entities/challenge';
import {COMMON_TAGS} from '../../entities/tagSearch';
import {getLocalReleaseMs, type WeekDate} from '../../entities/week';
import {selectReleasedWeekDate} from '../calendar/calendarSlice';
import {selectActiveCook, selectActiveCooks} from '../cooks/cooksSlice';
import {type RootState} from '../rootReducer';
import {selectCachedChallenge} from './challengeCacheSlice';
import {selectListReceivedAtMs} from './challengeRefreshSlice';
import {selectChosenServings} from './challengeSettingsSlice';
import {
    selectChallengeSummaries,
    selectChallengeSummary,
    selectHasChallengeList,
    selectUpcomingWeekDates,
} from './challengesSlice';

/** The challenges that the server has released and whose local Saturday 08:00 has passed, newest first. */
export const selectVisibleChallenges = createSelector(
    [selectChallengeSummaries, selectReleasedWeekDate],
    (summaries, releasedWeekDate) => summaries.filter(summary => summary.week_date <= releasedWeekDate),
);

export function selectCurrentChallenge(state: RootState): ChallengeSummary | undefined {
    return selectVisibleChallenges(state)[0];
}

/** Indexes every visible challenge but the current one. */
export const selectArchiveIndex = createSelector([selectVisibleChallenges], challenges =>
    buildArchiveIndex(challenges.slice(1)),
);

/** The common tags, then those of the visible challenges. */
export const selectSuggestedTags = createSelector([selectVisibleChallenges], challenges => [
    ...new Set([...COMMON_TAGS, ...challenges.flatMap(challenge => challenge.tags)]),
]);

/** The challenges that are cached before they are opened: the current one, any later one, and those being cooked. */
export const selectPinnedChallenges = createSelector(
    [selectChallengeSummaries, selectCurrentChallenge, selectActiveCooks],
    (summaries, currentChallenge, activeCooks) =>
        summaries.filter(
            ({id, week_date}) =>
                currentChallenge === undefined ||
                week_date >= currentChallenge.week_date ||
                activeCooks.some(cook => cook.challenge_id === id),
        ),
);

/** True when the local release time of a newer challenge has passed, and the phone knows only its week. */
export function selectIsChallengeDue(state: RootState): boolean {
    const currentWeekDate = selectCurrentChallenge(state)?.week_date ?? '';
    const releasedWeekDate = selectReleasedWeekDate(state);
    return selectUpcomingWeekDates(state).some(weekDate => weekDate > currentWeekDate && weekDate <= releasedWeekDate);
}

/** True when the list has loaded and the user has nothing to cook yet. */
export function selectHasNoChallenge(state: RootState): boolean {
    return selectHasChallengeList(state) && selectCurrentChallenge(state) === undefined;
}

/** True when a list that was received after this week's release time has only earlier challenges. */
export function selectIsWeekEmpty(state: RootState): boolean {
    const currentChallenge = selectCurrentChallenge(state);
    const releasedWeekDate = selectReleasedWeekDate(state);
    return (
        currentChallenge !== undefined &&
        currentChallenge.week_date < releasedWeekDate &&
        !selectIsChallengeDue(state) &&
        (selectListReceivedAtMs(state) ?? 0) >= getLocalReleaseMs(releasedWeekDate)
    );
}

/** The week of the next challenge to appear. Undefined while none is published. */
export const selectNextChallengeWeekDate = createSelector(
    [selectChallengeSummaries, selectUpcomingWeekDates, selectReleasedWeekDate],
    (summaries, upcomingWeekDates, releasedWeekDate): WeekDate | undefined =>
        [...summaries.map(summary => summary.week_date), ...upcomingWeekDates]
            .filter(weekDate => weekDate > releasedWeekDate)
            .sort()[0],
);

/** True when the challenge is not cached, or has been corrected since it was. */
export function selectIsChallengeStale(state: RootState, challengeId: string): boolean {
    const challenge = selectCachedChallenge(state, challengeId);
    const summary = selectChallengeSummary(state, challengeId);
    return challenge === undefined || (summary !== undefined && summary.updated_at > challenge.updated_at);
}

/** A cook in progress takes precedence, because it may have been started on another phone. */
export function selectServings(state: RootState, {id, servings}: ChallengeSummary): number {
    return selectActiveCook(state, id)?.servings ?? selectChosenServings(state, id) ?? servings;
}
