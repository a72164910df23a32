import {buildReactionToggle, EMPTY_REACTION_COUNTS} from '../../../src/entities/reaction';
import {MINUTE_MS} from '../../../src/entities/time';
import {NetworkError} from '../../../src/services/errors';
import {fetchSubmission} from '../../../src/services/submissionQueries';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {selectReactionSummary} from '../../../src/store/reactions/reactionsSlice';
import {startCountRefresh} from '../../../src/store/submissions/countRefresh';
import {selectCommentCount} from '../../../src/store/submissions/submissionSelectors';
import {
    selectSubmissionsById,
    submissionReceived,
    submissionRemoved,
} from '../../../src/store/submissions/submissionsSlice';
import {refreshSubmissions} from '../../../src/store/submissions/submissionThunks';
import {writeCompleted, writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {buildComment, buildSubmission} from '../../support/submissionBuilders';

jest.mock('../../../src/services/submissionQueries');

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

test('a late reply does not restore a submission that was removed while it was pending', async () => {
    const request = store.dispatch(refreshSubmissions(['cook-1']));

    store.dispatch(submissionRemoved('cook-1'));
    await request;

    expect(getSubmission()).toBeUndefined();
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
