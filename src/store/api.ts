import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {type RequestError, toRequestError} from '../services/errors';
import {type RootState} from './rootReducer';
import {type AppDispatch, type SessionContext} from './types';

/** What an endpoint works with. */
export interface EndpointContext extends SessionContext {
    dispatch: AppDispatch;
    getState: () => RootState;
}

/** What an endpoint's `query` returns: a call of a service. */
export type ServiceCall = (context: EndpointContext) => Promise<unknown>;

export type ServiceQuery = BaseQueryFn<ServiceCall, unknown, RequestError>;

/** RTK Query does not know the store's types. */
export function getEndpointContext(storeApi: {dispatch: unknown; getState: unknown; extra: unknown}): EndpointContext {
    const {dispatch, getState, extra} = storeApi;
    return {...(extra as SessionContext), dispatch, getState} as EndpointContext;
}

const runServiceCall: ServiceQuery = async (callService, storeApi) => {
    try {
        return {data: (await callService(getEndpointContext(storeApi))) ?? null};
    } catch (error) {
        return {error: toRequestError(error)};
    }
};

/** The cache of server data that need not work offline. Each area injects its endpoints. */
export const api = createApi({
    baseQuery: runServiceCall,
    tagTypes: ['Submission'],
    endpoints: () => ({}),
});
