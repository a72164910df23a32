import {act, waitFor} from '@testing-library/react-native';
import {buildPage} from '../../src/entities/paging';
import {MINUTE_MS} from '../../src/entities/time';
import {getChallenge} from '../../src/services/challenges';
import {NetworkError} from '../../src/services/errors';
import {fetchDeletedIds, fetchPage, watchFirstPage} from '../../src/services/firestorePages';
import {
    fetchFeedPage,
    fetchFeedPreview,
    fetchSubmission,
    watchFirstFeedPage,
    watchSubmission,
} from '../../src/services/submissionQueries';
import {launchCachedApp} from '../support/app';
import {buildCompletedCook, buildProfile} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildChallengeListAction, buildWeeklyChallenge} from '../support/cooking';
import {buildGroupActions, openGroup} from '../support/groupScreens';
import {buildInboxEntries} from '../support/notificationBuilders';
import {
    findLabel,
    findText,
    flushUpdates,
    getList,
    getScreen,
    pressBarButton,
    pressButton,
    pullToRefresh,
    scrollToEnd,
    scrollToItem,
} from '../support/screen';
import {buildComment, buildSubmission} from '../support/submissionBuilders';

jest.mock('../../src/services/challenges', () => ({
    ...jest.requireActual('../../src/services/challenges'),
    getChallenge: jest.fn(),
    prefetchImages: jest.fn(),
}));
jest.mock('../../src/services/firestorePages');
jest.mock('../../src/services/submissionQueries');
// The app then stays online, although its network is stalled.
jest.mock('../../src/services/users', () => ({
    ...jest.requireActual('../../src/services/users'),
    watchServerReachability: () => () => {},
}));

const SHARED_FIELDS = {user_id: 'user-2', group_ids: ['group-1'], tags: ['bread']};
const NEWEST_SUBMISSION = buildSubmission({...SHARED_FIELDS, id: 'cook-2', reflection: 'Newest'});
const OLDER_SUBMISSION = buildSubmission({...SHARED_FIELDS, id: 'cook-1'});

let app;

/** Returns a listener that delivers the result of `getData` once. Its last parameter is the observer. */
function createListener(getData) {
    return (...parameters) => {
        Promise.resolve(getData(...parameters)).then(parameters.at(-1).onData);
        return () => {};
    };
}

/** Makes the first of `items` the live page of every list with `pageSize`, and the others its second page. */
function setServerList(items, pageSize) {
    watchFirstPage.mockImplementation(
        createListener(source => buildPage(source.pageSize === pageSize ? items : [], 1)),
    );
    fetchPage.mockResolvedValue({items: items.slice(1), next_cursor: null});
}

function listItemIds() {
    return getList().props.data?.map(({id}) => id);
}

async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await flushUpdates();
}

async function returnToForeground() {
    act(() => app.appLifecycle.setForeground(false));
    await advanceTime(100);
    act(() => app.appLifecycle.setForeground(true));
}

async function loadSecondPage() {
    await waitFor(() => expect(listItemIds()).toHaveLength(1));
    scrollToEnd();
    await waitFor(() => expect(listItemIds().length).toBeGreaterThan(1));
}

function openFeed() {
    return pressBarButton('Feed tab');
}

async function openTag() {
    await openFeed();
    await pressButton('#bread', 'checkbox');
}

beforeEach(() => {
    installFakeClock('2027-01-08T12:00');
    setServerList([]);
    watchFirstFeedPage.mockImplementation(createListener(() => buildPage([NEWEST_SUBMISSION], 1)));
    watchSubmission.mockImplementation(createListener(() => NEWEST_SUBMISSION));
    fetchFeedPage.mockResolvedValue({items: [OLDER_SUBMISSION], next_cursor: null});
    fetchFeedPreview.mockResolvedValue([]);
    fetchSubmission.mockResolvedValue(null);
});

