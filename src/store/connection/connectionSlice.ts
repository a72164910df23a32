import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ConnectionState {
    isForeground: boolean;
    isNetworkConnected: boolean;
    /** False when the phone has a network but Firestore gets no bytes through it. */
    isServerReachable: boolean;
}

const initialState: ConnectionState = {isForeground: true, isNetworkConnected: true, isServerReachable: true};

export const connectionSlice = createSlice({
    name: 'connection',
    initialState,
    reducers: {
        connectionChanged(state, {payload: changes}: PayloadAction<Partial<ConnectionState>>) {
            Object.assign(state, changes);
        },
    },
    selectors: {
        selectIsForeground: state => state.isForeground,
        selectIsNetworkConnected: state => state.isNetworkConnected,
        selectIsOnline: state => state.isNetworkConnected && state.isServerReachable,
    },
});

export const {connectionChanged} = connectionSlice.actions;
export const {selectIsForeground, selectIsNetworkConnected, selectIsOnline} = connectionSlice.selectors;
