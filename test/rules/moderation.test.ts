import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField, serverTimestamp} from 'firebase/firestore';
import {describeTarget, getReportId} from '../../src/entities/report';
import {DAY_MS} from '../../src/entities/time';
import {buildCook, getDocumentFields} from '../support/builders';
import {MAYA, OMAR, setUpRulesContext} from './rulesContext';

const {deleteDocument, getClient, updateDocument, writeDocuments} = setUpRulesContext();

const SUBMISSION_PATH = 'submissions/cook-1';
const COMMENT_TARGET = {submission_id: 'cook-1', comment_id: 'comment-1'};
const created_at = serverTimestamp();

function sendReport(reporter_id, target, overrides) {
    const fields = {...target, reporter_id, author_id: 'maya', reason: 'Spam', status: 'open', created_at};
    return getClient(reporter_id).set(`reports/${getReportId(target, reporter_id)}`, {...fields, ...overrides});
}

beforeEach(() =>
    writeDocuments({
        [SUBMISSION_PATH]: {user_id: 'maya', audience_ids: ['family', 'runners']},
        [`${SUBMISSION_PATH}/comments/comment-1`]: {user_id: 'maya', audience_ids: ['family']},
        'challenges/flatbread/step_notes/note-1': {user_id: 'maya'},
    }),
);

describe.each([
    ['submission', {submission_id: 'cook-1'}],
    ['comment', COMMENT_TARGET],
    ['note', {challenge_id: 'flatbread', note_id: 'note-1'}],
    ['user', {user_id: 'maya'}],
])('a report of a %s', (_, target) => {
    test('is allowed, and only its reporter reads it', async () => {
        const path = `reports/${getReportId(target, 'omar')}`;

        await assertSucceeds(sendReport('omar', target));

        await assertSucceeds(getClient('omar').get(path));
        await assertFails(getClient('maya').get(path));
    });

    test.each([{author_id: 'outsider'}, {extra: 1}, {status: 'upheld'}])('is denied with %j', overrides =>
        assertFails(sendReport('omar', target, overrides)),
    );

    test('is denied under the id of another target', () =>
        assertFails(sendReport('omar', {user_id: 'outsider'}, {user_id: undefined, ...target})));

    test('is denied when the target is missing', async () => {
        await deleteDocument(describeTarget(target).path);

        await assertFails(sendReport('omar', target));
    });

    test('is denied at the daily limit', async () => {
        await updateDocument('accounts/omar', {'limited_until.report': new Date(Date.now() + DAY_MS)});

        await assertFails(sendReport('omar', target));
    });
});

test('a reader of a submission cannot report a comment that is private to another group', () =>
    assertFails(sendReport('outsider', COMMENT_TARGET)));

test('a comment cannot be reported once its submission is unreadable', async () => {
    await updateDocument(SUBMISSION_PATH, {audience_ids: []});

    await assertFails(sendReport('omar', COMMENT_TARGET));
});

describe('a suspended user', () => {
    const comment = {...OMAR, body: 'Hello', audience_ids: ['family'], created_at};
    const reaction = {user_id: 'omar', submission_id: 'cook-1', kind: 'fire', created_at};
    const note = {...OMAR, cook_id: 'cook-2', step_id: 'knead', body: 'Hello', created_at};
    const presence = {...OMAR, step: 0, joined_at: created_at, lastBeat: created_at};

    beforeEach(() => updateDocument('accounts/omar', {suspended_at: new Date()}));

    test.each([
        ['comment', client => client.set(`${SUBMISSION_PATH}/comments/comment-2`, comment)],
        ['reaction', client => client.set(`${SUBMISSION_PATH}/reactions/omar_fire`, reaction)],
        ['note', client => client.set('challenges/flatbread/step_notes/note-2', note)],
        ['presence entry', client => client.set('challenges/flatbread/presence/omar', presence)],
        ['cook', client => client.set('cooks/cook-2', getDocumentFields(buildCook({user_id: 'omar'})))],
        ['name', client => client.update('profiles/omar', {display_name: 'Someone'})],
        ['preference', client => client.update('notification_prefs/omar', {comments: false})],
        ['block', client => client.set('accounts/omar/blocked_users/maya', {...MAYA, created_at})],
        ['report', () => sendReport('omar', COMMENT_TARGET)],
    ])('writes no %s until the suspension ends', async (_, writeDocument) => {
        await assertFails(writeDocument(getClient('omar')));

        await writeDocuments({'accounts/omar': {group_ids: ['family'], deleted_at: null}});

        await assertSucceeds(writeDocument(getClient('omar')));
    });

    test('reads their account', () => assertSucceeds(getClient('omar').get('accounts/omar')));

    test('cannot end the suspension', async () => {
        await assertFails(getClient('omar').update('accounts/omar', {suspended_at: deleteField()}));
        await assertFails(getClient('omar').delete('accounts/omar'));
    });
});

test('a user cannot suspend another', () =>
    assertFails(getClient('maya').update('accounts/omar', {suspended_at: created_at})));

test.each(['suspended_identities/hash', 'accounts/omar/quarantine/entry-1'])('no client accesses %s', async path => {
    await writeDocuments({[path]: {}});

    await assertFails(getClient('omar').get(path));
    await assertFails(getClient('omar').set(path, {}));
    await assertFails(getClient('omar').delete(path));
});
