import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {api} from './api';
import {loadStoredState} from './persistence';
import {rootReducer} from './rootReducer';
import {type AppStore, type SessionContext} from './types';

/** Each session has its own store, so a reply that arrives after sign-out cannot reach the next user's state. */
export function createStore(context: SessionContext): AppStore {
    return configureStore({
        reducer: rootReducer,
        preloadedState: loadStoredState(context.storage, context.userId),
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: {extraArgument: context},
                immutableCheck: false,
                serializableCheck: {warnAfter: 1000},
            })
                .prepend(createListenerMiddleware().middleware)
                .concat(api.middleware),
    });
}
