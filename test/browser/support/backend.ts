import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createAdminApp} from '../../../dev/adminApp';
import {DEV_PORTS, TEST_PORTS} from '../../../dev/backend';
import {createSignedInClient} from '../../../dev/seed/seedContext';
import {buildUserDocuments} from '../../support/builders';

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
