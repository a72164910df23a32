import {buildReactionToggle, EMPTY_REACTION_COUNTS} from '../../../src/entities/reaction';
import {MINUTE_MS} from '../../../src/entities/time';
import {NetworkError} from '../../../src/services/errors';
import {watchRequest} from '../../../src/services/firestoreListeners';
import {fetchOwnSubmissions} from '../../../src/services/history';
import {
    fetchFeedPage,
    fetchFeedPreview,
    fetchSubmission,
    watchFirstFeedPage,
} from '../../../src/services/submissionQueries';
import {api} from '../../../src/store/api';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {storeOwnSubmission} from '../../../src/store/drafts/draftThunks';
import {getFeedPreview, getNewestSubmissions, getOlderSubmissions} from '../../../src/store/feed/feedApi';
import '../../../src/store/history/historyApi';
import {requestShown} from '../../../src/store/queries/visibleRequestsSlice';
import {selectReactionSummary} from '../../../src/store/reactions/reactionsSlice';
import {startCountRefresh} from '../../../src/store/submissions/countRefresh';
import {selectCommentCount} from '../../../src/store/submissions/submissionSelectors';
import {selectSubmissionsById, submissionReceived} from '../../../src/store/submissions/submissionsSlice';
import {refreshSubmissions} from '../../../src/store/submissions/submissionThunks';
import {writeCompleted, writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {buildComment, buildSubmission} from '../../support/submissionBuilders';

jest.mock('../../../src/services/history');
jest.mock('../../../src/services/submissionQueries');
jest.mock('../../../src/store/photoUrls/photoUrlsApi', () => ({loadPhotoUrls: () => () => {}}));
jest.mock('../../../src/store/reactions/reactionsApi', () => ({loadOwnReactions: () => () => {}}));

const COMMENT_WRITE = {kind: 'comment', submission_id: 'cook-1', comment: buildComment()};
const REMOVAL_WRITE = {kind: 'reaction', change: buildReactionToggle('cook-1', 'fire', {isActive: true, count: 2})};

let store;

function buildCountedSubmission(count) {
    return buildSubmission({comment_count: count, reaction_counts: {...EMPTY_REACTION_COUNTS, fire: count}});
}

function getSubmission() {
    return selectSubmissionsById(store.getState())['cook-1'];
}

function getFireCount() {
    return selectReactionSummary(store.getState(), getSubmission(), 'fire').count;
}

/** Starts a query as a visible screen does. */
function startQuery(endpoint, argument) {
    store.dispatch(requestShown(store.dispatch(endpoint.initiate(argument)).requestId));
}

beforeEach(() => {
    installFakeClock(0);
    store = createStore({storage: new FakeStorage(), userId: 'user-2'});
    registerCleanup(startCountRefresh(store));
    store.dispatch(submissionReceived(buildCountedSubmission(2)));
    fetchSubmission.mockResolvedValue(buildCountedSubmission(7));
});

test('a late reply does not replace a newer revision', () => {
    store.dispatch(submissionReceived(buildSubmission({revision: 3, reflection: 'Newer'})));

    store.dispatch(submissionReceived(buildSubmission({revision: 2, reflection: 'Older'})));

    expect(getSubmission().reflection).toBe('Newer');
});

test('a late reply does not remove a submission that was created while it was pending', async () => {
    fetchSubmission.mockResolvedValue(null);
    const request = store.dispatch(refreshSubmissions(['cook-2']));

    store.dispatch(submissionReceived(buildSubmission({id: 'cook-2'})));
    await request;

    expect(selectSubmissionsById(store.getState())).toHaveProperty('cook-2');
});

test('a reply replaces an older revision that arrived while it was pending', async () => {
    fetchSubmission.mockResolvedValue(buildSubmission({revision: 3}));
    const request = store.dispatch(refreshSubmissions(['cook-1']));

    store.dispatch(submissionReceived(buildSubmission({revision: 2})));
    await request;

    expect(getSubmission().revision).toBe(3);
});

describe.each([
    ['a refresh', id => store.dispatch(refreshSubmissions([id]))],
    ['an older page', () => startQuery(getOlderSubmissions, {argument: {}, startCursor: null})],
    ["a tag's first page", () => startQuery(getNewestSubmissions, {tag: 'bread'})],
    ["a feed's preview", () => startQuery(getFeedPreview, {})],
    ["a challenge's reflections", () => startQuery(api.endpoints.getReflections, 'flatbread')],
])('the reply for %s', (_name, startRequest) => {
    /** Resolves to a function that delivers the reply, which holds the submission with `id`. */
    async function startDelayedRequest(id) {
        let resolveReply;
        const reply = new Promise(resolve => (resolveReply = resolve));
        fetchSubmission.mockReturnValue(reply);
        fetchFeedPreview.mockImplementation(async () => [await reply]);
        // A deletion makes the store request the reflections again.
        fetchOwnSubmissions
            .mockReset()
            .mockResolvedValue([])
            .mockImplementationOnce(async () => [await reply]);
        fetchFeedPage.mockImplementation(async () => ({items: [await reply], next_cursor: null}));
        watchFirstFeedPage.mockImplementation((_firebase, _query, observer) => watchRequest(fetchFeedPage, observer));
        startRequest(id);
        await jest.advanceTimersByTimeAsync(0);
        return () => {
            resolveReply(buildSubmission({id}));
            return jest.advanceTimersByTimeAsync(0);
        };
    }

    test.each([
        ['a stored', 'cook-1'],
        ['an unstored', 'cook-2'],
    ])('does not restore %s submission that was deleted while it was pending', async (_state, id) => {
        const deliverReply = await startDelayedRequest(id);

        store.dispatch(storeOwnSubmission(id, null));
        await deliverReply();

        expect(selectSubmissionsById(store.getState())).not.toHaveProperty(id);
    });

    test('restores the same revision of a submission that was removed before the request', async () => {
        store.dispatch(storeOwnSubmission('cook-1', null));

        const deliverReply = await startDelayedRequest('cook-1');
        await deliverReply();

        expect(getSubmission()).toBeDefined();
    });
});

test('a submission that is readable again is restored by the later of two pending requests', async () => {
    fetchSubmission.mockResolvedValueOnce(null);

    await Promise.all([store.dispatch(refreshSubmissions(['cook-1'])), store.dispatch(refreshSubmissions(['cook-1']))]);

    expect(getSubmission()).toBeDefined();
});

test('a listener restores a submission that was removed after it started', async () => {
    watchFirstFeedPage.mockReturnValue(() => {});
    startQuery(getNewestSubmissions, {});
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(storeOwnSubmission('cook-1', null));

    watchFirstFeedPage.mock.lastCall.at(-1).onData({items: [buildSubmission()], next_cursor: null});

    expect(getSubmission()).toBeDefined();
});

test.each([
    [3, 'a queued comment', writeEnqueued(COMMENT_WRITE)],
    [3, 'an acknowledged comment', writeCompleted({write: COMMENT_WRITE})],
    [1, 'a queued deletion', writeEnqueued({...COMMENT_WRITE, kind: 'comment_deletion', is_counted: true})],
    [2, 'the deletion of an unsent comment', writeEnqueued({...COMMENT_WRITE, kind: 'comment_deletion'})],
])('a comment count of 2 is %d after %s', (expected, _name, action) => {
    store.dispatch(action);

    expect(selectCommentCount(store.getState(), getSubmission())).toBe(expected);
});

test("a comment makes the store fetch the server's count", async () => {
    store.dispatch(writeCompleted({write: COMMENT_WRITE}));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getSubmission().comment_count).toBe(7);
});

test('the fetch after a reaction is repeated when it fails', async () => {
    fetchSubmission.mockRejectedValueOnce(new NetworkError());

    store.dispatch(writeCompleted({write: REMOVAL_WRITE}));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getFireCount()).toBe(7);
});

describe('a minute offline after a reaction was removed', () => {
    beforeEach(async () => {
        store.dispatch(writeCompleted({write: REMOVAL_WRITE}));
        store.dispatch(connectionChanged({isNetworkConnected: false}));
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
    });

    test('leaves the reaction out of the count', () => {
        expect(getFireCount()).toBe(1);
    });

    test("is followed by the server's count after a reconnect", async () => {
        store.dispatch(connectionChanged({isNetworkConnected: true}));
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(getFireCount()).toBe(7);
    });
});
