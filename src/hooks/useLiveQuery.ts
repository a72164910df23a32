import {type SkipToken, type TypedUseQuery} from '@reduxjs/toolkit/query/react';
import {useEffect} from 'react';
import {type RequestError} from '../services/errors';
import {type ServiceQuery} from '../store/api';
import {type LiveResult} from '../store/queries/liveQuery';
import {requestHidden, requestShown} from '../store/queries/visibleRequestsSlice';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppDispatch} from './useStore';

/** An endpoint that `defineLiveQuery` has defined. */
interface LiveEndpoint<Data, Argument> {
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
    /** Restarts the listener. */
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

    useEffect(() => {
        if (isVisible && requestId !== undefined) {
            dispatch(requestShown(requestId));
            return () => {
                dispatch(requestHidden(requestId));
            };
        }
    }, [dispatch, isVisible, requestId]);

    return {
        currentData: result?.data === undefined ? storedData : result.data,
        error: result?.error,
        isLive: result?.isLive ?? false,
        refetch: async () => (isUninitialized ? undefined : refetch()),
    };
}
