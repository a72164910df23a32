import {challengeSchema} from '../../../src/entities/challenge';
import {listChallenges} from '../../../src/services/challenges';
import {selectCachedChallenge} from '../../../src/store/challenges/challengeCacheSlice';
import {selectServerClockOffsetMs} from '../../../src/store/challenges/challengeRefreshSlice';
import {refreshChallenges} from '../../../src/store/challenges/challengesApi';
import {selectArchiveIndex, selectIsChallengeStale} from '../../../src/store/challenges/challengeSelectors';
import {createStore} from '../../../src/store/createStore';
import {FakeStorage} from '../../fakes/FakeStorage';
import version1 from '../../screens/storedState/version1.json';
import {buildChallenge} from '../../support/builders';
import {installFakeClock} from '../../support/clock';
import {buildChallengeListAction, buildWeeklyChallenge} from '../../support/cooking';

jest.mock('../../../src/services/challenges');

let store;

beforeEach(() => {
    installFakeClock('2027-01-10T12:00');
    const storage = new FakeStorage();
    Object.entries(version1.items).forEach(([key, value]) => storage.setItem(key, JSON.stringify(value)));
    store = createStore({storage, userId: 'user-1'});
});

test('a challenge that version 1 cached has every field of challengeSchema', () => {
    const challenge = selectCachedChallenge(store.getState(), 'flatbread');

    expect(challenge).toEqual(challengeSchema.parse(challenge));
});

test('a challenge that version 1 cached is stale, although the server has not changed it', () => {
    store.dispatch(buildChallengeListAction([buildChallenge()]));

    expect(selectIsChallengeStale(store.getState(), 'flatbread')).toBe(true);
});

test('a summary that version 1 stored joins the Archive', () => {
    store.dispatch(buildChallengeListAction([buildWeeklyChallenge({id: 'soup'})], {isComplete: false}));

    expect(selectArchiveIndex(store.getState()).challenges).toMatchObject([{id: 'flatbread', technique: null}]);
});

test.each([
    [90_000, 1, {summaries: [], upcoming_week_dates: [], received_at_ms: 1000, server_clock_offset_ms: 90_000}],
    [0, 2, {summaries: [], upcoming_week_dates: [], complete_list_received_at_ms: 1000}],
])('the server clock offset is %d with only the challenges slice of version %d stored', (expected, version, state) => {
    const storage = new FakeStorage();
    storage.setItem('users/user-1/challenges', JSON.stringify({version, state}));

    expect(selectServerClockOffsetMs(createStore({storage, userId: 'user-1'}).getState())).toBe(expected);
});

test('the first refreshChallenges after version 1 requests every challenge', async () => {
    listChallenges.mockResolvedValue({challenges: [], upcoming_week_dates: [], server_time_ms: Date.now()});

    await store.dispatch(refreshChallenges());

    expect(listChallenges.mock.lastCall[1]).toBeNull();
});
