import {createSlice} from '@reduxjs/toolkit';
import {challengeListReceived} from './challengesSlice';

/** What changes with every request for the challenge list. It is apart from the list, which is far larger to save. */
interface ChallengeRefreshState {
    /** When a list was last received, by the phone's clock. Null until the first. */
    received_at_ms: number | null;
    /** The server's time minus the phone's. */
    server_clock_offset_ms: number;
}

const initialState: ChallengeRefreshState = {received_at_ms: null, server_clock_offset_ms: 0};

export const challengeRefreshSlice = createSlice({
    name: 'challengeRefresh',
    initialState,
    reducers: {},
    extraReducers: builder =>
        builder.addCase(challengeListReceived, (_state, {payload: {list, receivedAtMs}}) => ({
            received_at_ms: receivedAtMs,
            server_clock_offset_ms: list.server_time_ms - receivedAtMs,
        })),
    selectors: {
        selectListReceivedAtMs: state => state.received_at_ms,
        selectServerClockOffsetMs: state => state.server_clock_offset_ms,
    },
});

export const {selectListReceivedAtMs, selectServerClockOffsetMs} = challengeRefreshSlice.selectors;
