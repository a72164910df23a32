import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {serverTimestamp, where} from 'firebase/firestore';
import {MAX_STEP_NOTE_LENGTH} from '../../src/entities/stepNote';
import {buildChallenge, getDocumentFields} from '../support/builders';
import {buildEmojiText, MAYA, OMAR, setUpRulesContext} from './rulesContext';

const {getClient, markAccountDeleted, updateDocument, writeDocuments} = setUpRulesContext();

const CHALLENGE_PATH = 'challenges/flatbread';
const PRESENCE_PATH = `${CHALLENGE_PATH}/presence/maya`;
const NOTE_PATH = `${CHALLENGE_PATH}/step_notes/note-1`;
const presence = {...MAYA, step: 0, joined_at: serverTimestamp(), lastBeat: serverTimestamp()};
const note = {...MAYA, cook_id: 'cook-1', step_id: 'knead', body: 'Wet hands help', created_at: serverTimestamp()};

test.each([
    ['read', client => client.get(CHALLENGE_PATH)],
    ['list', client => client.list('challenges')],
    ['update', client => client.update(CHALLENGE_PATH, {title: 'Toast'})],
])('a user cannot %s challenges directly', async (_, sendRequest) => {
    await writeDocuments({[CHALLENGE_PATH]: getDocumentFields(buildChallenge())});

    await assertFails(sendRequest(getClient('maya')));
});

describe.each([
    ['presence', PRESENCE_PATH, presence],
    ['step_notes', NOTE_PATH, note],
])('a document in %s', (collectionId, path, fields) => {
    test('is listed by a signed-in user', () =>
        assertSucceeds(getClient('outsider').list(`${CHALLENGE_PATH}/${collectionId}`)));

    test('is not listed by a signed-out client', () =>
        assertFails(getClient(null).list(`${CHALLENGE_PATH}/${collectionId}`)));

    test('is not listed across challenges', () =>
        assertFails(getClient('omar').listGroup(collectionId, where('user_id', '==', 'maya'))));

    test('is created by its owner', () => assertSucceeds(getClient('maya').set(path, fields)));

    test.each([null, 'omar'])('is not created by user %s', userId => assertFails(getClient(userId).set(path, fields)));

    test('is not created by a deleted account', async () => {
        await markAccountDeleted('maya');

        await assertFails(getClient('maya').set(path, fields));
    });

    test.each([
        ["another's identity", OMAR],
        ["another's name", {display_name: 'Omar'}],
        ['another avatar', {avatar_url: 'http://127.0.0.1/other.jpg'}],
        ['a missing field', {avatar_url: undefined}],
        ['an unknown field', {role: 'staff'}],
    ])('is not created with %s', (_, overrides) => assertFails(getClient('maya').set(path, {...fields, ...overrides})));

    test('is deleted by its owner', async () => {
        await getClient('maya').set(path, fields);

        await assertSucceeds(getClient('maya').delete(path));
    });

    test('is deleted without an error when it is missing', () => assertSucceeds(getClient('maya').delete(path)));

    test.each([null, 'omar'])('is not deleted by user %s', async userId => {
        await getClient('maya').set(path, fields);

        await assertFails(getClient(userId).delete(path));
    });
});

describe('a stored presence', () => {
    const heartbeat = {step: 1, lastBeat: serverTimestamp()};

    beforeEach(() => getClient('maya').set(PRESENCE_PATH, presence));

    test('is replaced when its owner joins again', () =>
        assertSucceeds(getClient('maya').set(PRESENCE_PATH, presence)));

    test.each(['Maya', 'Maya Lin'])('accepts a heartbeat named %s after a rename to Maya Lin', async displayName => {
        await updateDocument('profiles/maya', {display_name: 'Maya Lin'});

        await assertSucceeds(getClient('maya').update(PRESENCE_PATH, {...heartbeat, display_name: displayName}));
    });

    test.each([null, 'omar'])('refuses a heartbeat from user %s', userId =>
        assertFails(getClient(userId).update(PRESENCE_PATH, heartbeat)),
    );

    test.each([
        ["another's name", {display_name: 'Omar'}],
        ["the phone's time as lastBeat", {lastBeat: new Date('2099-01-01')}],
        ["the phone's time as joined_at", {joined_at: new Date('2099-01-01')}],
        ['a negative step', {step: -1}],
    ])('refuses a heartbeat with %s', (_, overrides) =>
        assertFails(getClient('maya').update(PRESENCE_PATH, {...heartbeat, ...overrides})),
    );
});

describe('a step note', () => {
    test('is created with an emoji at the limit', () =>
        assertSucceeds(getClient('maya').set(NOTE_PATH, {...note, body: buildEmojiText(MAX_STEP_NOTE_LENGTH)})));

    test.each([
        ['an emoji over the limit', {body: buildEmojiText(MAX_STEP_NOTE_LENGTH + 1)}],
        ['a blank body', {body: ' '}],
        ['an invalid step_id', {step_id: 3}],
        ["the phone's time", {created_at: new Date(0)}],
    ])('is not created with %s', (_, overrides) =>
        assertFails(getClient('maya').set(NOTE_PATH, {...note, ...overrides})),
    );

    test('is not created with an id that readers cannot parse', () =>
        assertFails(getClient('maya').set(`${CHALLENGE_PATH}/step_notes/note 1`, note)));

    test('is not edited by its author', async () => {
        await getClient('maya').set(NOTE_PATH, note);

        await assertFails(getClient('maya').update(NOTE_PATH, {body: 'Edited'}));
    });

    test('is reported as missing before it is written', async () => {
        expect((await getClient('maya').get(NOTE_PATH)).exists()).toBe(false);
    });
});
