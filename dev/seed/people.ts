import {doc, setDoc, updateDoc} from 'firebase/firestore';
import {type Auth} from 'firebase-admin/auth';
import {DAY_MS, getUtcOffsetMinutes, MINUTE_MS} from '../../src/entities/time';
import {getLocalReleaseMs} from '../../src/entities/week';
import {LOGIN_IDS, type LoginId, TEST_LOGINS} from '../testLogins/testLogins';
import {type ChallengeId} from './challenges';
import {PEOPLE} from './data/people';
import {backdateDocument, callSeedFunction, getCookId, type SeedContext} from './seedContext';

/** From the release to Friday evening, so that each cook counts its challenge's week. */
const COOKING_PERIOD_MS = 6.5 * DAY_MS;

/** Spreads the people's completions over the part of the challenge's week that has passed. */
export function getCompletionMs({challengeFiles}: SeedContext, loginId: LoginId, challengeId: ChallengeId): number {
    const releaseMs = getLocalReleaseMs(challengeFiles[challengeId].content.week_date);
    const periodMs = Math.min(COOKING_PERIOD_MS, Date.now() - releaseMs);
    return Math.round(releaseMs + periodMs * (1 - (LOGIN_IDS.indexOf(loginId) / LOGIN_IDS.length) ** 2));
}

/** Importing a user fixes its id, which a first sign-in would choose at random. */
export async function importAuthUsers(auth: Auth): Promise<void> {
    await auth.importUsers(
        LOGIN_IDS.map(uid => ({
            uid,
            displayName: TEST_LOGINS[uid].name,
            providerData: [{uid, providerId: 'google.com'}],
        })),
    );
}

function seedCook(context: SeedContext, loginId: LoginId, challengeId: ChallengeId): Promise<void> {
    const {servings, steps, total_minutes} = context.challengeFiles[challengeId].content;
    const completionMs = getCompletionMs(context, loginId, challengeId);
    return setDoc(doc(context.clients[loginId].firestore, 'cooks', getCookId(loginId, challengeId)), {
        user_id: loginId,
        challenge_id: challengeId,
        status: 'completed',
        current_step: steps.length - 1,
        servings,
        started_at: new Date(completionMs - total_minutes * MINUTE_MS),
        updated_at: new Date(completionMs),
        completed_at: new Date(completionMs),
        utc_offset_minutes: getUtcOffsetMinutes(completionMs),
    });
}

export async function seedProfile({clients}: SeedContext, loginId: LoginId): Promise<void> {
    const {units, followedTags} = PEOPLE[loginId];
    await callSeedFunction(clients[loginId], 'createProfile', {
        display_name: TEST_LOGINS[loginId].name,
        units,
        utc_offset_minutes: getUtcOffsetMinutes(Date.now()),
    });
    await updateDoc(doc(clients[loginId].firestore, 'profiles', loginId), {followed_tags: followedTags});
}

export async function seedHistory(context: SeedContext, loginId: LoginId): Promise<void> {
    const {cookedChallengeIds} = PEOPLE[loginId];
    // `updateStreak` counts no cook that is over 30 days old, but it derives the streak from these weeks.
    const weekDates = cookedChallengeIds.map(id => context.challengeFiles[id].content.week_date).sort();
    await context.adminFirestore.doc(`accounts/${loginId}`).update({counted_weeks: weekDates});
    await backdateDocument(context, `profiles/${loginId}`, weekDates[0] ? getLocalReleaseMs(weekDates[0]) : Date.now());
    await Promise.all(cookedChallengeIds.map(challengeId => seedCook(context, loginId, challengeId)));
}
