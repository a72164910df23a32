import {endMemberships} from '../../../functions/src/groups/endMemberships';
import {buildGroupDocuments} from '../../support/groupBuilders';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, readDocument, readIds, writeDocuments, seedGroup, seedSubmissions, readGroupState} =
    setUpGroupContext();

async function markAccountDeleted(userId) {
    await firestore.doc(`accounts/${userId}`).update({deleted_at: new Date()});
    await firestore.doc(`profiles/${userId}`).delete();
}

describe('in a group of three', () => {
    beforeEach(() => seedGroup(['maya', 'tom', 'priya']));

    test('endMemberships removes a member', async () => {
        await markAccountDeleted('tom');
        await endMemberships(firestore, 'tom');

        expect(await readGroupState()).toMatchObject({
            memberIds: ['maya', 'priya'],
            accountIds: ['maya', 'priya'],
            memberCount: 2,
        });
    });

    test('endMemberships passes an owned group to its longest-standing member', async () => {
        await markAccountDeleted('maya');
        await endMemberships(firestore, 'maya');

        expect(await readGroupState()).toMatchObject({
            ownerId: 'tom',
            ownerRoleIds: ['tom'],
            memberIds: ['priya', 'tom'],
        });
    });

    test('endMemberships does not pass a group to a deleted account', async () => {
        await Promise.all([markAccountDeleted('maya'), markAccountDeleted('tom')]);
        await endMemberships(firestore, 'maya');

        expect(await readDocument('groups/bakers')).toMatchObject({owner_id: 'priya', owner_name: 'PRIYA'});
    });

    test('endMemberships decrements member_count once when repeated', async () => {
        await markAccountDeleted('maya');
        await endMemberships(firestore, 'maya');
        await endMemberships(firestore, 'maya');

        expect(await readDocument('groups/bakers')).toMatchObject({member_count: 2});
    });

    test("endMemberships takes the user's submissions out of the group", async () => {
        await Promise.all([seedSubmissions(['soup'], {user_id: 'tom'}), markAccountDeleted('tom')]);
        await endMemberships(firestore, 'tom');

        expect(await readDocument('submissions/soup')).toMatchObject({group_ids: [], audience_ids: []});
    });
});

test('endMemberships deletes every owned group that has no other member', async () => {
    await createUser('maya', {account: {group_ids: ['bakers', 'family'], deleted_at: Date.now()}});
    await writeDocuments({
        ...buildGroupDocuments('bakers', ['maya']),
        ...buildGroupDocuments('family', ['maya'], {inviteCode: 'AAAA2222'}),
    });

    await endMemberships(firestore, 'maya');

    expect(await readIds(firestore.collection('groups'))).toEqual([]);
});

test("endMemberships deletes the user's join attempts", async () => {
    await writeDocuments({'join_attempts/maya': {failure_times_ms: [0]}});
    await endMemberships(firestore, 'maya');

    expect(await readDocument('join_attempts/maya')).toBeUndefined();
});
