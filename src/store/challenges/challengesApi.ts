import {getImageUrls} from '../../entities/challenge';
import {DAY_MS, isExpired} from '../../entities/time';
import {getChallenge, listChallenges, prefetchImages} from '../../services/challenges';
import {api, type EndpointContext} from '../api';
import {selectIsOnline} from '../connection/connectionSlice';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {challengeReceived, selectCachedChallenge} from './challengeCacheSlice';
import {selectIsChallengeStale, selectPinnedChallenges} from './challengeSelectors';
import {challengeListReceived, selectCompleteListReceivedAtMs} from './challengesSlice';

/** A correction to an older challenge reaches the phone within this time. */
const COMPLETE_LIST_MAX_AGE_MS = 7 * DAY_MS;

/** More challenges than the server releases in `COMPLETE_LIST_MAX_AGE_MS`, so a partial list leaves no gap. */
const PARTIAL_LIST_LIMIT = 3;

async function loadChallengeList(limit: number | null, {dispatch, firebase}: EndpointContext): Promise<void> {
    const list = await listChallenges(firebase, limit);
    dispatch(challengeListReceived({list, isComplete: limit === null, receivedAtMs: Date.now()}));
}

async function loadChallenge(challengeId: string, {dispatch, firebase, getState}: EndpointContext): Promise<void> {
    const challenge = await getChallenge(firebase, challengeId);
    dispatch(challengeReceived({challenge, pinnedIds: selectPinnedChallenges(getState()).map(({id}) => id)}));
    prefetchImages(getImageUrls(challenge));
}

/** These endpoints keep what they read in persisted slices, so their own result is null. */
const challengesApi = api.injectEndpoints({
    endpoints: build => ({
        getChallengeList: build.query<null, number | null>({
            query: limit => context => loadChallengeList(limit, context),
            // Every limit shares one cache entry, which therefore has the status of the latest request.
            serializeQueryArgs: ({endpointName}) => endpointName,
        }),
        getChallenge: build.query<null, string>({
            query: challengeId => context => loadChallenge(challengeId, context),
            keepUnusedDataFor: 0,
        }),
    }),
});

const {endpoints} = challengesApi;
const selectListQuery = endpoints.getChallengeList.select(null);

export const {useGetChallengeQuery} = challengesApi;

export function selectCanLoadChallenges(state: RootState): boolean {
    return selectIsOnline(state) && !selectListQuery(state).isError;
}

/** Loads the newest `limit` challenges, or all of them when it is null. It stays subscribed, so a failure is retried. */
function requestChallengeList(limit: number | null): AppThunk<Promise<unknown>> {
    return endpoints.getChallengeList.initiate(limit, {forceRefetch: true});
}

/** Loads the newest challenges, or all of them when the stored list has expired. Never rejects. */
export function refreshChallenges(): AppThunk<Promise<unknown>> {
    return (dispatch, getState) => {
        const receivedAtMs = selectCompleteListReceivedAtMs(getState());
        const isListExpired = isExpired(receivedAtMs, COMPLETE_LIST_MAX_AGE_MS, Date.now());
        return dispatch(requestChallengeList(isListExpired ? null : PARTIAL_LIST_LIMIT));
    };
}

/** Loads every challenge, so that a correction to an older one arrives at once. Never rejects. */
export function refreshAllChallenges(): AppThunk<Promise<unknown>> {
    return async dispatch => {
        // RTK Query drops a request while another one is pending for the same cache entry.
        await dispatch(challengesApi.util.getRunningQueryThunk('getChallengeList', null));
        return dispatch(requestChallengeList(null));
    };
}

/** Caches the pinned challenges and their pictures. It stays subscribed, so a failure is retried. */
export function cachePinnedChallenges(): AppThunk {
    return (dispatch, getState) => {
        for (const {id} of selectPinnedChallenges(getState())) {
            const challenge = selectCachedChallenge(getState(), id);
            if (challenge === undefined || selectIsChallengeStale(getState(), id)) {
                dispatch(endpoints.getChallenge.initiate(id, {forceRefetch: true}));
            } else {
                prefetchImages(getImageUrls(challenge));
            }
        }
    };
}
