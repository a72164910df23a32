import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {getRetryDelayMs} from '../../entities/retry';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {type RequestError} from '../../services/errors';
import {api} from '../api';
import {selectIsForeground, selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore, type AppThunk} from '../types';

/** The cache entry of any endpoint. The type of `api` has no endpoints, because each area injects its own. */
interface CacheEntry {
    endpointName: never;
    originalArgs: never;
    status: QueryStatus;
    error?: Partial<RequestError>;
    /** Set when the request was for another page. */
    direction?: 'forward' | 'backward';
}

function selectCacheEntries(state: RootState): Record<string, CacheEntry> {
    return state.api.queries as Record<string, CacheEntry>;
}

/** An entry keeps its error until a request succeeds, so this includes those whose retry is pending. */
function selectFailedEntries(state: RootState): CacheEntry[] {
    return Object.values(selectCacheEntries(state)).filter(entry => entry.error?.isTransient);
}

function selectCanRetry(state: RootState): boolean {
    return selectIsOnline(state) && selectIsForeground(state);
}

function isRejected(entry: CacheEntry): boolean {
    return entry.status === QueryStatus.rejected;
}

/** Repeats the entry's last request, unless nothing uses the entry any more. */
function retryQuery({endpointName, originalArgs, direction}: CacheEntry): AppThunk {
    return dispatch => {
        const endpoint: {initiate(argument: unknown, options: object): AppThunk} = api.endpoints[endpointName];
        const isRemoved = dispatch(api.util.removeQueryData(endpointName, originalArgs, {onlyIfUnused: true}));
        if (!isRemoved) {
            dispatch(endpoint.initiate(originalArgs, {subscribe: false, forceRefetch: true, direction}));
        }
    };
}

/** Repeats every query that has had a transient failure: with backoff, and at once on reconnect and foreground. */
export function startQueryRetry(store: AppStore): Unsubscribe {
    let failureCount = 0;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

    function retryQueries(): void {
        if (selectCanRetry(store.getState())) {
            const rejectedEntries = selectFailedEntries(store.getState()).filter(isRejected);
            rejectedEntries.forEach(entry => store.dispatch(retryQuery(entry)));
        }
        clearTimeout(retryTimeoutId);
        retryTimeoutId = undefined;
    }

    function scheduleRetry(): void {
        const failedEntries = selectFailedEntries(store.getState());
        if (failedEntries.length === 0) {
            failureCount = 0;
        } else if (retryTimeoutId === undefined && failedEntries.some(isRejected)) {
            failureCount += 1;
            retryTimeoutId = setTimeout(retryQueries, getRetryDelayMs(failureCount));
        }
    }

    return combineUnsubscribes(
        subscribeToState(store, selectCacheEntries, scheduleRetry),
        subscribeToCondition(store, selectCanRetry, retryQueries),
        () => clearTimeout(retryTimeoutId),
    );
}
