import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {documentId, limit, where} from 'firebase/firestore';
import {MAYA, OMAR, OUTSIDER, setUpRulesContext} from './rulesContext';

const {getClient, updateDocument, writeDocuments} = setUpRulesContext();

const GROUP_PATH = 'groups/family';
const INVITE_PATH = 'groups/family/private/invite';
const SUMMARY_PATH = 'groups/family/private/summary';
const REQUEST_PATH = 'groups/family/join_requests/outsider';
const group = {name: 'Family', owner_id: 'maya', tags: [], is_discoverable: false, member_count: 2};
const tagFilters = [where('is_discoverable', '==', true), where('tags', 'array-contains', 'bread')];

beforeEach(() =>
    writeDocuments({
        [GROUP_PATH]: group,
        'groups/bakers': {...group, tags: ['bread'], is_discoverable: true},
        'groups/family/members/maya': {...MAYA, role: 'owner'},
        'groups/family/members/omar': {...OMAR, role: 'member'},
        [REQUEST_PATH]: {...OUTSIDER, status: 'pending'},
        [INVITE_PATH]: {invite_code: 'K7QM4XWD'},
        'invite_codes/K7QM4XWD': {group_id: 'family'},
    }),
);

describe.each([
    ['read an untagged group', client => client.get(GROUP_PATH)],
    ['list an untagged group by id', client => client.list('groups', where(documentId(), 'in', ['family']))],
    ['list the members', client => client.list('groups/family/members')],
    ['read the summary', client => client.get(SUMMARY_PATH)],
    ['read a member', client => client.get('groups/family/members/maya')],
])('a request to %s', (_, read) => {
    test('is allowed for a member', () => assertSucceeds(read(getClient('omar'))));

    test.each([null, 'outsider'])('is denied for user %s', userId => assertFails(read(getClient(userId))));

    test('is denied for a former member', async () => {
        await updateDocument('accounts/omar', {group_ids: []});

        await assertFails(read(getClient('omar')));
    });
});

test('an outsider finds a tagged group by its tag', async () => {
    const {docs} = await getClient('outsider').list('groups', ...tagFilters);

    expect(docs.map(({id}) => id)).toEqual(['bakers']);
});

test('a signed-out client cannot find a tagged group', () =>
    assertFails(getClient(null).list('groups', ...tagFilters)));

test.each([
    ['all groups', client => client.list('groups')],
    ["an owner's groups", client => client.list('groups', where('owner_id', '==', 'maya'))],
    ['a group beside their own', client => client.list('groups', where(documentId(), 'in', ['runners', 'family']))],
    ['the members of a tagged group', client => client.list('groups/bakers/members')],
    ["a user's memberships", client => client.listGroup('members', where('user_id', '==', 'maya'))],
    ['invite codes', client => client.list('invite_codes')],
    ['invites across groups', client => client.listGroup('private')],
])('an outsider cannot list %s', (_, list) => assertFails(list(getClient('outsider'))));

test('an outsider cannot read the summary of a tagged group', () =>
    assertFails(getClient('outsider').get('groups/bakers/private/summary')));

describe.each([
    ['read a join request', 'outsider', client => client.get(REQUEST_PATH)],
    ["list a group's join requests", 'maya', client => client.list('groups/family/join_requests', limit(20))],
    [
        "list a user's join requests",
        'outsider',
        client => client.listGroup('join_requests', where('user_id', '==', 'outsider'), limit(20)),
    ],
])('a request to %s', (_, readerId, read) => {
    test(`is allowed for user ${readerId}`, () => assertSucceeds(read(getClient(readerId))));

    test.each([null, 'maya', 'omar', 'outsider'].filter(userId => userId !== readerId))(
        'is denied for user %s',
        userId => assertFails(read(getClient(userId))),
    );
});

test('the owner reads the invite code', () => assertSucceeds(getClient('maya').get(INVITE_PATH)));

test.each([null, 'omar', 'outsider'])('user %s cannot read the invite code', userId =>
    assertFails(getClient(userId).get(INVITE_PATH)),
);

test('a former owner cannot read the invite code', async () => {
    await updateDocument(GROUP_PATH, {owner_id: 'omar'});

    await assertFails(getClient('maya').get(INVITE_PATH));
});

test.each(['invite_codes/K7QM4XWD', 'invite_codes/UNKNQWN2', 'join_attempts/maya'])('the owner cannot read %s', path =>
    assertFails(getClient('maya').get(path)),
);

test.each([
    ['maya', GROUP_PATH, {...group, name: 'Renamed'}],
    ['maya', 'groups/new', group],
    ['maya', INVITE_PATH, {invite_code: 'AAAAAAAA'}],
    ['maya', 'groups/family/members/outsider', {...OUTSIDER, role: 'member'}],
    ['maya', SUMMARY_PATH, {cook_at_ms: 0}],
    ['maya', REQUEST_PATH, {...OUTSIDER, status: 'declined'}],
    ['outsider', REQUEST_PATH, {...OUTSIDER, status: 'pending'}],
    ['omar', GROUP_PATH, {...group, owner_id: 'omar'}],
    ['omar', 'groups/family/members/omar', {...OMAR, role: 'owner'}],
    ['outsider', 'groups/family/members/outsider', {...OUTSIDER, role: 'member'}],
    ['outsider', 'invite_codes/AAAAAAAA', {group_id: 'family'}],
    ['outsider', 'join_attempts/outsider', {}],
    [null, GROUP_PATH, group],
])('user %s cannot write %s', (userId, path, fields) => assertFails(getClient(userId).set(path, fields)));

test.each([
    ['maya', GROUP_PATH],
    ['maya', 'groups/family/members/omar'],
    ['omar', 'groups/family/members/omar'],
    ['outsider', 'join_attempts/outsider'],
    ['outsider', REQUEST_PATH],
])('user %s cannot delete %s', (userId, path) => assertFails(getClient(userId).delete(path)));