describe('a submission on the second page', () => {
    beforeEach(async () => {
        app = await launchCachedApp(buildGroupActions());
    });

    test.each([
        ["a tag's list", openTag],
        ["a group's list", openGroup],
    ])('of %s is gone after a foreground once it is unreadable', async (_name, openList) => {
        await openList();
        await loadSecondPage();
        scrollToItem('cook-1');

        await returnToForeground();

        await waitFor(() => expect(listItemIds()).toEqual(['cook-2']));
    });

    test.each([
        ['is checked', 2 * MINUTE_MS, ['cook-2']],
        ['is not checked', MINUTE_MS / 2, ['cook-2', 'cook-1']],
    ])('%s when it scrolls into view %d ms after its fetch', async (_name, ageMs, expectedIds) => {
        await openFeed();
        await loadSecondPage();
        jest.setSystemTime(Date.now() + ageMs);

        scrollToItem('cook-1');
        await advanceTime(100);

        expect(listItemIds()).toEqual(expectedIds);
    });

    test('loads although its request fails while a deleted submission is open', async () => {
        let rejectRequest;
        fetchFeedPage.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)));
        watchSubmission.mockImplementation(createListener(() => null));
        await openFeed();
        await findText('Newest');
        scrollToEnd();
        await pressButton(/Newest/);
        await findText("This post isn't available");

        rejectRequest(new NetworkError());
        await pressButton('Go back');

        await waitFor(() => expect(listItemIds()).toContain('cook-1'));
    });
});

describe('a deleted Activity entry on the second page', () => {
    beforeEach(async () => {
        setServerList(buildInboxEntries(3), 20);
        app = await launchCachedApp();
        await pressBarButton('Activity, unread');
        fetchDeletedIds.mockReset().mockResolvedValueOnce(['entry-2']).mockResolvedValueOnce(['entry-3']);
        await loadSecondPage();
    });

    test('is not looked for while the list only pages', () => {
        expect(fetchDeletedIds).not.toHaveBeenCalled();
    });

    test('is gone when the user returns from a submission', async () => {
        await pressButton(/Cook 1/);

        await pressBarButton('Back');

        await waitFor(() => expect(listItemIds()).toEqual(['entry-1', 'entry-3']));
    });

    test('does not come back with the next check', async () => {
        await returnToForeground();
        await waitFor(() => expect(listItemIds()).toHaveLength(2));

        await returnToForeground();

        await waitFor(() => expect(listItemIds()).toEqual(['entry-1']));
    });
});

test('a deleted earlier comment is gone after a foreground', async () => {
    setServerList(
        ['comment-3', 'comment-2', 'comment-1'].map(id => buildComment({id, body: id})),
        30,
    );
    app = await launchCachedApp(buildGroupActions());
    await openFeed();
    await pressButton(/Newest/);
    await pressButton('Show earlier comments');
    await findText('comment-2');
    fetchDeletedIds.mockReset().mockResolvedValue(['comment-2']);

    await returnToForeground();

    await waitFor(() =>
        expect(
            getScreen()
                .getAllByText(/^comment-/)
                .map(text => text.props.children),
        ).toEqual(['comment-1', 'comment-3']),
    );
});

test('a pull to refresh loads the first page of the history while its next page is pending', async () => {
    fetchPage.mockResolvedValue({items: [buildCompletedCook()], next_cursor: {id: 'cook-1', sort_value: 0}});
    await launchCachedApp();
    await pressBarButton('Profile tab');
    await pressButton(/history/i);
    await waitFor(() => expect(listItemIds()).toEqual(['cook-1']));
    fetchPage.mockReturnValue(new Promise(() => {}));
    scrollToEnd();
    await findLabel('Loading more');
    fetchPage.mockResolvedValue({items: [buildCompletedCook({id: 'cook-2'})], next_cursor: null});

    await pullToRefresh();
    await advanceTime(100);

    expect(listItemIds()).toEqual(['cook-2']);
});

test('people who were searched offline load after a reconnect', async () => {
    app = await launchCachedApp();
    act(() => app.networkMonitor.setMode('offline'));
    fetchPage.mockRejectedValue(new NetworkError());
    await pressBarButton('Profile tab');
    await pressButton('Find people by tag');
    await pressButton('#bread');
    await findText('Go online to see these people.');
    await advanceTime(2000);
    fetchPage.mockResolvedValue({items: [buildProfile({id: 'user-2', display_name: 'Tom'})], next_cursor: null});

    act(() => app.networkMonitor.changes.emit(true));

    expect(await findText('Tom')).toBeOnTheScreen();
});

test('a recipe whose request has failed loads with no tap', async () => {
    const challenge = buildWeeklyChallenge();
    getChallenge.mockRejectedValue(new NetworkError());
    await launchCachedApp([buildChallengeListAction([challenge])]);
    await pressButton('Start cooking');
    await findText("That didn't load");

    getChallenge.mockResolvedValue(challenge);
    await advanceTime(8000);

    expect(getScreen().getByText('Ingredients')).toBeOnTheScreen();
});
