import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {serverTimestamp, where} from 'firebase/firestore';
import {MAX_COMMENT_LENGTH} from '../../src/entities/comment';
import {MAX_GROUP_COUNT} from '../../src/entities/group';
import {REACTION_KINDS} from '../../src/entities/reaction';
import {MAX_REPORT_REASON_LENGTH} from '../../src/entities/report';
import {buildIds} from '../support/groupBuilders';
import {buildEmojiText, OMAR, OUTSIDER, setUpRulesContext} from './rulesContext';

const {deleteDocument, getClient, markAccountDeleted, updateDocument, writeDocuments} = setUpRulesContext();

const SUBMISSION_PATH = 'submissions/post-1';
const COMMENTS_PATH = `${SUBMISSION_PATH}/comments`;
const COMMENT_PATH = `${COMMENTS_PATH}/comment-1`;
const REACTION_PATH = `${SUBMISSION_PATH}/reactions/omar_fire`;
const REPORT_PATH = 'reports/post-1_omar';

const created_at = serverTimestamp();
const comment = {...OMAR, body: 'Lovely crust', audience_ids: ['family'], created_at};
const reaction = {user_id: 'omar', submission_id: 'post-1', kind: 'fire', created_at};
const report = {submission_id: 'post-1', reporter_id: 'omar', reason: 'Spam', status: 'open', created_at};

const leaveGroup = userId => updateDocument(`accounts/${userId}`, {group_ids: []});

beforeEach(() => writeDocuments({[SUBMISSION_PATH]: {user_id: 'maya', audience_ids: ['family']}}));

describe.each([
    ['comment', COMMENT_PATH, comment],
    ['reaction', REACTION_PATH, reaction],
    ['report', REPORT_PATH, report],
])('writing a %s', (_, path, fields) => {
    test('is allowed for a reader of the submission', () => assertSucceeds(getClient('omar').set(path, fields)));

    test.each([null, 'maya'])('is denied for user %s', userId => assertFails(getClient(userId).set(path, fields)));

    test.each([
        ['after leaving the group', () => leaveGroup('omar')],
        ['after the post became private', () => updateDocument(SUBMISSION_PATH, {audience_ids: []})],
        ['for a deleted account', () => markAccountDeleted('omar')],
        ['over an existing one', () => getClient('omar').set(path, fields)],
    ])('is denied %s', async (__, setUp) => {
        await setUp();

        await assertFails(getClient('omar').set(path, fields));
    });

    test('is denied for a missing submission', async () => {
        await deleteDocument(SUBMISSION_PATH);

        await assertFails(getClient('omar').set(path, fields));
    });

    test.each([
        ["the phone's time", {created_at: new Date(0)}],
        ['a missing field', {created_at: undefined}],
        ['an unknown field', {role: 'staff'}],
    ])('is denied with %s', (__, overrides) => assertFails(getClient('omar').set(path, {...fields, ...overrides})));
});

describe.each([
    ['comment', COMMENT_PATH, comment],
    ['reaction', REACTION_PATH, reaction],
])('a %s', (_, path, fields) => {
    test("is not created by a user whom the submission's author has blocked", async () => {
        await writeDocuments({'accounts/maya/blocked_users/omar': OMAR});

        await assertFails(getClient('omar').set(path, fields));
    });

    test('is deleted by its owner after they leave the group', async () => {
        await getClient('omar').set(path, fields);
        await leaveGroup('omar');

        await assertSucceeds(getClient('omar').delete(path));
    });

    test('is deleted without an error when it is missing', () => assertSucceeds(getClient('omar').delete(path)));

    test.each([null, 'maya'])('is not deleted by user %s', async userId => {
        await getClient('omar').set(path, fields);

        await assertFails(getClient(userId).delete(path));
    });

    test('is not deleted by a deleted account', async () => {
        await getClient('omar').set(path, fields);
        await markAccountDeleted('omar');

        await assertFails(getClient('omar').delete(path));
    });
});

