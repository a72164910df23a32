import {getImageUrls} from '../../entities/challenge';
import {DAY_MS, isExpired} from '../../entities/time';
import {getChallenge, listChallenges, prefetchImages} from '../../services/challenges';
import {type AppThunk} from '../types';
import {challengeReceived, selectCachedChallenge} from './challengeCacheSlice';
import {challengeRefreshFailed, challengeRefreshStarted} from './challengeRefreshSlice';
import {selectIsChallengeStale, selectPinnedChallenges} from './challengeSelectors';
import {challengeListReceived, selectCompleteListReceivedAtMs} from './challengesSlice';

/** A correction to an older challenge reaches the phone within this time. */
const COMPLETE_LIST_MAX_AGE_MS = 7 * DAY_MS;

/** More challenges than the server releases in `COMPLETE_LIST_MAX_AGE_MS`, so a partial list leaves no gap. */
const PARTIAL_LIST_LIMIT = 3;

function loadChallengeList(limit: number | null): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        dispatch(challengeRefreshStarted());
        const list = await listChallenges(firebase, limit).catch(() => null);
        if (list === null) {
            dispatch(challengeRefreshFailed());
        } else {
            const isComplete = limit === null || list.challenges.length < limit;
            dispatch(challengeListReceived({list, isComplete, receivedAtMs: Date.now()}));
        }
    };
}

/** Loads the newest challenges, or all of them when the stored list has expired. A failure is stored, not thrown. */
export function refreshChallenges(): AppThunk<Promise<void>> {
    return (dispatch, getState) => {
        const isListExpired = isExpired(
            selectCompleteListReceivedAtMs(getState()),
            COMPLETE_LIST_MAX_AGE_MS,
            Date.now(),
        );
        return dispatch(loadChallengeList(isListExpired ? null : PARTIAL_LIST_LIMIT));
    };
}

/** Loads every challenge, so that a correction to an older one arrives at once. A failure is stored, not thrown. */
export function refreshAllChallenges(): AppThunk<Promise<void>> {
    return loadChallengeList(null);
}

/** Caches the server's copy of the challenge, and then its pictures. Rejects when the request for it fails. */
export function loadChallenge(challengeId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const challenge = await getChallenge(firebase, challengeId);
        dispatch(challengeReceived({challenge, pinnedIds: selectPinnedChallenges(getState()).map(({id}) => id)}));
        await prefetchImages(getImageUrls(challenge));
    };
}

/** Caches the pinned challenges and their pictures. A challenge that fails stays stale until the next call. */
export function cachePinnedChallenges(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const state = getState();
        await Promise.allSettled(
            selectPinnedChallenges(state).map(({id}) => {
                const challenge = selectCachedChallenge(state, id);
                return challenge === undefined || selectIsChallengeStale(state, id)
                    ? dispatch(loadChallenge(id))
                    : prefetchImages(getImageUrls(challenge));
            }),
        );
    };
}
