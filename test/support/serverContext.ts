import {randomUUID} from 'node:crypto';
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

/** Invokes `callable` in-process as `userId`, or signed out when `userId` is null. */
export function invokeCallable(callable, userId, data = {}) {
    return callable.run({data, auth: userId === null ? undefined : {uid: userId, token: {}}});
}
