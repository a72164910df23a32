import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField, serverTimestamp, where} from 'firebase/firestore';
import {MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES} from '../../src/entities/time';
import {saveBlock} from '../../src/services/moderation';
import {MAYA, OMAR, OUTSIDER, setUpRulesContext} from './rulesContext';

const {deleteDocument, getClient, markAccountDeleted, writeDocuments} = setUpRulesContext();

const PREFS_PATH = 'notification_prefs/maya';
const BLOCKED_USER_PATH = 'accounts/maya/blocked_users/omar';
const NOTIFICATION_PATH = 'accounts/maya/notifications/comment-1';
const blockedUser = {...OMAR, created_at: serverTimestamp()};

beforeEach(() => writeDocuments({[NOTIFICATION_PATH]: {actor_id: 'omar', read_at: null}}));

describe.each([
    ['read the account', client => client.get('accounts/maya')],
    ['read the preferences', client => client.get(PREFS_PATH)],
    ['read a blocked user', client => client.get(BLOCKED_USER_PATH)],
    ['list the blocked users', client => client.list('accounts/maya/blocked_users')],
    ['list the inbox', client => client.list('accounts/maya/notifications')],
])('a request to %s', (_, read) => {
    test('is allowed for the owner', () => assertSucceeds(read(getClient('maya'))));

    test.each([null, 'omar'])('is denied for user %s', userId => assertFails(read(getClient(userId))));
});

describe.each([
    ['change a toggle', client => client.update(PREFS_PATH, {reactions: false})],
    ['block a user', client => client.set(BLOCKED_USER_PATH, blockedUser)],
    ['unblock a user', client => client.delete(BLOCKED_USER_PATH)],
    ['mark a notification read', client => client.update(NOTIFICATION_PATH, {read_at: serverTimestamp()})],
])('a request to %s', (_, write) => {
    test('is allowed for the owner', () => assertSucceeds(write(getClient('maya'))));

    test.each([null, 'omar'])('is denied for user %s', userId => assertFails(write(getClient(userId))));

    test('is denied for a deleted account', async () => {
        await markAccountDeleted('maya');

        await assertFails(write(getClient('maya')));
    });
});

test.each(['accounts', 'notification_prefs'])('a user cannot list %s', path =>
    assertFails(getClient('maya').list(path)),
);

describe('accounts', () => {
    test.each([{group_ids: ['runners']}, {counted_weeks: ['2027-01-02']}])('the owner cannot write %j', changes =>
        assertFails(getClient('maya').update('accounts/maya', changes)),
    );

    test('a deleted account cannot clear deleted_at', async () => {
        await markAccountDeleted('maya');

        await assertFails(getClient('maya').update('accounts/maya', {deleted_at: null}));
    });
});

describe('notification_prefs', () => {
    test.each([
        {push_token: 'token-1'},
        {push_token: null},
        {utc_offset_minutes: MIN_UTC_OFFSET_MINUTES},
        {utc_offset_minutes: MAX_UTC_OFFSET_MINUTES},
    ])('the owner writes %j', changes => assertSucceeds(getClient('maya').update(PREFS_PATH, changes)));

    test.each([
        ['a non-boolean toggle', {comments: 'yes'}],
        ['a missing toggle', {comments: deleteField()}],
        ['an oversized token', {push_token: 'a'.repeat(4097)}],
        ['an offset below the minimum', {utc_offset_minutes: MIN_UTC_OFFSET_MINUTES - 1}],
        ['an offset above the maximum', {utc_offset_minutes: MAX_UTC_OFFSET_MINUTES + 1}],
        ['an unknown field', {role: 'staff'}],
    ])('the owner cannot write %s', (_, changes) => assertFails(getClient('maya').update(PREFS_PATH, changes)));
});

describe('blocked_users', () => {
    test('a repeated block succeeds', async () => {
        await getClient('maya').set(BLOCKED_USER_PATH, blockedUser);

        await assertSucceeds(getClient('maya').set(BLOCKED_USER_PATH, blockedUser));
    });

    test('saveBlock keeps a block that is repeated while the blocked user is suspended', async () => {
        await getClient('maya').set(BLOCKED_USER_PATH, blockedUser);
        await deleteDocument('profiles/omar');

        await saveBlock(getClient('maya'), 'maya', 'omar', true);

        expect((await getClient('maya').get(BLOCKED_USER_PATH)).exists()).toBe(true);
    });

    test('a user cannot block themselves', () =>
        assertFails(getClient('maya').set('accounts/maya/blocked_users/maya', {...blockedUser, ...MAYA})));

    test.each([
        ['a user_id other than its id', OUTSIDER],
        ["a name other than the profile's", {display_name: 'Lena'}],
        ["the phone's time", {created_at: new Date(0)}],
        ['an unknown field', {reason: 'Rude'}],
    ])('a block with %s is denied', (_, overrides) =>
        assertFails(getClient('maya').set(BLOCKED_USER_PATH, {...blockedUser, ...overrides})),
    );

    test('a user cannot query who has blocked them', () =>
        assertFails(getClient('omar').listGroup('blocked_users', where('user_id', '==', 'omar'))));
});

describe('notifications', () => {
    test.each([
        ["the phone's time as read_at", {read_at: new Date(0)}],
        ['another field', {read_at: serverTimestamp(), actor_id: 'outsider'}],
    ])('the owner cannot write %s', (_, changes) => assertFails(getClient('maya').update(NOTIFICATION_PATH, changes)));

    test('the owner cannot create a notification', () =>
        assertFails(getClient('maya').set('accounts/maya/notifications/new', {read_at: serverTimestamp()})));

    test('the owner cannot delete a notification', () => assertFails(getClient('maya').delete(NOTIFICATION_PATH)));
});
