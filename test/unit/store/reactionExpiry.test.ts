import {buildReactionToggle, EMPTY_REACTION_COUNTS} from '../../../src/entities/reaction';
import {MINUTE_MS} from '../../../src/entities/time';
import {fetchSubmission} from '../../../src/services/submissionQueries';
import {createStore} from '../../../src/store/createStore';
import {selectSubmissionsById, submissionReceived} from '../../../src/store/feed/feedsSlice';
import {startReactionExpiry} from '../../../src/store/reactions/reactionExpiry';
import {selectReactionSummary} from '../../../src/store/reactions/reactionsSlice';
import {writeCompleted} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {buildSubmission} from '../../support/submissionBuilders';

jest.mock('../../../src/services/submissionQueries');

test("a post without a listener keeps the user's reaction in its count after the toggle has expired", async () => {
    installFakeClock(0);
    const buildPost = fire => buildSubmission({reaction_counts: {...EMPTY_REACTION_COUNTS, fire}});
    const context = {storage: new FakeStorage(), userId: 'user-2'};
    const store = createStore(context);
    registerCleanup(startReactionExpiry(store, context));
    store.dispatch(submissionReceived(buildPost(2)));
    fetchSubmission.mockResolvedValue(buildPost(3));
    const change = buildReactionToggle('cook-1', 'fire', {isActive: false, count: 2});

    store.dispatch(writeCompleted({write: {kind: 'reaction', change}}));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const state = store.getState();
    expect(selectReactionSummary(state, selectSubmissionsById(state)['cook-1'], 'fire')).toEqual({
        isActive: true,
        count: 3,
    });
});