describe('comments', () => {
    const listComments = (userId, ...audienceIds) =>
        getClient(userId).list(COMMENTS_PATH, where('audience_ids', 'array-contains-any', audienceIds));

    test('a body with an emoji at the limit is allowed', () =>
        assertSucceeds(getClient('omar').set(COMMENT_PATH, {...comment, body: buildEmojiText(MAX_COMMENT_LENGTH)})));

    test.each([
        ['a body with an emoji over the limit', {body: buildEmojiText(MAX_COMMENT_LENGTH + 1)}],
        ['a blank body', {body: '\n'}],
        ["another's name", {display_name: 'Maya'}],
        ["an audience other than the post's", {audience_ids: ['public']}],
        ['an empty audience', {audience_ids: []}],
    ])('%s is denied', (_, overrides) => assertFails(getClient('omar').set(COMMENT_PATH, {...comment, ...overrides})));

    test('an outsider cannot comment', () =>
        assertFails(getClient('outsider').set(COMMENT_PATH, {...comment, ...OUTSIDER})));

    describe('on a submission in two groups, by a member of one', () => {
        beforeEach(() => updateDocument(SUBMISSION_PATH, {audience_ids: ['family', 'runners']}));

        test.each([[['family', 'runners']], [['runners']]])('are denied the audience %j', audience_ids =>
            assertFails(getClient('omar').set(COMMENT_PATH, {...comment, audience_ids})),
        );

        test('are absent from the query of the other group', async () => {
            await getClient('omar').set(COMMENT_PATH, comment);

            expect((await listComments('outsider', 'public', 'runners')).size).toBe(0);
        });

        test('are not read by id in the other group', async () => {
            await getClient('omar').set(COMMENT_PATH, comment);

            await assertFails(getClient('outsider').get(COMMENT_PATH));
        });
    });

    // The emulator allows 20 look-ups, so a rule that made one for each group would fail here as in production.
    test('are written and listed by a user in 25 groups', async () => {
        const groupIds = buildIds('group', MAX_GROUP_COUNT);
        await updateDocument('accounts/omar', {group_ids: groupIds});
        await updateDocument(SUBMISSION_PATH, {audience_ids: groupIds});

        await getClient('omar').set(COMMENT_PATH, {...comment, audience_ids: groupIds});

        expect((await listComments('omar', 'public', ...groupIds)).size).toBe(1);
    });

    describe('written in a group', () => {
        beforeEach(() => getClient('omar').set(COMMENT_PATH, comment));

        test('are listed by a member', async () => {
            expect((await listComments('omar', 'public', 'family')).size).toBe(1);
        });

        test("are listed by the submission's author after they leave the group", async () => {
            await leaveGroup('maya');

            expect((await getClient('maya').list(COMMENTS_PATH)).size).toBe(1);
        });

        test.each([
            [null, 'family'],
            ['outsider', 'family'],
            ['outsider', 'public'],
        ])('are not listed by user %s for audience %s', (userId, id) => assertFails(listComments(userId, id)));

        test('are not listed by a former member', async () => {
            await leaveGroup('omar');

            await assertFails(listComments('omar', 'family'));
        });

        test('are not listed by a member once the submission is private', async () => {
            await updateDocument(SUBMISSION_PATH, {audience_ids: []});

            await assertFails(listComments('omar', 'family'));
        });

        describe('once the submission is public', () => {
            beforeEach(() => updateDocument(SUBMISSION_PATH, {audience_ids: ['public']}));

            test('are still listed by a member', async () => {
                expect((await listComments('omar', 'public', 'family')).size).toBe(1);
            });

            test("are absent from an outsider's query", async () => {
                expect((await listComments('outsider', 'public', 'runners')).size).toBe(0);
            });

            test.each([
                ['by id', client => client.get(COMMENT_PATH)],
                ['without a filter', client => client.list(COMMENTS_PATH)],
                ['across posts', client => client.listGroup('comments', where('user_id', '==', 'omar'))],
            ])('are not read by an outsider %s', (_, read) => assertFails(read(getClient('outsider'))));
        });
    });
});

