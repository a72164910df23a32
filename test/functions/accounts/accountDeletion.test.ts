import {getAuth} from 'firebase-admin/auth';
import {Query} from 'firebase-admin/firestore';
import {defineDeleteAccount} from '../../../functions/src/accounts/deleteAccount';
import {definePurgeDeletedAccounts} from '../../../functions/src/accounts/purgeDeletedAccounts';
import {DEFAULT_PAGE_SIZE} from '../../../functions/src/common/paging';
import {defineCreateProfile} from '../../../functions/src/profiles/createProfile';
import {HOUR_MS} from '../../../src/entities/time';
import {FakeMediaClient} from '../../fakes/FakeMediaClient';
import {buildIds} from '../../support/groupBuilders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';
import {createUserActivity, findCollectionIds, OTHER_USER, SUBJECT_USER} from '../../support/userActivity';

jest.mock('firebase-functions', () => ({logger: {error: jest.fn()}}));

const {app, firestore, createUser, readDocument, writeDocuments} = setUpServerContext();
const auth = getAuth(app);
const mediaClient = new FakeMediaClient();
const deleteAccount = defineDeleteAccount(firestore, auth);
const purgeDeletedAccounts = definePurgeDeletedAccounts(firestore, auth, mediaClient);
const userId = SUBJECT_USER.user_id;

function runPurge(elapsedHours) {
    return purgeDeletedAccounts.run({scheduleTime: new Date(Date.now() + elapsedHours * HOUR_MS).toISOString()});
}

async function listAccountIds() {
    return (await firestore.collection('accounts').get()).docs.map(snapshot => snapshot.id);
}

beforeEach(() => auth.createUser({uid: userId}));

afterEach(async () => {
    jest.restoreAllMocks();
    mediaClient.clear();
    await auth.deleteUsers([userId]);
});

describe('for an account that has used every feature', () => {
    beforeEach(async () => {
        await createUserActivity(firestore, mediaClient);
        await invokeCallable(deleteAccount, userId);
    });

    test('deleteAccount leaves only documents that no other user can read', async () => {
        const privateAudience = {visibility: 'private', group_ids: [], audience_ids: [], revision: 2};

        expect(await findCollectionIds(firestore, userId)).toEqual([
            'accounts',
            'blocked_users',
            'cooks',
            'hidden_submissions',
            'notifications',
            'reports',
            'submission_logs',
            'submissions',
        ]);
        expect(await findCollectionIds(firestore, 'Zephyrine')).toEqual(['submissions']);
        expect(await readDocument('submissions/cook-1')).toMatchObject(privateAudience);
        expect(await readDocument('submissions/cook-2')).toMatchObject(privateAudience);
    });

    test('purgeDeletedAccounts leaves no trace of the uid or the name in Firestore or the media store', async () => {
        await runPurge(25);

        expect(await findCollectionIds(firestore, userId)).toEqual([]);
        expect(await findCollectionIds(firestore, 'Zephyrine')).toEqual([]);
        expect(await findCollectionIds(firestore, 'cook-1')).toEqual([]);
        expect(mediaClient.getObjectKeys()).toEqual([
            'users/other-uid/cook-3/photo-1.jpg',
            'users/other-uid/cook-3/photo-1.thumbnail.jpg',
        ]);
    });

    test('purgeDeletedAccounts deletes the reports of a submission that was deleted earlier', async () => {
        await firestore.recursiveDelete(firestore.doc('submissions/cook-1'));

        await runPurge(25);

        expect(await findCollectionIds(firestore, 'cook-1')).toEqual([]);
    });

    test('purgeDeletedAccounts keeps the documents of another user', async () => {
        await runPurge(25);

        expect(await findCollectionIds(firestore, OTHER_USER.user_id)).toEqual([
            'accounts',
            'cooks',
            'groups',
            'members',
            'notification_prefs',
            'presence',
            'private',
            'profiles',
            'step_notes',
            'submission_logs',
            'submissions',
        ]);
    });
});

