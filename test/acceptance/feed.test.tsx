import {waitFor} from '@testing-library/react-native';
import {callFunction} from '../../src/services/callable';
import {fetchFeedPage} from '../../src/services/submissionQueries';
import {assertCollection, assertQueueEmpty} from '../support/assertions';
import {createUser} from '../support/backend';
import {buildIds} from '../support/groupBuilders';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getList, pressBarButton, pressButton, pullToRefresh, scrollToEnd} from '../support/screen';
import {
    chooseSubmissionAction,
    launchFeed,
    launchSubmission,
    listReflections,
    REFLECTION,
    writeSubmission,
} from '../support/submissions';

let author;
let reader;

beforeEach(async () => {
    await resetSharedContent();
    author = await createUser();
    reader = await createUser({profile: {display_name: 'Tom'}});
});

test('selecting #bread lists only the submissions that have that tag', async () => {
    await writeSubmission(author, {reflection: 'Loaf', tags: ['first-try', 'bread']});
    await writeSubmission(author, {reflection: 'Broth', tags: ['soup']});
    await launchFeed(reader);
    await findText('Broth');

    await pressButton('#bread', 'checkbox');

    await findText('Loaf');
    expect(listReflections()).toEqual(['Loaf']);
});

test("a tag filter merges a full page of public submissions with those of the reader's 25th group", async () => {
    await Promise.all(buildIds('post', 24).map(reflection => writeSubmission(author, {reflection, tags: ['bread']})));
    await writeSubmission(author, {reflection: 'Loaf', tags: ['bread'], group_ids: ['group-25']});
    const member = await createUser({account: {group_ids: buildIds('group', 25)}});
    const feedQuery = {tag: 'bread', reader: {id: member.id, group_ids: buildIds('group', 25)}};

    const {items} = await fetchFeedPage(member.firebase, feedQuery, null);

    expect([items[0].reflection, items.length]).toEqual(['Loaf', 24]);
});

describe('a submission that arrives while the Feed is open', () => {
    beforeEach(async () => {
        await writeSubmission(author, {reflection: 'First'});
        await launchFeed(reader);
        await findText('First');
        await writeSubmission(author, {reflection: 'Second'});
        await findText('1 new post');
    });

    test('moves nothing', () => {
        expect(listReflections()).toEqual(['First']);
    });

    test('is listed first once a pull to refresh has ended', async () => {
        await pullToRefresh();
        await waitFor(() => expect(getList().props.refreshControl.props.refreshing).toBe(false));

        expect(listReflections()).toEqual(['Second', 'First']);
    });

    test('is listed first after a tap on "1 new post"', async () => {
        await pressButton('1 new post');

        expect(listReflections()).toEqual(['Second', 'First']);
    });
});

test('paging lists each of 30 submissions with the same created_at once', async () => {
    const reflections = buildIds('post', 30);
    const created_at = Date.now();
    await Promise.all(reflections.map(reflection => writeSubmission(author, {reflection, created_at})));
    await launchFeed(reader);
    await waitFor(() => expect(listReflections()).toHaveLength(24));

    scrollToEnd();

    await waitFor(() => expect(listReflections().sort()).toEqual(reflections.sort()));
});

test('the Feed shows its stored copy after an offline launch', async () => {
    await writeSubmission(author);
    const app = await launchFeed(reader);
    await findText(REFLECTION);
    app.networkMonitor.setMode('offline');

    await app.relaunch();
    await pressBarButton('Feed tab');

    await findText('Offline');
    expect(listReflections()).toEqual([REFLECTION]);
});

test("a reported submission is hidden on the reporter's other phone", async () => {
    await writeSubmission(author);
    const app = await launchSubmission(reader);
    await chooseSubmissionAction('Report post');
    await pressButton('Spam or an ad', 'radio');
    await pressButton('Send report');
    await assertQueueEmpty(app, reader);
    await app.kill();

    await launchFeed(reader);

    expect(await findText('No dishes yet')).toBeOnTheScreen();
});

test("blocking a submission's author removes their submissions from the Feed", async () => {
    await writeSubmission(author);
    await launchSubmission(reader);

    await chooseSubmissionAction('Block Maya');

    expect(await findText('No dishes yet')).toBeOnTheScreen();
    await assertCollection(`accounts/${reader.id}/blocked_users`, [{id: author.id}]);
});

test('the author deletes a submission', async () => {
    await writeSubmission(author);
    await launchSubmission(author);

    await chooseSubmissionAction('Delete post');

    await assertCollection('submissions', []);
});

test('an open submission says so when it is deleted', async () => {
    const submission = await writeSubmission(author);
    await launchSubmission(reader);

    await callFunction(author.firebase, 'deleteSubmission', {submission_id: submission.id});

    expect(await findText("This post isn't available")).toBeOnTheScreen();
});
