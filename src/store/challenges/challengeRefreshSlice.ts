import {createSlice} from '@reduxjs/toolkit';
import {challengeListReceived} from './challengesSlice';

/** What changes with every request for the challenge list. It is apart from the list, which is far larger to save. */
interface ChallengeRefreshState {
    has_failed: boolean;
    /** When a list was last received, by the phone's clock. Null until the first. */
    received_at_ms: number | null;
    /** The server's time minus the phone's. */
    server_clock_offset_ms: number;
}

const initialState: ChallengeRefreshState = {has_failed: false, received_at_ms: null, server_clock_offset_ms: 0};

export const challengeRefreshSlice = createSlice({
    name: 'challengeRefresh',
    initialState,
    reducers: {
        challengeRefreshStarted(state) {
            state.has_failed = false;
        },
        challengeRefreshFailed(state) {
            state.has_failed = true;
        },
    },
    extraReducers: builder =>
        builder.addCase(challengeListReceived, (_state, {payload: {list, receivedAtMs}}) => ({
            has_failed: false,
            received_at_ms: receivedAtMs,
            server_clock_offset_ms: list.server_time_ms - receivedAtMs,
        })),
    selectors: {
        selectHasChallengeRefreshFailed: state => state.has_failed,
        selectListReceivedAtMs: state => state.received_at_ms,
        selectServerClockOffsetMs: state => state.server_clock_offset_ms,
    },
});

export const {challengeRefreshFailed, challengeRefreshStarted} = challengeRefreshSlice.actions;
export const {selectHasChallengeRefreshFailed, selectListReceivedAtMs, selectServerClockOffsetMs} =
    challengeRefreshSlice.selectors;
