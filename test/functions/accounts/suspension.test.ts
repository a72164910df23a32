import {getAuth} from 'firebase-admin/auth';
import {defineDeleteAccount} from '../../../functions/src/accounts/deleteAccount';
import {definePurgeDeletedAccounts} from '../../../functions/src/accounts/purgeDeletedAccounts';
import {restoreAccount, suspendAccount} from '../../../functions/src/accounts/suspension';
import {defineCreateGroup} from '../../../functions/src/groups/createGroup';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineTransferOwnership} from '../../../functions/src/groups/transferOwnership';
import {defineCountUsage} from '../../../functions/src/limits/countUsage';
import {defineSyncCommentNotification} from '../../../functions/src/notifications/syncCommentNotification';
import {defineCreateProfile} from '../../../functions/src/profiles/createProfile';
import {DAY_MS} from '../../../src/entities/time';
import {FakeMediaClient} from '../../fakes/FakeMediaClient';
import {buildUserDocuments, getDocumentFields} from '../../support/builders';
import {buildGroupDocuments} from '../../support/groupBuilders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';
import {buildComment, buildSubmission} from '../../support/submissionBuilders';
import {createUserActivity, findCollectionIds, readAllDocuments, SUBJECT_USER} from '../../support/userActivity';

const {app, firestore, readDocument, writeDocuments} = setUpServerContext();
const auth = getAuth(app);
const mediaClient = new FakeMediaClient();
const userId = SUBJECT_USER.user_id;

const suspendUser = () => suspendAccount(firestore, auth, userId);
const restoreUser = () => restoreAccount(firestore, auth, userId);
const deleteAccount = () => invokeCallable(defineDeleteAccount(firestore, auth), userId);

function importAuthUser(uid) {
    return auth.importUsers([{uid, providerData: [{providerId: 'google.com', uid: 'google-subject'}]}]);
}

function createProfile(uid) {
    const request = {display_name: 'New name', units: 'metric', utc_offset_minutes: 0};
    return invokeCallable(defineCreateProfile(firestore, auth), uid, request);
}

beforeEach(() => importAuthUser(userId));
afterEach(() => auth.deleteUsers([userId, 'second-uid']));

describe('for an account that has used every feature', () => {
    /** Omits `revision`, `is_restored`, and the documents that a suspension deletes. */
    async function readDurableDocuments() {
        const entries = (await readAllDocuments(firestore))
            .filter(({ref}) => !['presence', 'notifications', 'join_requests'].includes(ref.parent.id))
            .map(snapshot => [snapshot.ref.path, {...snapshot.data(), revision: undefined, is_restored: undefined}]);
        return Object.fromEntries(entries);
    }

    beforeEach(() => createUserActivity(firestore, mediaClient));

    test("suspendAccount leaves the name only in the quarantine, hidden submissions and others' blocks", async () => {
        await suspendUser();

        expect(await findCollectionIds(firestore, 'Zephyrine')).toEqual(['blocked_users', 'quarantine', 'submissions']);
        expect(await readDocument('submissions/cook-1')).toMatchObject({audience_ids: [], revision: 2});
        expect(await readDocument('submissions/cook-2')).toMatchObject({audience_ids: [], revision: 2});
    });

    test('restoreAccount returns every document to what it was, also after a repeated suspension', async () => {
        const expectedDocuments = await readDurableDocuments();

        await suspendUser();
        await suspendUser();
        expect(await readDurableDocuments()).not.toEqual(expectedDocuments);

        await restoreUser();

        expect(await readDurableDocuments()).toEqual(expectedDocuments);
    });

    test('restoreAccount completes a rename whose trigger had not run before the suspension', async () => {
        await firestore.doc(`profiles/${userId}`).update({display_name: 'Ottoline'});
        await suspendUser();

        await restoreUser();

        expect(await findCollectionIds(firestore, 'Zephyrine')).toEqual([]);
        expect(await readDocument(`profiles/${userId}`)).toMatchObject({sort_name: 'ottoline'});
    });

    test('the purge of a suspended account leaves only an empty document named by a hash', async () => {
        await suspendUser();
        await deleteAccount();

        const scheduleTime = new Date(Date.now() + 2 * DAY_MS).toISOString();
        await definePurgeDeletedAccounts(firestore, auth, mediaClient).run({scheduleTime});

        for (const text of [userId, 'Zephyrine', 'google-subject']) {
            expect(await findCollectionIds(firestore, text)).toEqual([]);
        }
        const {docs} = await firestore.collection('suspended_identities').get();
        expect(docs.map(marker => marker.data())).toEqual([{}]);
    });
});

