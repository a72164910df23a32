import {buildChallengeListItem} from '../../src/entities/challenge';
import {addWeeks, getLocalReleaseMs, getReleasedWeekDate} from '../../src/entities/week';
import {challengeReceived} from '../../src/store/challenges/challengeCacheSlice';
import {challengeListReceived} from '../../src/store/challenges/challengesSlice';
import {cookReceived} from '../../src/store/cooks/cooksSlice';
import {buildChallenge} from './builders';
import {pressButton} from './screen';

/** Returns the challenge of the latest released week by the current clock, or of `weekOffset` weeks after it. */
export function buildWeeklyChallenge(overrides = {}, weekOffset = 0) {
    const week_date = addWeeks(getReleasedWeekDate(Date.now()), weekOffset);
    return buildChallenge({week_date, release_at: getLocalReleaseMs(week_date), ...overrides});
}

export function buildChallengeListAction(challenges, {upcomingWeekDates = [], isComplete = true} = {}) {
    const list = {
        challenges: challenges.map(buildChallengeListItem),
        upcoming_week_dates: upcomingWeekDates,
        server_time_ms: Date.now(),
    };
    return challengeListReceived({list, isComplete, receivedAtMs: Date.now()});
}

/** Returns the actions with which `launchCachedApp` stores `challenges` (newest first) and `cooks`. */
export function buildCacheActions({challenges = [buildWeeklyChallenge()], cooks = [], upcomingWeekDates} = {}) {
    return [
        buildChallengeListAction(challenges, {upcomingWeekDates}),
        ...challenges.map(challenge => challengeReceived({challenge, pinnedIds: []})),
        ...cooks.map(cook => cookReceived(cook)),
    ];
}

/** Goes from This Week to the first step. */
export async function startCooking() {
    await pressButton(/^(Start cooking|Cook again)$/);
    await pressButton('Start');
    await pressButton('Go to step 1');
}

/** Goes from the first step of `buildChallenge`'s challenge to the last. */
export async function moveToLastStep() {
    await pressButton('Next');
    await pressButton('Next');
}

/** Goes from the summary that follows Finish to the form. */
export function openSubmitForm() {
    return pressButton('Say how it went');
}

/** Goes from This Week through every step and Finish to the form. */
export async function cookChallenge() {
    await startCooking();
    await moveToLastStep();
    await pressButton('Finish');
    await openSubmitForm();
}
