import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {deleteField} from 'firebase/firestore';
import {callFunction} from '../../src/services/callable';
import * as firestoreRequests from '../../src/services/firestoreRequests';
import {fetchFeedPage} from '../../src/services/submissionQueries';
import {launchApp} from '../support/app';
import {assertStoredState} from '../support/assertions';
import {createUser, deleteCollection, writeDocuments, writeEntities} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {buildIds} from '../support/groupBuilders';
import {createGroup} from '../support/groups';
import {buildInboxEntry} from '../support/notificationBuilders';
import {resetSharedContent} from '../support/resetSharedContent';
import {
    findText,
    flushUpdates,
    getList,
    pressBarButton,
    pressButton,
    scrollToEnd,
    scrollToItem,
} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';
import {
    launchFeed,
    launchSubmission,
    listReflections,
    REFLECTION,
    writeBlock,
    writeSubmission,
} from '../support/submissions';
import {waitForTriggers} from '../support/triggers';

let app;
let author;
let reader;

beforeEach(async () => {
    await resetSharedContent();
    author = await createUser();
    reader = await createUser({profile: {display_name: 'Tom'}});
});

function spyOnExport(module, name) {
    const spy = jest.spyOn(module, name);
    registerCleanup(() => spy.mockRestore());
    return spy;
}

async function writeSubmissions(user, count) {
    await Promise.all(buildIds('submission', count).map(reflection => writeSubmission(user, {reflection})));
    await waitForTriggers();
}

function waitForItemCount(expected) {
    return waitFor(() => expect(getList().props.data?.length).toBe(expected));
}

function makePrivate({id}) {
    return callFunction(author.firebase, 'updateSubmission', {submission_id: id, visibility: 'private'});
}

function deleteSubmission({id}) {
    return callFunction(author.firebase, 'deleteSubmission', {submission_id: id});
}

async function switchTab() {
    await pressBarButton('Groups tab');
    await pressBarButton('Feed tab');
}

async function returnToForeground() {
    act(() => app.appLifecycle.setForeground(false));
    await flushUpdates();
    act(() => app.appLifecycle.setForeground(true));
}

async function reconnectNetwork() {
    app.networkMonitor.setMode('offline');
    await findText('Offline');
    app.networkMonitor.setMode('online');
}

describe('a submission below the newest 24', () => {
    let submission;

    beforeEach(async () => {
        submission = await writeSubmission(author, {created_at: Date.now() - 1000});
        await writeSubmissions(author, 24);
        app = await launchFeed(reader);
        await waitForItemCount(24);
    });

    test.each([
        ['made private', 'a tab switch', makePrivate, switchTab],
        ['deleted', 'a foreground', deleteSubmission, returnToForeground],
        ['made private', 'a reconnect', makePrivate, reconnectNetwork],
    ])('that is %s is gone after %s', async (_change, _event, changeSubmission, returnToList) => {
        scrollToEnd();
        await waitForItemCount(25);
        scrollToItem(submission.id);
        await changeSubmission(submission);

        await returnToList();

        await waitFor(() => expect(listReflections()).not.toContain(REFLECTION));
    });

    test('that was requested offline loads after a reconnect', async () => {
        app.networkMonitor.setMode('offline');
        scrollToEnd();
        await findText('Go online to see more.');

        app.networkMonitor.setMode('online');

        await waitFor(() => expect(listReflections()).toContain(REFLECTION));
    });
});

test("a deleted submission is gone from a tag's list after a tab switch", async () => {
    const submission = await writeSubmission(author, {tags: ['bread']});
    await launchFeed(reader);
    await pressButton('#bread', 'checkbox');
    await findText(REFLECTION);
    await deleteSubmission(submission);

    await switchTab();

    expect(await findText('Nothing tagged #bread yet')).toBeOnTheScreen();
});

test("the Feed lists everyone else's submissions when a blocked author wrote the newest 50", async () => {
    await writeSubmission(await createUser(), {created_at: Date.now() - 1000});
    await writeSubmissions(author, 50);
    await writeBlock(reader, author);

    await launchFeed(reader);

    await waitFor(() => expect(listReflections()).toEqual([REFLECTION]));
});

test('a page loads although a refused listener restarts the connection meanwhile', async () => {
    const submission = await writeSubmission(author);
    const request = fetchFeedPage(reader.firebase, {reader: {id: reader.id, group_ids: []}}, null);

    firestoreRequests.restartConnection(reader.firebase.firestore);

    expect((await request).items.map(({id}) => id)).toEqual([submission.id]);
});

