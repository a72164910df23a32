import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, doc, getFirestore, writeBatch} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {BACKEND_HOST, TEST_PORTS} from '../../dev/backend';
import {EMULATOR_FIREBASE_OPTIONS} from '../../dev/connectEmulators';
import {addWeeks, getLocalWeekDate} from '../../src/entities/week';
import {buildUserDocuments, getDocumentFields} from './builders';
import {connectFirebase, createPhone, signInToFirebase} from './phone';

const adminApp = initializeApp(EMULATOR_FIREBASE_OPTIONS, 'admin');

/** The project in which the functions run, with the rules bypassed. Tests share it, so each creates its own users. */
export const adminFirestore = getFirestore(adminApp);
connectFirestoreEmulator(adminFirestore, BACKEND_HOST, TEST_PORTS.firestore, {mockUserToken: 'owner'});

/** Reads over REST. The emulator can corrupt a listen stream that is polled, or stop updating it. */
const restFirestore = lite.getFirestore(adminApp);
lite.connectFirestoreEmulator(restFirestore, BACKEND_HOST, TEST_PORTS.firestore, {mockUserToken: 'owner'});

afterAll(() => deleteApp(adminApp));

export async function writeDocuments(fieldsByPath) {
    const batch = writeBatch(adminFirestore);
    Object.entries(fieldsByPath).forEach(([path, fields]) =>
        batch.set(doc(adminFirestore, path), fields, {merge: true}),
    );
    await batch.commit();
}

export async function readDocument(path) {
    return (await lite.getDoc(lite.doc(restFirestore, path))).data();
}

export async function readCollection(path) {
    const {docs} = await lite.getDocs(lite.collection(restFirestore, path));
    return docs.map(snapshot => ({id: snapshot.id, ...snapshot.data()}));
}

export async function deleteCollection(path) {
    const batch = writeBatch(adminFirestore);
    (await readCollection(path)).forEach(({id}) => batch.delete(doc(adminFirestore, path, id)));
    await batch.commit();
}

/** Writes each of `entities` to the document of `collectionPath` that has its id. */
export function writeEntities(collectionPath, entities) {
    return writeDocuments(
        Object.fromEntries(entities.map(entity => [`${collectionPath}/${entity.id}`, getDocumentFields(entity)])),
    );
}

/** Makes `challenges` the only challenges in the project. */
export async function replaceChallenges(challenges) {
    await deleteCollection('challenges');
    await writeEntities('challenges', challenges);
}

/**
 * Creates a user who has a profile. `overrides` is `{profile, account, prefs}`. The returned `firebase` is signed in as
 * the user, for calling services without launching the app.
 */
export async function createUser(overrides) {
    const googleId = randomUUID();
    const firebase = await connectFirebase(createPhone().networkMonitor);
    const id = await signInToFirebase(firebase, googleId);
    await writeDocuments(buildUserDocuments(id, overrides));
    return {id, googleId, firebase};
}

/** Creates a user with a streak of 3 as of last week. */
export function createUserWithStreak() {
    const last_streak_week = addWeeks(getLocalWeekDate(Date.now()), -1);
    return createUser({profile: {current_streak: 3, best_streak: 3, last_streak_week}});
}
