import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineRegenerateInviteCode} from '../../../functions/src/groups/regenerateInviteCode';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineTransferOwnership} from '../../../functions/src/groups/transferOwnership';
import {defineUpdateGroup} from '../../../functions/src/groups/updateGroup';
import {INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, readDocument, seedGroup, readGroupState} = setUpGroupContext();
const joinGroup = defineJoinGroup(firestore);
const leaveGroup = defineLeaveGroup(firestore);
const regenerateInviteCode = defineRegenerateInviteCode(firestore);
const removeMember = defineRemoveMember(firestore);
const transferOwnership = defineTransferOwnership(firestore);
const updateGroup = defineUpdateGroup(firestore);
const groupRequest = {group_id: 'bakers'};
const memberRequest = {group_id: 'bakers', user_id: 'tom'};

beforeEach(() => Promise.all([seedGroup(['maya', 'tom'], {tags: ['bread']}), createUser('sam')]));

test('regenerateInviteCode invalidates the old code', async () => {
    await invokeCallable(regenerateInviteCode, 'maya', groupRequest);

    expect(await invokeCallable(joinGroup, 'sam', {invite_code: INVITE_CODE})).toEqual({status: 'invalid_code'});
});

test('regenerateInviteCode returns a code that joins the group', async () => {
    const {invite_code} = await invokeCallable(regenerateInviteCode, 'maya', groupRequest);

    expect(await invokeCallable(joinGroup, 'sam', {invite_code})).toEqual({status: 'joined', group_id: 'bakers'});
});

test('regenerateInviteCode rejects with not-found for an unknown group_id', async () => {
    const result = invokeCallable(regenerateInviteCode, 'maya', {group_id: 'unknown'});

    await expect(result).rejects.toMatchObject({code: 'not-found'});
});

test('updateGroup stores the name and the tags', async () => {
    await invokeCallable(updateGroup, 'maya', {...groupRequest, name: 'Supper Club', tags: ['family']});

    expect(await readDocument('groups/bakers')).toMatchObject({name: 'Supper Club', tags: ['family']});
});

test('updateGroup clears is_discoverable when no tag remains', async () => {
    await invokeCallable(updateGroup, 'maya', {...groupRequest, name: 'Saturday Bakers', tags: []});

    expect(await readDocument('groups/bakers')).toMatchObject({is_discoverable: false});
});

describe.each([
    ['leaveGroup', leaveGroup, 'tom'],
    ['removeMember', removeMember, 'maya'],
])('%s', (_name, callable, callerId) => {
    test('ends the membership', async () => {
        await invokeCallable(callable, callerId, memberRequest);

        expect(await readGroupState()).toMatchObject({memberIds: ['maya'], accountIds: ['maya'], memberCount: 1});
    });

    test('changes neither the members nor the code when repeated', async () => {
        await invokeCallable(callable, callerId, memberRequest);
        const expectedState = await readGroupState();

        await invokeCallable(callable, callerId, memberRequest);

        expect(await readGroupState()).toEqual(expectedState);
    });

    test("refuses to end the owner's membership", async () => {
        const result = invokeCallable(callable, 'maya', {...groupRequest, user_id: 'maya'});

        await expect(result).rejects.toMatchObject({code: 'failed-precondition'});
    });
});

test('joinGroup restores one membership after leaveGroup', async () => {
    await invokeCallable(leaveGroup, 'tom', groupRequest);
    await invokeCallable(joinGroup, 'tom', {invite_code: INVITE_CODE});

    expect(await readGroupState()).toMatchObject({
        memberIds: ['maya', 'tom'],
        accountIds: ['maya', 'tom'],
        memberCount: 2,
    });
});

test('removeMember invalidates the code that the member knew', async () => {
    await invokeCallable(removeMember, 'maya', memberRequest);

    expect(await invokeCallable(joinGroup, 'tom', {invite_code: INVITE_CODE})).toEqual({status: 'invalid_code'});
});

test('transferOwnership swaps the two roles', async () => {
    await invokeCallable(transferOwnership, 'maya', memberRequest);

    expect(await readGroupState()).toMatchObject({ownerId: 'tom', ownerRoleIds: ['tom'], memberIds: ['maya', 'tom']});
});

test("transferOwnership copies the new owner's name", async () => {
    await invokeCallable(transferOwnership, 'maya', memberRequest);

    expect(await readDocument('groups/bakers')).toMatchObject({owner_name: 'TOM'});
});

test('transferOwnership succeeds when repeated', async () => {
    await invokeCallable(transferOwnership, 'maya', memberRequest);

    await expect(invokeCallable(transferOwnership, 'maya', memberRequest)).resolves.toBeUndefined();
});

test('transferOwnership refuses a user_id that is not a member', async () => {
    const result = invokeCallable(transferOwnership, 'maya', {...groupRequest, user_id: 'sam'});

    await expect(result).rejects.toMatchObject({code: 'failed-precondition'});
});

test('transferOwnership refuses a user_id whose account is deleted', async () => {
    await firestore.doc('accounts/tom').update({deleted_at: new Date()});

    await expect(invokeCallable(transferOwnership, 'maya', memberRequest)).rejects.toMatchObject({
        code: 'failed-precondition',
    });
});

test('a former owner who leaves later cannot rejoin with the code that they knew', async () => {
    await invokeCallable(transferOwnership, 'maya', memberRequest);
    await invokeCallable(leaveGroup, 'maya', groupRequest);

    expect(await invokeCallable(joinGroup, 'maya', {invite_code: INVITE_CODE})).toEqual({status: 'invalid_code'});
});

describe('leaveGroup with new_owner_id', () => {
    const request = {...groupRequest, new_owner_id: 'tom'};

    test('transfers the group and ends the membership', async () => {
        await invokeCallable(leaveGroup, 'maya', request);

        expect(await readGroupState()).toMatchObject({
            ownerId: 'tom',
            ownerRoleIds: ['tom'],
            memberIds: ['tom'],
            accountIds: ['tom'],
            memberCount: 1,
        });
    });

    test('invalidates the code that the owner knew', async () => {
        await invokeCallable(leaveGroup, 'maya', request);

        expect(await invokeCallable(joinGroup, 'maya', {invite_code: INVITE_CODE})).toEqual({status: 'invalid_code'});
    });

    test('changes nothing when repeated', async () => {
        await invokeCallable(leaveGroup, 'maya', request);
        const expectedState = await readGroupState();

        await invokeCallable(leaveGroup, 'maya', request);

        expect(await readGroupState()).toEqual(expectedState);
    });

    test.each(['sam', 'maya'])('refuses new_owner_id %s and changes nothing', async new_owner_id => {
        const expectedState = await readGroupState();

        const result = invokeCallable(leaveGroup, 'maya', {...groupRequest, new_owner_id});

        await expect(result).rejects.toMatchObject({code: 'failed-precondition'});
        expect(await readGroupState()).toEqual(expectedState);
    });
});
