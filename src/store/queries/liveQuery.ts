import {type Action, addListener} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {type Unsubscribe} from '../../platform/subscription';
import {type RequestError} from '../../services/errors';
import {type Observer} from '../../services/firestoreListeners';
import {type EndpointContext, getEndpointContext} from '../api';
import {selectIsOnline} from '../connection/connectionSlice';
import {selectIsRequestVisible} from './visibleRequestsSlice';

/** The cached result of a live query. */
export interface LiveResult<Data> {
    /** The last snapshot. Undefined until the first one. */
    data?: Data;
    /** The refusal that ended the listener. */
    error?: RequestError;
    /** True from a listener's first snapshot until it stops. */
    isLive: boolean;
}

type StartListener<Data, Argument> = (
    argument: Argument,
    observer: Required<Observer<Data>>,
    context: EndpointContext,
) => Unsubscribe;

/** The part of the second argument of `onCacheEntryAdded` that a live query uses. */
interface CacheEntryLifecycle<Data> {
    dispatch: unknown;
    getState: unknown;
    extra: unknown;
    getCacheEntry(): {data?: LiveResult<Data>; requestId?: string; isSuccess: boolean};
    updateCachedData(getResult: () => LiveResult<Data>): unknown;
    cacheEntryRemoved: Promise<void>;
}

interface LiveQueryDefinition<Data, Argument> {
    queryFn(argument: Argument): {data: LiveResult<Data>};
    merge(cachedResult: LiveResult<Data>): void;
    onCacheEntryAdded(argument: Argument, lifecycle: CacheEntryLifecycle<Data>): Promise<void>;
    keepUnusedDataFor: number;
}

/** Runs one listener for each request of a cache entry, while the phone is online and the request is visible. */
async function keepEntryLive<Data, Argument>(
    startListener: StartListener<Data, Argument>,
    argument: Argument,
    lifecycle: CacheEntryLifecycle<Data>,
): Promise<void> {
    const context = getEndpointContext(lifecycle);
    let activeRequestId: string | null = null;
    let stopListener: Unsubscribe | undefined;

    function updateResult(changes: Partial<LiveResult<Data>>): void {
        const cachedResult = lifecycle.getCacheEntry().data;
        const result = cachedResult && copyWithStructuralSharing(cachedResult, {...cachedResult, ...changes});
        if (result !== undefined && result !== cachedResult) {
            lifecycle.updateCachedData(() => result);
        }
    }

    const observer: Required<Observer<Data>> = {
        onData: data => updateResult({data, error: undefined, isLive: true}),
        onError: error => updateResult({error, isLive: false}),
    };

    function getVisibleRequestId(): string | null {
        const state = context.getState();
        const {requestId = '', isSuccess} = lifecycle.getCacheEntry();
        return isSuccess && selectIsOnline(state) && selectIsRequestVisible(state, requestId) ? requestId : null;
    }

    function restartListener(): void {
        activeRequestId = getVisibleRequestId();
        stopListener?.();
        updateResult({error: undefined, isLive: false});
        stopListener = activeRequestId === null ? undefined : startListener(argument, observer, context);
    }

    const dispatchListener = lifecycle.dispatch as (action: Action<'listenerMiddleware/add'>) => Unsubscribe;
    const unsubscribeFromStore = dispatchListener(
        addListener({predicate: () => getVisibleRequestId() !== activeRequestId, effect: restartListener}),
    );
    await lifecycle.cacheEntryRemoved;
    unsubscribeFromStore();
    stopListener?.();
}

/**
 * Defines a query whose data comes from a listener, for `useLiveQuery`. The request itself reads nothing, and
 * `refetch` restarts the listener. A covered screen keeps the last snapshot.
 */
export function defineLiveQuery<Data, Argument>(
    startListener: StartListener<Data, Argument>,
): LiveQueryDefinition<Data, Argument> {
    return {
        queryFn: () => ({data: {error: undefined, isLive: false}}),
        // Without `merge`, a refetch would discard the last snapshot.
        merge(cachedResult) {
            cachedResult.error = undefined;
        },
        onCacheEntryAdded: (argument, lifecycle) => keepEntryLive(startListener, argument, lifecycle),
        keepUnusedDataFor: 0,
    };
}
