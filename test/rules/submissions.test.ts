import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {and, documentId, or, orderBy, where} from 'firebase/firestore';
import {MAX_GROUP_COUNT} from '../../src/entities/group';
import {TAG_FIELD_NAMES} from '../../src/entities/submission';
import {setUpRulesContext} from './rulesContext';

const {getClient, updateDocument, writeDocuments} = setUpRulesContext();

const authorFilter = where('user_id', '==', 'maya');
const tagFilter = or(...TAG_FIELD_NAMES.map(fieldName => where(fieldName, '==', 'bread')));

function buildAudienceFilter(...audienceIds) {
    return where('audience_ids', 'array-contains-any', audienceIds);
}

async function listIds(userId, filter) {
    const {docs} = await getClient(userId).list('submissions', filter, orderBy('created_at', 'desc'));
    return docs.map(({id}) => id);
}

beforeEach(() =>
    writeDocuments({
        'submissions/public': {user_id: 'maya', audience_ids: ['public'], created_at: new Date(3)},
        'submissions/group': {user_id: 'maya', audience_ids: ['family'], tag_4: 'bread', created_at: new Date(2)},
        'submissions/private': {user_id: 'maya', audience_ids: [], tag_0: 'bread', created_at: new Date(1)},
    }),
);

test.each([
    ['outsider', 'public'],
    ['omar', 'group'],
    ['maya', 'private'],
])('user %s reads a %s submission', (userId, id) => assertSucceeds(getClient(userId).get(`submissions/${id}`)));

test.each([
    [null, 'public'],
    ['outsider', 'group'],
    ['omar', 'private'],
])('user %s cannot read a %s submission', (userId, id) => assertFails(getClient(userId).get(`submissions/${id}`)));

test.each([
    ['the Feed', 'omar', buildAudienceFilter('public', 'family'), ['public', 'group']],
    ['the Feed', 'outsider', buildAudienceFilter('public', 'runners'), ['public']],
    ['the Feed by tag', 'omar', and(buildAudienceFilter('public', 'family'), tagFilter), ['group']],
    ["a group's posts", 'omar', where('audience_ids', 'array-contains', 'family'), ['group']],
    ["another's posts", 'outsider', and(authorFilter, buildAudienceFilter('public', 'runners')), ['public']],
    ['their own posts', 'maya', authorFilter, ['public', 'group', 'private']],
])('a query for %s gives %s only the submissions for them', async (_, userId, filter, expectedIds) => {
    expect(await listIds(userId, filter)).toEqual(expectedIds);
});

describe('a member of the maximum count of groups', () => {
    const groupIds = [...Array.from({length: MAX_GROUP_COUNT - 1}, (_, index) => `group-${index}`), 'family'];

    beforeEach(() => updateDocument('accounts/omar', {group_ids: groupIds}));

    test('queries the Feed', async () => {
        expect(await listIds('omar', buildAudienceFilter('public', ...groupIds))).toEqual(['public', 'group']);
    });

    test('queries five audiences by tag', async () => {
        expect(await listIds('omar', and(buildAudienceFilter(...groupIds.slice(-5)), tagFilter))).toEqual(['group']);
    });
});

describe.each([
    ['an outsider', 'outsider'],
    ['a former member', 'omar'],
])('%s', (_, userId) => {
    beforeEach(() => updateDocument('accounts/omar', {group_ids: []}));

    test('cannot read a group submission', () => assertFails(getClient(userId).get('submissions/group')));

    test("cannot count a group's submissions", () =>
        assertFails(getClient(userId).count('submissions', buildAudienceFilter('family'))));

    test.each([
        ['time', orderBy('created_at')],
        ['id', where(documentId(), '==', 'group')],
        ['author', authorFilter],
        ['tag', tagFilter],
        ['group_ids', where('group_ids', 'array-contains', 'family')],
        ['the audience', buildAudienceFilter('family')],
        ['the audience together with public', buildAudienceFilter('public', 'family')],
        ['public or author', or(buildAudienceFilter('public'), authorFilter)],
    ])('cannot query a group submission by %s', (__, constraint) =>
        assertFails(getClient(userId).list('submissions', constraint)),
    );
});

test.each([
    ['create a post', client => client.set('submissions/new', {user_id: 'maya', audience_ids: ['public']})],
    ['change the audience', client => client.update('submissions/group', {audience_ids: ['runners']})],
    ['change a count', client => client.update('submissions/group', {comment_count: 99})],
    ['delete a post', client => client.delete('submissions/group')],
])('the author cannot %s directly', (_, write) => assertFails(write(getClient('maya'))));
