import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ConnectionState {
    /** False once Firebase Auth has dropped the session's user. */
    isAuthenticated: boolean;
    isForeground: boolean;
    isNetworkConnected: boolean;
    /** False when the phone has a network but Firestore gets no bytes through it. */
    isServerReachable: boolean;
}

const initialState: ConnectionState = {
    isAuthenticated: true,
    isForeground: true,
    isNetworkConnected: true,
    isServerReachable: true,
};

export const connectionSlice = createSlice({
    name: 'connection',
    initialState,
    reducers: {
        connectionChanged(state, {payload: changes}: PayloadAction<Partial<ConnectionState>>) {
            Object.assign(state, changes);
        },
    },
    selectors: {
        selectIsAuthenticated: state => state.isAuthenticated,
        selectIsForeground: state => state.isForeground,
        selectIsNetworkConnected: state => state.isNetworkConnected,
        selectIsOnline: state => state.isNetworkConnected && state.isServerReachable && state.isAuthenticated,
    },
});

export const {connectionChanged} = connectionSlice.actions;
export const {selectIsAuthenticated, selectIsForeground, selectIsNetworkConnected, selectIsOnline} =
    connectionSlice.selectors;