test('deleteAccount refuses a signed-out caller', async () => {
    await expect(invokeCallable(deleteAccount, null)).rejects.toMatchObject({code: 'unauthenticated'});
});

test('deleteAccount keeps deleted_at when a completed call is repeated', async () => {
    await createUser(userId);
    await invokeCallable(deleteAccount, userId);
    const expectedAccount = await readDocument(`accounts/${userId}`);

    await invokeCallable(deleteAccount, userId);

    expect(await readDocument(`accounts/${userId}`)).toEqual(expectedAccount);
});

test('deleteAccount stops the token of a user with no profile from creating one', async () => {
    const request = {display_name: 'Maya', units: 'metric', utc_offset_minutes: 0};

    await invokeCallable(deleteAccount, userId);

    await expect(invokeCallable(defineCreateProfile(firestore, auth), userId, request)).rejects.toMatchObject({
        code: 'permission-denied',
    });
});

describe('after a deleteAccount call that set only deleted_at', () => {
    beforeEach(() => createUser(userId, {account: {deleted_at: Date.now()}}));

    test.each([
        ['deleteAccount', () => invokeCallable(deleteAccount, userId)],
        ['purgeDeletedAccounts', () => runPurge(1)],
    ])('%s deletes the profile and the Auth user', async (_, resumeDeletion) => {
        await resumeDeletion();

        expect(await readDocument(`profiles/${userId}`)).toBeUndefined();
        await expect(auth.getUser(userId)).rejects.toMatchObject({code: 'auth/user-not-found'});
    });

    test('purgeDeletedAccounts keeps the account document in the run that deletes the Auth user', async () => {
        await runPurge(25);

        await expect(auth.getUser(userId)).rejects.toMatchObject({code: 'auth/user-not-found'});
        expect(await listAccountIds()).toEqual(['subject-uid']);
    });
});

test('purgeDeletedAccounts keeps the account document for a day', async () => {
    await invokeCallable(deleteAccount, userId);

    await runPurge(23);

    expect(await listAccountIds()).toEqual(['subject-uid']);
});

test('an interrupted purgeDeletedAccounts leaves only the cooks whose reports it has not deleted', async () => {
    const cookIds = [...buildIds('cook', DEFAULT_PAGE_SIZE), 'last-cook'];
    await createUser('first', {account: {deleted_at: 1000}});
    await writeDocuments(Object.fromEntries(cookIds.map(cookId => [`cooks/${cookId}`, {user_id: 'first'}])));
    const {where} = Query.prototype;
    jest.spyOn(Query.prototype, 'where').mockImplementation(function (fieldPath, operator, value) {
        if (value === 'last-cook') {
            throw new Error('Deadline exceeded');
        }
        return where.call(this, fieldPath, operator, value);
    });

    await expect(runPurge(0)).rejects.toThrow('failed for 1 of the deleted accounts');

    expect((await firestore.collection('cooks').get()).docs.map(({id}) => id)).toEqual(['last-cook']);
});

describe('when the media store fails for the first of two deleted accounts', () => {
    beforeEach(async () => {
        await createUser('first', {account: {deleted_at: 1000}});
        await createUser('second', {account: {deleted_at: 2000}});
        mediaClient.addObjects(['users/first/cook-1/photo-1.jpg']);
        jest.spyOn(mediaClient, 'deleteObject').mockRejectedValueOnce(new Error('Status 503'));
    });

    test('purgeDeletedAccounts purges the second and rejects', async () => {
        await expect(runPurge(0)).rejects.toThrow('failed for 1 of the deleted accounts');

        expect(await listAccountIds()).toEqual(['first']);
    });

    test('purgeDeletedAccounts completes the first in its next run', async () => {
        await expect(runPurge(0)).rejects.toThrow();

        await runPurge(2);

        expect(await listAccountIds()).toEqual([]);
        expect(mediaClient.getObjectKeys()).toEqual([]);
    });
});
