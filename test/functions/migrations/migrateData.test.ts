import {getAuth} from 'firebase-admin/auth';
import {commentAudienceStep} from '../../../scripts/migrations/audienceSteps';
import {listMigrationSteps} from '../../../scripts/migrations/migrateData';
import {runMigration} from '../../../scripts/migrations/runMigration';
import {buildIds} from '../../support/groupBuilders';
import {setUpServerContext} from '../../support/serverContext';
import {VERSION_1_DOCUMENTS} from './version1Documents';

const COMMENT_PATH = 'submissions/soup/comments/comment-1';
const SUMMARY_PATH = 'groups/bakers/private/summary';

const {app, firestore, readDocument, writeDocuments} = setUpServerContext();
const auth = getAuth(app);
const MIGRATION_STEPS = listMigrationSteps(auth);

const runSteps = (steps = MIGRATION_STEPS) => runMigration(firestore, steps, {isDryRun: false});

beforeEach(() => writeDocuments(VERSION_1_DOCUMENTS));

test("runMigration limits a comment to its writer's groups", async () => {
    await runSteps();

    expect(await readDocument(COMMENT_PATH)).toMatchObject({body: 'Lovely', audience_ids: ['bakers']});
});

test("runMigration copies a member's streak", async () => {
    await runSteps();

    expect(await readDocument('groups/bakers/members/maya')).toMatchObject({
        role: 'owner',
        current_streak: 1,
        last_streak_week: '2027-01-02',
    });
});

test('runMigration completes a summary that the new functions have started', async () => {
    await writeDocuments({[SUMMARY_PATH]: {cook_at_ms: 1000, cook_time_revision: 1}});

    await runSteps();

    expect(await readDocument(SUMMARY_PATH)).toMatchObject({
        cook_at_ms: 1000,
        last_streak_weeks_by_user_id: {maya: '2027-01-02', tom: null},
        latest_submissions: [{id: 'soup', user_id: 'maya'}],
    });
});

test.each([
    [['bakers', 'family'], ['tom']],
    [[], []],
])(
    'runMigration keeps the entries about a submission with the audience %j for %j',
    async (audience_ids, expectedIds) => {
        await firestore.doc('submissions/soup').update({audience_ids});

        await runSteps();

        const {docs} = await firestore.collectionGroup('notifications').get();
        expect(docs.map(entry => entry.ref.parent.parent.id)).toEqual(expectedIds);
    },
);

test('runMigration makes every profile appear in a query by sort_name', async () => {
    await runSteps();

    const {docs} = await firestore.collection('profiles').orderBy('sort_name').get();
    expect(docs.map(profile => profile.get('sort_name'))).toEqual(['ana', 'maya', 'tom']);
});

describe('with an edited avatar in a profile and its copies', () => {
    const EDITED_URL = 'http://127.0.0.1/edited.jpg';
    const GOOGLE_URL = 'http://127.0.0.1/google.jpg';
    const PATHS = ['profiles/maya', 'submissions/soup', 'groups/bakers/members/maya'];

    function readAvatarUrls() {
        return Promise.all(PATHS.map(async path => (await readDocument(path)).avatar_url));
    }

    beforeEach(async () => {
        await auth.deleteUsers(['maya']);
        await Promise.all(PATHS.map(path => firestore.doc(path).update({avatar_url: EDITED_URL})));
    });

    test("runMigration stores the provider's picture in each", async () => {
        const providerData = [{providerId: 'google.com', uid: 'google-maya', photoURL: GOOGLE_URL}];
        await auth.importUsers([{uid: 'maya', photoURL: EDITED_URL, providerData}]);

        await runSteps();

        expect(await readAvatarUrls()).toEqual([GOOGLE_URL, GOOGLE_URL, GOOGLE_URL]);
    });

    test('runMigration removes it when the Auth user is deleted', async () => {
        await runSteps();

        expect(await readAvatarUrls()).toEqual([null, null, null]);
    });

    test('runMigration keeps it when isDryRun is true', async () => {
        await runMigration(firestore, MIGRATION_STEPS, {isDryRun: true});

        expect(await readAvatarUrls()).toEqual([EDITED_URL, EDITED_URL, EDITED_URL]);
    });
});

test('runMigration changes nothing when repeated', async () => {
    await runSteps();

    expect(await runSteps()).toMatchObject(MIGRATION_STEPS.map(() => ({changeCount: 0, failures: []})));
});

test('runMigration counts a change without making it when isDryRun is true', async () => {
    const results = await runMigration(firestore, [commentAudienceStep], {isDryRun: true});

    expect(results).toMatchObject([{changeCount: 1}]);
    expect(await readDocument(COMMENT_PATH)).toMatchObject({audience_ids: ['bakers', 'family']});
});

test('runMigration continues past the first page', async () => {
    const entries = buildIds('submissions/soup/comments/comment', 51).map(path => [
        path,
        VERSION_1_DOCUMENTS[COMMENT_PATH],
    ]);
    await writeDocuments(Object.fromEntries(entries));

    expect(await runSteps([commentAudienceStep])).toMatchObject([{documentCount: 51, changeCount: 51}]);
});

test('runMigration reports a damaged document and migrates the others', async () => {
    await writeDocuments({'submissions/soup/comments/broken': {user_id: 'tom'}});

    expect(await runSteps([commentAudienceStep])).toMatchObject([
        {changeCount: 1, failures: [expect.stringContaining('submissions/soup/comments/broken')]},
    ]);
});