describe('for a suspended user who owns one group and is a member of another', () => {
    const COMMENT_PATH = 'submissions/cook-1/comments/comment-1';
    const streak = {current_streak: 2, best_streak: 3, last_streak_week: '2027-01-02'};
    const memberRequest = {group_id: 'family', user_id: userId};

    beforeEach(async () => {
        await writeDocuments({
            ...buildUserDocuments('user-1', {account: {group_ids: ['family', 'bakers']}}),
            ...buildUserDocuments(userId, {profile: streak, account: {group_ids: ['family', 'bakers']}}),
            ...buildGroupDocuments('family', ['user-1', userId]),
            ...buildGroupDocuments('bakers', [userId, 'user-1'], {
                inviteCode: 'B7QM4XWD',
                tags: ['bread'],
                is_discoverable: true,
            }),
            'submissions/cook-1': getDocumentFields(buildSubmission({group_ids: ['family', 'bakers']})),
            'submissions/cook-2': getDocumentFields(
                buildSubmission({user_id: userId, group_ids: ['family', 'bakers']}),
            ),
            [COMMENT_PATH]: getDocumentFields(buildComment({user_id: userId, audience_ids: ['family', 'bakers']})),
        });
        await suspendUser();
    });

    test('a callable refuses them', async () => {
        const request = {request_id: 'request-1', name: 'Bakers', tags: []};

        await expect(invokeCallable(defineCreateGroup(firestore), userId, request)).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('a group shows their name and streak only after restoreAccount', async () => {
        const memberPath = `groups/family/members/${userId}`;
        expect(await readDocument(memberPath)).toMatchObject({display_name: 'Suspended account', current_streak: 0});

        await restoreUser();

        expect(await readDocument(memberPath)).toMatchObject({display_name: 'Maya', ...streak});
    });

    test.each([
        ['restoreAccount', restoreUser],
        ['deleteAccount', deleteAccount],
    ])('their group cannot be found until %s', async (_, endSuspension) => {
        expect((await readDocument('groups/bakers')).is_discoverable).toBe(false);

        await endSuspension();

        expect((await readDocument('groups/bakers')).is_discoverable).toBe(true);
    });

    test('transferOwnership refuses them as the new owner', async () => {
        await expect(invokeCallable(defineTransferOwnership(firestore), 'user-1', memberRequest)).rejects.toMatchObject(
            {code: 'failed-precondition'},
        );
    });

    test('removeMember reveals no submission, and restoreAccount returns nothing to that group', async () => {
        await invokeCallable(defineRemoveMember(firestore), 'user-1', memberRequest);
        expect((await readDocument('submissions/cook-2')).audience_ids).toEqual([]);

        await restoreUser();

        expect((await readDocument('submissions/cook-2')).audience_ids).toEqual(['bakers']);
        expect((await readDocument(COMMENT_PATH)).audience_ids).toEqual(['bakers']);
        expect((await readDocument(`groups/family/join_requests/${userId}`)).status).toBe('removed');
    });

    test.each([
        ['deleted', reference => reference.delete()],
        ['replaced', reference => reference.update({shared_at: new Date('2027-01-03')})],
    ])('restoreAccount drops a comment whose submission was %s', async (_, changeSubmission) => {
        await changeSubmission(firestore.doc('submissions/cook-1'));

        await restoreUser();

        expect(await findCollectionIds(firestore, 'Lovely colour.')).toEqual([]);
    });

    test('a restored comment neither notifies nor counts toward the daily limit', async () => {
        const pushSender = {send: jest.fn()};
        const before = await firestore.doc(COMMENT_PATH).get();
        await restoreUser();
        const after = await firestore.doc(COMMENT_PATH).get();

        const params = {submission_id: 'cook-1', comment_id: 'comment-1'};
        await defineSyncCommentNotification(firestore, pushSender).run({data: {before, after}, params});
        await defineCountUsage(firestore, 'comment').run({id: 'event-1', data: after});

        expect(after.exists).toBe(true);
        expect(pushSender.send).not.toHaveBeenCalled();
        expect(await findCollectionIds(firestore, 'event-1')).toEqual([]);
    });

    test.each([
        ['the account', deleteAccount],
        ['only the Auth user', () => auth.deleteUser(userId)],
    ])('createProfile refuses their Google account after they delete %s', async (_, deleteUser) => {
        await deleteUser();
        await importAuthUser('second-uid');

        await expect(createProfile('second-uid')).rejects.toMatchObject({details: 'suspended_identity'});
    });

    test('createProfile refuses the ID token of a new Auth user that they have deleted', async () => {
        await deleteAccount();
        await importAuthUser('second-uid');
        await auth.deleteUser('second-uid');

        await expect(createProfile('second-uid')).rejects.toMatchObject({code: 'permission-denied'});
    });

    test('restoreAccount with their new user id lets them create a profile after a deletion', async () => {
        await deleteAccount();
        await importAuthUser('second-uid');

        await restoreAccount(firestore, auth, 'second-uid');

        expect(await createProfile('second-uid')).toMatchObject({id: 'second-uid'});
    });

    test.each([
        ['suspendAccount', suspendUser],
        ['restoreAccount', restoreUser],
    ])('%s refuses the account once it is deleted', async (_, runCommand) => {
        await deleteAccount();

        await expect(runCommand()).rejects.toThrow('has deleted');
    });

    test('a second restoreAccount says that they are not suspended', async () => {
        await restoreUser();

        await expect(restoreUser()).rejects.toThrow(`user_id ${userId} is not suspended`);
    });
});
