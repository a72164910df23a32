import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {limit, serverTimestamp, where} from 'firebase/firestore';
import {DAY_MS} from '../../src/entities/time';
import {MAYA, setUpRulesContext} from './rulesContext';

const {getClient, updateDocument, writeDocuments} = setUpRulesContext();

const COMMENTS_PATH = 'submissions/post-1/comments';
const NOTES_PATH = 'challenges/flatbread/step_notes';

const created_at = serverTimestamp();
const comment = {...MAYA, body: 'Lovely crust', audience_ids: ['public'], created_at};
const note = {...MAYA, cook_id: 'cook-1', step_id: 'knead', body: 'Use less flour', created_at};
const report = {submission_id: 'post-1', reporter_id: 'maya', reason: 'Spam', status: 'open', created_at};

function setLimitedUntil(usageKind, offsetMs) {
    return updateDocument('accounts/maya', {limited_until: {[usageKind]: new Date(Date.now() + offsetMs)}});
}

beforeEach(() => writeDocuments({'submissions/post-1': {user_id: 'omar', audience_ids: ['public']}}));

test.each([
    ['comment', client => client.set(`${COMMENTS_PATH}/comment-1`, comment)],
    ['step_note', client => client.set(`${NOTES_PATH}/note-1`, note)],
    ['report', client => client.set('reports/post-1_maya', report)],
    ['rename', client => client.update('profiles/maya', {display_name: 'Maya Lin'})],
])('a %s is denied until its limited_until', async (usageKind, sendWrite) => {
    await setLimitedUntil(usageKind, DAY_MS);
    await assertFails(sendWrite(getClient('maya')));

    await setLimitedUntil(usageKind, -DAY_MS);
    await assertSucceeds(sendWrite(getClient('maya')));
});

test.each([
    ['a change of units', client => client.update('profiles/maya', {units: 'imperial'})],
    ['a comment', client => client.set(`${COMMENTS_PATH}/comment-1`, comment)],
])('the rename limit does not affect %s', async (_, sendWrite) => {
    await setLimitedUntil('rename', DAY_MS);

    await assertSucceeds(sendWrite(getClient('maya')));
});

test.each([
    ['limited_until', client => client.update('accounts/maya', {limited_until: {}})],
    ['counter', client => client.delete('accounts/maya/usage_counters/2027-01-08_comment')],
])('a user cannot reset their %s', (_, sendWrite) => assertFails(sendWrite(getClient('maya'))));

test.each([
    ['profiles', 100, []],
    ['submissions', 100, [where('audience_ids', 'array-contains', 'public')]],
    ['groups', 100, [where('is_discoverable', '==', true)]],
    [COMMENTS_PATH, 1000, [where('audience_ids', 'array-contains', 'public')]],
    [NOTES_PATH, 1000, []],
])('a query of %s needs a limit of at most %d', async (path, maxCount, filters) => {
    const client = getClient('maya');

    await assertSucceeds(client.list(path, ...filters, limit(maxCount)));
    await assertFails(client.list(path, ...filters, limit(maxCount + 1)));
    await assertFails(client.listUnlimited(path, ...filters));
});

test("counting one step's notes needs no limit", () =>
    assertSucceeds(getClient('maya').countUnlimited(NOTES_PATH, where('step_id', '==', 'knead'))));
