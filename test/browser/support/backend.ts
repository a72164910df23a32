import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createAdminApp} from '../../../dev/adminApp';
import {DEV_PORTS, TEST_PORTS} from '../../../dev/backend';
import {createSignedInClient} from '../../../dev/seed/seedContext';
import {addWeeks, getLocalWeekDate} from '../../../src/entities/week';
import {buildCook, buildUserDocuments, getDocumentFields} from '../../support/builders';

/** `USE_DEV_BACKEND=1 npx playwright test` runs against a running `npm run dev`, and leaves its test data there. */
export const IS_DEV_BACKEND = process.env.USE_DEV_BACKEND === '1';
export const PORTS = IS_DEV_BACKEND ? DEV_PORTS : TEST_PORTS;

export const adminApp = createAdminApp(PORTS);
export const adminFirestore = getFirestore(adminApp);

export async function writeDocuments(fieldsByPath) {
    const batch = adminFirestore.batch();
    Object.entries(fieldsByPath).forEach(([path, fields]) =>
        batch.set(adminFirestore.doc(path), fields, {merge: true}),
    );
    await batch.commit();
}

/** Resolves to the user in the form in which Firebase Auth stores it. */
export async function fetchAuthUser(googleId) {
    const {auth} = await createSignedInClient(PORTS, googleId);
    const authUser = auth.currentUser.toJSON();
    await deleteApp(auth.app);
    return authUser;
}

/** Creates a user who has a profile. `overrides` is `{profile, account, prefs}`. */
export async function createUser(overrides) {
    const googleId = randomUUID();
    const {uid} = await fetchAuthUser(googleId);
    await writeDocuments(buildUserDocuments(uid, overrides));
    return {id: uid, googleId};
}

/** Creates a user with a streak of 3 as of last week, and one cook in progress for each entry. */
export async function createCookingUser(stepIndexesByChallengeId, profile = {}) {
    const last_streak_week = addWeeks(getLocalWeekDate(Date.now()), -1);
    const user = await createUser({profile: {current_streak: 3, best_streak: 3, last_streak_week, ...profile}});
    const entries = Object.entries(stepIndexesByChallengeId).map(([challenge_id, current_step]) => [
        `cooks/${challenge_id}-${user.id}`,
        getDocumentFields(buildCook({user_id: user.id, challenge_id, current_step})),
    ]);
    await writeDocuments(Object.fromEntries(entries));
    return user;
}
