import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getCountFromServer,
    getDocFromServer,
    getDocsFromServer,
    limit,
    query,
    setDoc,
    setLogLevel,
    updateDoc,
} from 'firebase/firestore';
import {BACKEND_HOST, TEST_PORTS} from '../../dev/backend';
import {buildUserDocuments} from '../support/builders';
import {setUpServerContext} from '../support/serverContext';

export const MAYA = {user_id: 'maya', display_name: 'Maya', avatar_url: 'http://127.0.0.1/maya.jpg'};
export const OMAR = {user_id: 'omar', display_name: 'Omar', avatar_url: null};
export const OUTSIDER = {user_id: 'outsider', display_name: 'Lena', avatar_url: null};

function buildAuthorDocuments({user_id, ...profile}, groupIds) {
    return buildUserDocuments(user_id, {profile, account: {group_ids: groupIds}});
}

/** Returns `length` UTF-16 code units that end in an emoji, which is one code point and two units. */
export function buildEmojiText(length) {
    return `${'a'.repeat(length - 2)}🔥`;
}

/** Returns `fields` without the keys whose value is undefined, so that an override can remove a key. */
function omitUndefined(fields) {
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** `list` and `count` have a limit of 20 unless `constraints` has one, so that a denial is due to something else. */
function createClient(firestore) {
    const buildQuery = (path, ...constraints) => query(collection(firestore, path), ...constraints);
    return {
        firestore,
        get: path => getDocFromServer(doc(firestore, path)),
        list: (path, ...constraints) => getDocsFromServer(buildQuery(path, limit(20), ...constraints)),
        listUnlimited: (path, ...constraints) => getDocsFromServer(buildQuery(path, ...constraints)),
        listGroup: (id, ...constraints) => getDocsFromServer(query(collectionGroup(firestore, id), ...constraints)),
        count: (path, ...constraints) => getCountFromServer(buildQuery(path, limit(20), ...constraints)),
        countUnlimited: (path, ...constraints) => getCountFromServer(buildQuery(path, ...constraints)),
        set: (path, fields) => setDoc(doc(firestore, path), omitUndefined(fields)),
        update: (path, fields) => updateDoc(doc(firestore, path), fields),
        delete: path => deleteDoc(doc(firestore, path)),
    };
}

/**
 * Loads firestore.rules into an emulator project of the calling file's own. Each test starts with three users:
 * `maya` and `omar` in the group `family`, and `outsider` in the group `runners`.
 */
export function setUpRulesContext() {
    const {app, firestore, writeDocuments} = setUpServerContext();
    const clientsByUserId = new Map();
    let environment;

    beforeAll(async () => {
        // The SDK logs every denied write.
        setLogLevel('silent');
        const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
        environment = await initializeTestEnvironment({
            projectId: app.options.projectId,
            firestore: {host: BACKEND_HOST, port: TEST_PORTS.firestore, rules},
        });
    });
    beforeEach(() =>
        writeDocuments({
            ...buildAuthorDocuments(MAYA, ['family']),
            ...buildAuthorDocuments(OMAR, ['family']),
            ...buildAuthorDocuments(OUTSIDER, ['runners']),
        }),
    );
    afterAll(() => environment.cleanup());

    /** Returns the client of `userId`, or a signed-out client when `userId` is null. */
    function getClient(userId) {
        if (!clientsByUserId.has(userId)) {
            const context =
                userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId);
            clientsByUserId.set(userId, createClient(context.firestore()));
        }
        return clientsByUserId.get(userId);
    }

    return {
        app,
        firestore,
        getClient,
        writeDocuments,
        updateDocument: (path, fields) => firestore.doc(path).update(fields),
        deleteDocument: path => firestore.doc(path).delete(),
        markAccountDeleted: userId => firestore.doc(`accounts/${userId}`).update({deleted_at: new Date()}),
    };
}
