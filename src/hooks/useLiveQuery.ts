import {type SkipToken, type TypedUseQuery} from '@reduxjs/toolkit/query/react';
import {useEffect, useState} from 'react';
import {type RequestError} from '../services/errors';
import {type ServiceQuery} from '../store/api';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {type LiveResult} from '../store/queries/liveQuery';
import {requestHidden, requestShown} from '../store/queries/visibleRequestsSlice';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppDispatch, useAppSelector} from './useStore';

/** An endpoint that `defineLiveQuery` has defined. */
export interface LiveEndpoint<Data, Argument> {
    Types: {ResultType: LiveResult<Data>; QueryArg: Argument};
    useQuery: NoInfer<TypedUseQuery<LiveResult<Data>, Argument, ServiceQuery>>;
}

/** Its fields have the names of RTK Query's, so `QueryFallback` accepts both. */
export interface LiveQuery<Data> {
    /** Undefined until the data has reached the phone. */
    currentData: Data | undefined;
    /** The refusal that ended the listener. */
    error: RequestError | undefined;
    /** True while a listener keeps `currentData` current. */
    isLive: boolean;
    /** Restarts the listener. Resolves at its first snapshot, or as soon as none can arrive. */
    refetch: () => Promise<unknown>;
}

/**
 * Runs the listener of `endpoint` while the screen is visible, and keeps its last snapshot while it is covered.
 * `storedData`, from a persisted slice, is returned until the first snapshot.
 */
export function useLiveQuery<Data, Argument>(
    endpoint: LiveEndpoint<Data, Argument>,
    argument: NoInfer<Argument> | SkipToken,
    storedData?: NoInfer<Data>,
): LiveQuery<Data> {
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();
    const {currentData: result, isUninitialized, requestId, refetch} = endpoint.useQuery(argument);
    const isOnline = useAppSelector(selectIsOnline);
    const isAwaitingSnapshot = isVisible && isOnline && result?.isLive === false && result.error === undefined;
    const [pendingRefetch, setPendingRefetch] = useState<{resolve: () => void}>();

    useEffect(() => {
        if (isVisible && requestId !== undefined) {
            dispatch(requestShown(requestId));
            return () => {
                dispatch(requestHidden(requestId));
            };
        }
    }, [dispatch, isVisible, requestId]);

    useEffect(() => {
        if (!isAwaitingSnapshot) {
            pendingRefetch?.resolve();
        }
    }, [isAwaitingSnapshot, pendingRefetch]);

    async function restartListener(): Promise<void> {
        if (!isUninitialized) {
            await refetch();
            await new Promise<void>(resolve => setPendingRefetch({resolve}));
        }
    }

    return {
        currentData: result?.data === undefined ? storedData : result.data,
        error: result?.error,
        isLive: result?.isLive ?? false,
        refetch: restartListener,
    };
}
