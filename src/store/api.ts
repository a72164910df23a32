import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {type RequestError, toRequestError} from '../services/errors';
import {type SessionContext} from './types';

/** What an endpoint's `query` returns: a call of a service. */
type ServiceCall = (context: SessionContext) => Promise<unknown>;

const runServiceCall: BaseQueryFn<ServiceCall, unknown, RequestError> = async (callService, {extra}) => {
    try {
        return {data: (await callService(extra as SessionContext)) ?? null};
    } catch (error) {
        return {error: toRequestError(error)};
    }
};

/** The cache of server data that need not work offline. Each area injects its endpoints. */
export const api = createApi({
    baseQuery: runServiceCall,
    refetchOnReconnect: true,
    tagTypes: ['Submission'],
    endpoints: () => ({}),
});
