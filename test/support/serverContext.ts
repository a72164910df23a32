import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, initializeFirestore, setLogLevel} from 'firebase/firestore';
import {deleteApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createAdminApp} from '../../dev/adminApp';
import {BACKEND_HOST, TEST_PORTS} from '../../dev/backend';
import {buildUserDocuments} from './builders';

/**
 * Gives the calling test file an emulator project of its own, emptied after each test. No trigger runs in that
 * project: a test invokes the function under test in-process, so files can run in parallel.
 */
export function setUpServerContext() {
    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    const app = createAdminApp(TEST_PORTS, projectId);
    const firestore = getFirestore(app);
    const documentsUrl = `http://${BACKEND_HOST}:${TEST_PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;

    afterEach(() => fetch(documentsUrl, {method: 'DELETE'}));
    afterAll(async () => {
        await firestore.terminate();
        await deleteApp(app);
    });

    /** Writes `fieldsByPath` in one batch. */
    async function writeDocuments(fieldsByPath) {
        const batch = firestore.batch();
        Object.entries(fieldsByPath).forEach(([path, fields]) => batch.set(firestore.doc(path), fields));
        await batch.commit();
    }

    return {
        app,
        firestore,
        writeDocuments,
        /** `overrides` is `{profile, account, prefs}`. */
        createUser: (userId, overrides) => writeDocuments(buildUserDocuments(userId, overrides)),
        /** Resolves to undefined when there is no document at `path`. */
        readDocument: async path => (await firestore.doc(path).get()).data(),
    };
}

/** Returns a phone's Firestore client for the project of `adminApp`. The rules apply to it as to `userId`. */
export function connectUserFirestore(adminApp, userId, port = TEST_PORTS.firestore) {
    // The SDK logs every denied write and every lost connection.
    setLogLevel('silent');
    const firestore = initializeFirestore(initializeApp({projectId: adminApp.options.projectId}, randomUUID()), {});
    connectFirestoreEmulator(firestore, BACKEND_HOST, port, {mockUserToken: {sub: userId}});
    return firestore;
}

/** Invokes `callable` in-process as `userId`, or signed out when `userId` is null. */
export function invokeCallable(callable, userId, data = {}) {
    return callable.run({data, auth: userId === null ? undefined : {uid: userId, token: {}}});
}
