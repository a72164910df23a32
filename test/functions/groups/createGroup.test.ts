import {defineCreateGroup} from '../../../functions/src/groups/createGroup';
import {buildIds} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, readDocument, readIds, readGroupState} = setUpGroupContext();
const createGroup = defineCreateGroup(firestore);
const request = {request_id: 'request-1', name: ' Saturday  Bakers ', tags: []};

beforeEach(() => createUser('maya'));

test("createGroup stores the normalized name and the owner's name", async () => {
    const {group_id} = await invokeCallable(createGroup, 'maya', request);

    expect(await readDocument(`groups/${group_id}`)).toMatchObject({name: 'Saturday Bakers', owner_name: 'Maya'});
});

test('createGroup makes the caller the owner and only member', async () => {
    const {group_id} = await invokeCallable(createGroup, 'maya', request);

    expect(await readGroupState(group_id)).toMatchObject({
        ownerId: 'maya',
        ownerRoleIds: ['maya'],
        memberIds: ['maya'],
        accountIds: ['maya'],
        memberCount: 1,
    });
});

test('createGroup returns 8 characters of the invite code alphabet', async () => {
    const {invite_code} = await invokeCallable(createGroup, 'maya', request);

    expect(invite_code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
});

test('createGroup keeps the code out of the document that members read', async () => {
    const {group_id, invite_code} = await invokeCallable(createGroup, 'maya', request);

    expect(Object.values(await readDocument(`groups/${group_id}`))).not.toContain(invite_code);
});

test.each([
    [false, []],
    [true, ['bread']],
])('createGroup sets is_discoverable to %s for tags %j', async (expected, tags) => {
    const {group_id} = await invokeCallable(createGroup, 'maya', {...request, tags});

    expect(await readDocument(`groups/${group_id}`)).toMatchObject({is_discoverable: expected});
});

test('createGroup creates one group for concurrent calls with one request_id', async () => {
    await Promise.all([invokeCallable(createGroup, 'maya', request), invokeCallable(createGroup, 'maya', request)]);

    expect(await readIds(firestore.collection('groups'))).toHaveLength(1);
});

test('createGroup repeats its result for the request that reached the group limit', async () => {
    await createUser('maya', {account: {group_ids: buildIds('other', 24)}});
    const firstResult = await invokeCallable(createGroup, 'maya', request);

    expect(await invokeCallable(createGroup, 'maya', request)).toEqual(firstResult);
});

test("createGroup creates a new group for another user's request_id", async () => {
    await createUser('tom');
    await invokeCallable(createGroup, 'maya', request);
    await invokeCallable(createGroup, 'tom', request);

    expect(await readIds(firestore.collection('groups'))).toHaveLength(2);
});

test('createGroup refuses a caller who is in 25 groups', async () => {
    await createUser('maya', {account: {group_ids: buildIds('other', 25)}});

    await expect(invokeCallable(createGroup, 'maya', request)).rejects.toMatchObject({code: 'failed-precondition'});
});

test.each([{name: 'ab'}, {tags: ['Bread']}, {tags: buildIds('tag', 6)}, {request_id: ''}])(
    'createGroup refuses %j',
    async overrides => {
        const result = invokeCallable(createGroup, 'maya', {...request, ...overrides});

        await expect(result).rejects.toMatchObject({code: 'invalid-argument'});
    },
);
