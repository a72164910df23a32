import {createSlice} from '@reduxjs/toolkit';
import {challengeListReceived} from './challengesSlice';

const initialState = {hasFailed: false};

/** The outcome of the last request for the challenge list. Unlike the list, it is not persisted. */
export const challengeRefreshSlice = createSlice({
    name: 'challengeRefresh',
    initialState,
    reducers: {
        challengeRefreshStarted: () => initialState,
        challengeRefreshFailed: () => ({hasFailed: true}),
    },
    extraReducers: builder => builder.addCase(challengeListReceived, () => initialState),
    selectors: {
        selectHasChallengeRefreshFailed: state => state.hasFailed,
    },
});

export const {challengeRefreshFailed, challengeRefreshStarted} = challengeRefreshSlice.actions;
export const {selectHasChallengeRefreshFailed} = challengeRefreshSlice.selectors;