describe('reactions', () => {
    const ownerFilters = [where('user_id', '==', 'omar'), where('submission_id', 'in', ['post-1', 'post-2'])];

    test.each(REACTION_KINDS)('the kind %s is allowed', kind =>
        assertSucceeds(getClient('omar').set(`${SUBMISSION_PATH}/reactions/omar_${kind}`, {...reaction, kind})),
    );

    test.each([
        ['omar_boo', {kind: 'boo'}],
        ['omar_like', {kind: 'fire'}],
        ['maya_fire', {user_id: 'omar'}],
        ['omar_fire', {submission_id: 'post-2'}],
    ])('the id %s with %j is denied', (id, overrides) =>
        assertFails(getClient('omar').set(`${SUBMISSION_PATH}/reactions/${id}`, {...reaction, ...overrides})),
    );

    test('the owner lists their reactions across submissions', async () => {
        await getClient('omar').set(REACTION_PATH, reaction);

        expect((await getClient('omar').listGroup('reactions', ...ownerFilters)).size).toBe(1);
    });

    test.each([null, 'maya', 'outsider'])("user %s cannot list another's reactions", userId =>
        assertFails(getClient(userId).listGroup('reactions', ...ownerFilters)),
    );

    test.each(['maya', 'omar', 'outsider'])("user %s cannot list a submission's reactions", userId =>
        assertFails(getClient(userId).list(`${SUBMISSION_PATH}/reactions`)),
    );

    test("a delete does not reveal that another's reaction is missing", () =>
        assertFails(getClient('outsider').delete(REACTION_PATH)));
});

describe('reports', () => {
    const reporterFilter = where('reporter_id', '==', 'omar');

    test('a reason with an emoji at the limit is allowed', () =>
        assertSucceeds(
            getClient('omar').set(REPORT_PATH, {...report, reason: buildEmojiText(MAX_REPORT_REASON_LENGTH)}),
        ));

    test.each([
        ['a reason with an emoji over the limit', {reason: buildEmojiText(MAX_REPORT_REASON_LENGTH + 1)}],
        ['an empty reason', {reason: ''}],
        ['a status that staff set', {status: 'dismissed'}],
    ])('%s is denied', (_, overrides) => assertFails(getClient('omar').set(REPORT_PATH, {...report, ...overrides})));

    test("another's id is denied", () => assertFails(getClient('omar').set('reports/post-1_maya', report)));

    test('the reporter lists their reports', () => assertSucceeds(getClient('omar').list('reports', reporterFilter)));

    test.each([null, 'maya'])("user %s cannot list another's reports", userId =>
        assertFails(getClient(userId).list('reports', reporterFilter)),
    );

    test("the submission's author cannot list its reports", () =>
        assertFails(getClient('maya').list('reports', where('submission_id', '==', 'post-1'))));

    test('the reporter cannot delete a report', async () => {
        await getClient('omar').set(REPORT_PATH, report);

        await assertFails(getClient('omar').delete(REPORT_PATH));
    });
});

describe.each([
    ['reaction', REACTION_PATH, reaction],
    ['report', REPORT_PATH, report],
])('a get of a %s', (_, path, fields) => {
    test('tells its owner that it is missing', async () => {
        expect((await getClient('omar').get(path)).exists()).toBe(false);
    });

    test('tells its owner that it exists', async () => {
        await getClient('omar').set(path, fields);

        expect((await getClient('omar').get(path)).exists()).toBe(true);
    });

    test.each([null, 'maya'])('is denied for user %s when it is missing', userId =>
        assertFails(getClient(userId).get(path)),
    );

    test.each([null, 'maya', 'outsider'])('is denied for user %s when it exists', async userId => {
        await getClient('omar').set(path, fields);

        await assertFails(getClient(userId).get(path));
    });
});
