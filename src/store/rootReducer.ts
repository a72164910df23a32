import {combineSlices} from '@reduxjs/toolkit';
import {api} from './api';
import {connectionSlice} from './connection/connectionSlice';
import {userSlice} from './user/userSlice';
import {writeQueueSlice} from './writeQueue/writeQueueSlice';

export const rootReducer = combineSlices(api, connectionSlice, userSlice, writeQueueSlice);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that outlast the process, in the order they are saved. The queue is first: it holds unsent changes. */
export const PERSISTED_SLICE_NAMES: (keyof RootState)[] = ['writeQueue', 'user'];