test("a challenge's feed lists only its submissions that the reader may see", async () => {
    const submission = await writeSubmission(author);
    await writeSubmission(author, {group_ids: ['group-1']});
    await writeSubmission(author, {challenge_id: 'soup'});
    const feedQuery = {challengeId: 'flatbread', reader: {id: reader.id, group_ids: []}};

    const {items} = await fetchFeedPage(reader.firebase, feedQuery, null);

    expect(items.map(({id}) => id)).toEqual([submission.id]);
});

test("a group's submissions show after an offline launch", async () => {
    const {groupId, owner} = await createGroup();
    await writeSubmission(owner, {group_ids: [groupId]});
    app = await launchApp(owner);
    await pressBarButton('Groups tab');
    await pressButton(/Saturday Bakers/);
    await waitForItemCount(1);
    app.networkMonitor.setMode('offline');

    await app.relaunch();
    await pressBarButton('Groups tab');
    await pressButton(/Saturday Bakers/);

    expect(listReflections()).toEqual([REFLECTION]);
});

describe('an Activity entry about a group submission', () => {
    let inboxPath;

    beforeEach(async () => {
        const {groupId, owner} = await createGroup();
        reader = owner;
        inboxPath = `accounts/${reader.id}/notifications`;
        app = await launchApp(reader);
        await assertStoredState(app, reader, {notifications: {inbox: []}});
        await writeEntities(inboxPath, [
            buildInboxEntry({kind: 'group_post', group_id: groupId, group_name: 'Bakers', created_at: Date.now()}),
        ]);
        await waitFor(() => expect(app.pushService.getDisplayed('social')).toHaveLength(1));
    });

    test.each([
        ['the server deletes it', () => deleteCollection(inboxPath)],
        ['the reader leaves the group', () => writeDocuments({[`accounts/${reader.id}`]: {group_ids: []}})],
    ])('loses its alert when %s', async (_name, changeServer) => {
        await changeServer();

        await waitFor(() => expect(app.pushService.getDisplayed('social')).toEqual([]));
    });
});

describe('a document that does not parse', () => {
    beforeEach(() => {
        spyOnExport(console, 'warn').mockImplementation(() => {});
    });

    test('is left out of the Feed', async () => {
        await writeSubmission(author);
        const {id} = await writeSubmission(author, {reflection: 'Invalid'});
        await writeDocuments({[`submissions/${id}`]: {edited_at: deleteField()}});

        await launchFeed(reader);

        await waitFor(() => expect(listReflections()).toEqual([REFLECTION]));
    });

    test('is left out of Activity', async () => {
        const entries = [buildInboxEntry({id: 'entry-1'}), buildInboxEntry({id: 'entry-2', kind: 'unknown'})];
        await writeEntities(`accounts/${reader.id}/notifications`, entries);
        await launchApp(reader);

        await pressBarButton('Activity, unread');

        expect(getList().props.data.map(({id}) => id)).toEqual(['entry-1']);
    });
});

describe('paging to the end of 100 items', () => {
    const ids = buildIds('item', 100);
    let fetchSnapshots;

    beforeEach(() => {
        fetchSnapshots = spyOnExport(firestoreRequests, 'fetchSnapshots');
    });

    async function countFetchedItems() {
        const pages = await Promise.all(fetchSnapshots.mock.results.map(result => result.value));
        return pages.flat().filter(({id}) => ids.includes(id)).length;
    }

    test('fetches the 80 Activity entries beyond the live page once', async () => {
        await writeEntities(
            `accounts/${reader.id}/notifications`,
            ids.map(id => buildInboxEntry({id, read_at: Date.now()})),
        );
        await launchApp(reader);
        await pressBarButton('Activity');

        await waitFor(() => {
            scrollToEnd();
            expect(getList().props.data.length).toBe(100);
        });

        expect(await countFetchedItems()).toBe(80);
    });

    test('fetches the 70 comments beyond the live page once', async () => {
        const submission = await writeSubmission(author);
        await writeEntities(
            `submissions/${submission.id}/comments`,
            ids.map(id => buildComment({id, body: id, user_id: author.id})),
        );
        registerCleanup(waitForTriggers);
        await launchSubmission(reader);

        for (let pageCount = 1; pageCount < 4; pageCount += 1) {
            fireEvent.press(await findText('Show earlier comments'));
            await flushUpdates();
        }
        await findText('item-1');

        expect(await countFetchedItems()).toBe(70);
    });
});
