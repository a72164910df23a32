import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {
    defineAnswerJoinRequest,
    defineRequestToJoinGroup,
    defineWithdrawJoinRequest,
} from '../../../functions/src/groups/joinRequests';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineTransferOwnership} from '../../../functions/src/groups/transferOwnership';
import {joinRequestSchema} from '../../../src/entities/groupJoinRequest';
import {buildIds, INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const REQUEST_PATH = 'groups/bakers/join_requests/sam';

const {firestore, createUser, readDocument, writeDocuments, seedGroup, readGroupState} = setUpGroupContext();
const input = {group_id: 'bakers', user_id: 'sam', invite_code: INVITE_CODE};

const requestToJoin = () => invokeCallable(defineRequestToJoinGroup(firestore), 'sam', input);
const withdrawRequest = () => invokeCallable(defineWithdrawJoinRequest(firestore), 'sam', input);
const answerRequest = (is_approved, user_id = 'sam') =>
    invokeCallable(defineAnswerJoinRequest(firestore), 'maya', {...input, user_id, is_approved});
const joinWithCode = () => invokeCallable(defineJoinGroup(firestore), 'sam', input);
const leaveGroup = () => invokeCallable(defineLeaveGroup(firestore), 'sam', input);
const removeMember = () => invokeCallable(defineRemoveMember(firestore), 'maya', input);
const fillGroup = () => firestore.doc('groups/bakers').update({member_count: 100});
const reachGroupLimit = () => firestore.doc('accounts/sam').update({group_ids: buildIds('other', 25)});

function seedPendingRequests(groupIds, userIds) {
    const entries = groupIds.flatMap(groupId =>
        userIds.map(user_id => [`groups/${groupId}/join_requests/${user_id}`, {user_id, status: 'pending'}]),
    );
    return writeDocuments(Object.fromEntries(entries));
}

beforeEach(() =>
    Promise.all([seedGroup(['maya'], {tags: ['bread']}), createUser('sam', {profile: {display_name: 'Sam'}})]),
);

test("requestToJoinGroup stores a pending request with the caller's name", async () => {
    await requestToJoin();

    expect(joinRequestSchema.parse(await readDocument(REQUEST_PATH))).toMatchObject({
        status: 'pending',
        display_name: 'Sam',
    });
});

test.each([
    ['not_found', 'has no tags', () => firestore.doc('groups/bakers').update({is_discoverable: false})],
    ['not_found', 'is deleted', () => firestore.doc('groups/bakers').delete()],
    ['group_full', 'has 100 members', fillGroup],
    ['too_many_groups', "would be the caller's 26th", reachGroupLimit],
    ['declined', 'has an owner who blocked the caller', () => writeDocuments({'accounts/maya/blocked_users/sam': {}})],
    [
        'too_many_user_requests',
        'is the 11th that the caller asks',
        () => seedPendingRequests(buildIds('group', 10), ['sam']),
    ],
    ['too_many_group_requests', 'has 30 requests', () => seedPendingRequests(['bakers'], buildIds('user', 30))],
])('requestToJoinGroup returns %s and stores nothing when the group %s', async (status, _, setUpCondition) => {
    await setUpCondition();

    expect(await requestToJoin()).toEqual({status});
    expect(await readDocument(REQUEST_PATH)).toBeUndefined();
});

test.each([
    ['pending', 'left', [leaveGroup]],
    ['removed', 'was removed', [removeMember]],
    ['removed', 'left just before their removal', [leaveGroup, removeMember]],
])('requestToJoinGroup returns %s to a member who %s', async (status, _, actions) => {
    for (const performAction of [joinWithCode, ...actions]) {
        await performAction();
    }

    expect(await requestToJoin()).toEqual({status});
});

describe('with a pending request', () => {
    beforeEach(requestToJoin);

    test('requestToJoinGroup returns pending when repeated at the limit', async () => {
        await seedPendingRequests(buildIds('group', 9), ['sam']);

        expect(await requestToJoin()).toEqual({status: 'pending'});
    });

    test('answerJoinRequest adds the requester once for two concurrent approvals', async () => {
        const results = await Promise.all([answerRequest(true), answerRequest(true)]);

        expect(results).toEqual([{status: 'approved'}, {status: 'approved'}]);
        expect(await readGroupState()).toMatchObject({
            memberIds: ['maya', 'sam'],
            accountIds: ['maya', 'sam'],
            memberCount: 2,
        });
    });

    test('answerJoinRequest admits one of two requesters who are approved at once into a group of 99', async () => {
        await Promise.all([createUser('jo'), seedPendingRequests(['bakers'], ['jo'])]);
        await firestore.doc('groups/bakers').update({member_count: 99});

        const results = await Promise.all([answerRequest(true), answerRequest(true, 'jo')]);

        expect(results.map(({status}) => status).sort()).toEqual(['approved', 'group_full']);
        expect(await readGroupState()).toMatchObject({memberCount: 100});
    });

    test('answerJoinRequest refuses the previous owner after a transfer', async () => {
        await createUser('jo');
        await invokeCallable(defineJoinGroup(firestore), 'jo', input);
        await invokeCallable(defineTransferOwnership(firestore), 'maya', {...input, user_id: 'jo'});

        await expect(answerRequest(true)).rejects.toMatchObject({code: 'permission-denied'});
    });

    test.each([
        ['an approval', () => answerRequest(true)],
        ['a join with the code', joinWithCode],
        ['a withdrawal', withdrawRequest],
    ])('%s deletes it', async (_, performAction) => {
        await performAction();

        expect(await readDocument(REQUEST_PATH)).toBeUndefined();
    });

    test.each([
        ['group_full', fillGroup],
        ['too_many_groups', reachGroupLimit],
    ])('answerJoinRequest returns %s and keeps it pending', async (status, setUpCondition) => {
        await setUpCondition();

        expect(await answerRequest(true)).toEqual({status});
        expect(await readDocument(REQUEST_PATH)).toMatchObject({status: 'pending'});
    });

    test.each([
        ['it is withdrawn', withdrawRequest],
        ['it is declined', () => answerRequest(false)],
        ['the account is deleted', () => firestore.doc('accounts/sam').update({deleted_at: new Date()})],
    ])('answerJoinRequest returns not_pending for an approval after %s', async (_, setUpCondition) => {
        await setUpCondition();

        expect(await answerRequest(true)).toEqual({status: 'not_pending'});
    });

    test('a declined user cannot ask again by withdrawing first', async () => {
        await answerRequest(false);
        await withdrawRequest();

        expect(await requestToJoin()).toEqual({status: 'declined'});
    });

    test('a declined user can join with the code', async () => {
        await answerRequest(false);

        expect(await joinWithCode()).toMatchObject({status: 'joined'});
    });
});
