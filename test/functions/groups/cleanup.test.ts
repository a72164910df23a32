import {defineCompleteGroupCleanup} from '../../../functions/src/groups/cleanupJobs';
import {defineDeleteGroup} from '../../../functions/src/groups/deleteGroup';
import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {buildIds, INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, readDocument, readIds, writeDocuments, seedGroup, seedSubmissions} = setUpGroupContext();
const completeGroupCleanup = defineCompleteGroupCleanup(firestore);
const deleteGroup = defineDeleteGroup(firestore);
const joinGroup = defineJoinGroup(firestore);
const leaveGroup = defineLeaveGroup(firestore);
const removeMember = defineRemoveMember(firestore);
const request = {group_id: 'bakers', user_id: 'tom'};
const PRIVATE_AUDIENCE = {visibility: 'private', group_ids: [], audience_ids: []};

/** Makes `callable` fail after its first transaction, and returns the creation event of its cleanup job. */
async function invokeWithInterruption(callable, callerId) {
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction')
        .mockImplementationOnce(runTransaction)
        .mockRejectedValueOnce(new Error('Interrupted'));
    await expect(invokeCallable(callable, callerId, request)).rejects.toThrow('Interrupted');
    return {data: (await firestore.collection('group_cleanup_jobs').get()).docs[0]};
}

/** Returns the path of every document under `parent` that has `text` in its path or its fields. */
async function findPathsContaining(text, parent = firestore) {
    const paths = [];
    for (const collection of await parent.listCollections()) {
        for (const reference of await collection.listDocuments()) {
            if (JSON.stringify([reference.path, await readDocument(reference.path)]).includes(text)) {
                paths.push(reference.path);
            }
            paths.push(...(await findPathsContaining(text, reference)));
        }
    }
    return paths;
}

beforeEach(() => Promise.all([seedGroup(['maya', 'tom']), seedSubmissions(['soup'], {user_id: 'tom'})]));

describe.each([
    ['leaveGroup', leaveGroup, 'tom'],
    ['removeMember', removeMember, 'maya'],
    ['deleteGroup', deleteGroup, 'maya'],
])('%s', (_name, callable, callerId) => {
    test('makes a submission with no other group private', async () => {
        await invokeCallable(callable, callerId, request);

        expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
    });

    test('increments the revision of a submission that leaves the group', async () => {
        await firestore.doc('submissions/soup').update({revision: 4});

        await invokeCallable(callable, callerId, request);

        expect((await readDocument('submissions/soup')).revision).toBe(5);
    });

    test("takes the group out of the audience of the member's comments", async () => {
        const path = 'submissions/tart/comments/comment-1';
        await writeDocuments({[path]: {user_id: 'tom', body: 'Lovely', audience_ids: ['bakers', 'family']}});

        await invokeCallable(callable, callerId, request);

        expect(await readDocument(path)).toEqual({user_id: 'tom', body: 'Lovely', audience_ids: ['family']});
    });

    test("deletes the member's inbox entries about the group", async () => {
        await writeDocuments({
            'accounts/tom/notifications/entry-1': {group_id: 'bakers'},
            'accounts/tom/notifications/entry-2': {group_id: 'family'},
        });

        await invokeCallable(callable, callerId, request);

        expect(await readIds(firestore.collection('accounts/tom/notifications'))).toEqual(['entry-2']);
    });

    test('completes an interrupted cleanup when repeated', async () => {
        await invokeWithInterruption(callable, callerId);
        await invokeCallable(callable, callerId, request);

        expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
    });

    test('has an interrupted cleanup completed by completeGroupCleanup', async () => {
        await completeGroupCleanup.run(await invokeWithInterruption(callable, callerId));

        expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
    });
});

test.each([
    [false, ['family']],
    [true, []],
])('leaveGroup keeps the other group of a submission whose hidden is %s', async (hidden, audience_ids) => {
    await seedSubmissions(['soup'], {user_id: 'tom', group_ids: ['bakers', 'family'], hidden});
    await invokeCallable(leaveGroup, 'tom', request);

    expect(await readDocument('submissions/soup')).toMatchObject({
        visibility: 'groups',
        group_ids: ['family'],
        audience_ids,
    });
});

test("leaveGroup keeps the other members' submissions in the group", async () => {
    await seedSubmissions(['tart'], {user_id: 'maya'});
    await invokeCallable(leaveGroup, 'tom', request);

    expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
    expect(await readDocument('submissions/tart')).toMatchObject({audience_ids: ['bakers']});
});

test("joinGroup completes the pending cleanup of the caller's earlier membership", async () => {
    await invokeWithInterruption(leaveGroup, 'tom');
    await invokeCallable(joinGroup, 'tom', {invite_code: INVITE_CODE});

    expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
});

test('completeGroupCleanup keeps a submission made after a rejoin in the group', async () => {
    const event = await invokeWithInterruption(leaveGroup, 'tom');
    await invokeCallable(joinGroup, 'tom', {invite_code: INVITE_CODE});
    await seedSubmissions(['tart'], {user_id: 'tom'});

    await completeGroupCleanup.run(event);

    expect(await readDocument('submissions/tart')).toMatchObject({audience_ids: ['bakers']});
});

test('completeGroupCleanup and a concurrent repeated call both succeed', async () => {
    const event = await invokeWithInterruption(leaveGroup, 'tom');

    await Promise.all([completeGroupCleanup.run(event), invokeCallable(leaveGroup, 'tom', request)]);

    expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
});

test('deleteGroup unlinks more submissions than one page holds', async () => {
    await seedSubmissions(buildIds('cook', 200), {user_id: 'maya'});
    await invokeCallable(deleteGroup, 'maya', request);

    expect(await readIds(firestore.collection('submissions').where('visibility', '==', 'private'))).toHaveLength(201);
});

describe('with a comment, a join request and notifications', () => {
    beforeEach(() =>
        writeDocuments({
            'submissions/soup/comments/comment-1': {audience_ids: ['bakers', 'family']},
            'groups/bakers/join_requests/sam': {user_id: 'sam', status: 'declined'},
            'accounts/maya/notifications/notification-1': {group_id: 'bakers'},
            'accounts/maya/notifications/notification-2': {group_id: 'family'},
        }),
    );

    test("leaveGroup keeps the other members' comments in the group", async () => {
        await invokeCallable(leaveGroup, 'tom', request);

        expect(await readDocument('submissions/soup')).toMatchObject(PRIVATE_AUDIENCE);
        expect(await readDocument('submissions/soup/comments/comment-1')).toEqual({audience_ids: ['bakers', 'family']});
    });

    test("deleteGroup leaves the group's id in no document", async () => {
        await invokeCallable(deleteGroup, 'maya', request);

        expect(await findPathsContaining('bakers')).toEqual([]);
    });

    test('deleteGroup keeps the references to other groups', async () => {
        await invokeCallable(deleteGroup, 'maya', request);

        expect(await readDocument('groups/bakers')).toBeUndefined();
        expect(await findPathsContaining('family')).toEqual([
            'accounts/maya/notifications/notification-2',
            'submissions/soup/comments/comment-1',
        ]);
    });
});
