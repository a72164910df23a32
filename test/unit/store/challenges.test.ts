import {buildChallengeListItem} from '../../../src/entities/challenge';
import {DAY_MS, MINUTE_MS} from '../../../src/entities/time';
import {getChallenge, listChallenges, prefetchImages} from '../../../src/services/challenges';
import {NetworkError} from '../../../src/services/errors';
import {
    MAX_CACHED_CHALLENGE_COUNT,
    challengeReceived,
    selectCachedChallenge,
} from '../../../src/store/challenges/challengeCacheSlice';
import {selectServerClockOffsetMs} from '../../../src/store/challenges/challengeRefreshSlice';
import {refreshAllChallenges, refreshChallenges} from '../../../src/store/challenges/challengesApi';
import {selectChallengeSummaries} from '../../../src/store/challenges/challengesSlice';
import {startChallengeSync} from '../../../src/store/challenges/challengeSync';
import {createStore} from '../../../src/store/createStore';
import {startPersistence} from '../../../src/store/persistence';
import {startQueryRetry} from '../../../src/store/queries/queryRetry';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildStep} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {buildCacheActions, buildChallengeListAction, buildWeeklyChallenge} from '../../support/cooking';

jest.mock('../../../src/services/challenges');

let store;

function setServerChallenges(challenges, server_time_ms = Date.now()) {
    listChallenges.mockResolvedValue({
        challenges: challenges.map(buildChallengeListItem),
        upcoming_week_dates: [],
        server_time_ms,
    });
    getChallenge.mockImplementation(async (_firebase, challengeId) => challenges.find(({id}) => id === challengeId));
}

async function startSync() {
    registerCleanup(startChallengeSync(store));
    await jest.advanceTimersByTimeAsync(0);
}

function buildThreeChallenges() {
    return ['next', 'current', 'past'].map((id, index) => buildWeeklyChallenge({id}, 1 - index));
}

beforeEach(() => {
    jest.clearAllMocks();
    installFakeClock('2027-01-08T12:00');
    store = createStore({storage: new FakeStorage(), userId: 'user-1'});
    setServerChallenges(buildThreeChallenges());
});

test('startChallengeSync loads the current and the next challenge', async () => {
    await startSync();

    expect(getChallenge.mock.calls.map(([, challengeId]) => challengeId)).toEqual(['next', 'current']);
});

test.each([
    ['new', false],
    ['cached', true],
])("startChallengeSync prefetches the dish's and the steps' pictures of a %s challenge", async (_, isCached) => {
    const steps = [buildStep({image: {url: 'step.jpg', description: 'Blisters'}}), buildStep({id: 'rest'})];
    const challenges = [buildWeeklyChallenge({hero_image_url: 'dish.jpg', steps})];
    buildCacheActions({challenges: isCached ? challenges : []}).forEach(action => store.dispatch(action));
    jest.advanceTimersByTime(MINUTE_MS);
    setServerChallenges(challenges);

    await startSync();

    expect(prefetchImages.mock.calls).toEqual([[['dish.jpg', 'step.jpg']]]);
});

test.each([1, 3])('a refresh of %d unchanged challenges saves neither the list nor the cache', async challengeCount => {
    const storage = new FakeStorage();
    setServerChallenges(buildThreeChallenges().slice(0, challengeCount));
    await startSync();
    registerCleanup(startPersistence(store, {storage, userId: 'user-1'}));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    setServerChallenges(buildThreeChallenges().slice(0, challengeCount));

    await store.dispatch(refreshChallenges());

    expect([...storage.items.keys()]).toEqual(['users/user-1/challengeRefresh']);
});

test.each([
    [1000, 0],
    [2000, 1],
])(
    'startChallengeSync with updated_at 1000 cached and %d listed loads %d challenges',
    async (updated_at, expectedCount) => {
        buildCacheActions({challenges: [buildWeeklyChallenge({updated_at: 1000})]}).forEach(action =>
            store.dispatch(action),
        );
        setServerChallenges([buildWeeklyChallenge({updated_at})]);

        await startSync();

        expect(getChallenge).toHaveBeenCalledTimes(expectedCount);
    },
);

test.each([
    ['listChallenges', listChallenges],
    ['getChallenge', getChallenge],
])('startChallengeSync caches the challenge 2 s after %s failed', async (_name, service) => {
    registerCleanup(startQueryRetry(store));
    service.mockRejectedValueOnce(new NetworkError());
    await startSync();
    setServerChallenges(buildThreeChallenges());

    await jest.advanceTimersByTimeAsync(2000);

    expect(selectCachedChallenge(store.getState(), 'next')).toBeDefined();
});

test('startChallengeSync sends no further request in 59 minutes once everything is cached', async () => {
    await startSync();

    await jest.advanceTimersByTimeAsync(59 * MINUTE_MS);

    expect(listChallenges).toHaveBeenCalledTimes(1);
});

test.each([
    [1, 3],
    [8, null],
    [-8, null],
])('refreshChallenges %d days after a complete list passes limit %s', async (dayCount, expectedLimit) => {
    await store.dispatch(refreshChallenges());
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await store.dispatch(refreshChallenges());

    expect(listChallenges.mock.lastCall[1]).toBe(expectedLimit);
});

test('refreshAllChallenges loads the whole list although a partial one is pending', async () => {
    await store.dispatch(refreshChallenges());
    store.dispatch(refreshChallenges());

    await store.dispatch(refreshAllChallenges());

    expect(listChallenges.mock.calls.map(([, limit]) => limit)).toEqual([null, 3, null]);
});

test('refreshChallenges stores the offset of a server clock that is 5 minutes ahead', async () => {
    setServerChallenges([], Date.now() + 5 * MINUTE_MS);

    await store.dispatch(refreshChallenges());

    expect(selectServerClockOffsetMs(store.getState())).toBe(300_000);
});

test('a partial list replaces the newest summaries and keeps the older ones', () => {
    store.dispatch(buildChallengeListAction(buildThreeChallenges()));

    store.dispatch(buildChallengeListAction([buildWeeklyChallenge({id: 'replacement'})], {isComplete: false}));

    expect(selectChallengeSummaries(store.getState())).toMatchObject([{id: 'replacement'}, {id: 'past'}]);
});

test.each([
    [[], false],
    [['challenge-0'], true],
])('a full challenge cache with pinnedIds %j keeps its oldest challenge: %s', (pinnedIds, isKept) => {
    for (let index = 0; index <= MAX_CACHED_CHALLENGE_COUNT; index++) {
        store.dispatch(challengeReceived({challenge: buildWeeklyChallenge({id: `challenge-${index}`}), pinnedIds}));
    }

    expect(selectCachedChallenge(store.getState(), 'challenge-0') !== undefined).toBe(isKept);
});
