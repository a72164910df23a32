import {type Store, type ThunkAction, type ThunkDispatch, type UnknownAction} from '@reduxjs/toolkit';
import {type Unsubscribe} from '../platform/subscription';
import {type AppDependencies} from '../services/dependencies';
import {type RootState} from './rootReducer';

/** Redux's `extra` argument. */
export interface SessionContext extends AppDependencies {
    userId: string;
    /** The storage items that record a new sign-in, by key. `startPersistence` saves them as it does a slice. */
    signInItems?: Record<string, string>;
}

export type AppDispatch = ThunkDispatch<RootState, SessionContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, SessionContext, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Background work that runs for as long as a user is signed in, whichever screen is open. */
export type SessionEffect = (store: AppStore, context: SessionContext) => Unsubscribe;
