import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type ChallengeList, type ChallengeSummary} from '../../entities/challenge';
import {type WeekDate} from '../../entities/week';

interface ChallengesState {
    /** Every challenge that the server has released, newest week first. The newest may not be visible yet. */
    summaries: ChallengeSummary[];
    upcoming_week_dates: WeekDate[];
    /** The server's time minus the phone's. */
    server_clock_offset_ms: number;
    /** When a list was last received, by the phone's clock. Null until the first. */
    received_at_ms: number | null;
    /** The same, for a list of all challenges. */
    complete_list_received_at_ms: number | null;
}

interface ReceivedChallengeList {
    list: ChallengeList;
    /** False when `list` holds only the newest challenges. */
    isComplete: boolean;
    receivedAtMs: number;
}

const initialState: ChallengesState = {
    summaries: [],
    upcoming_week_dates: [],
    server_clock_offset_ms: 0,
    received_at_ms: null,
    complete_list_received_at_ms: null,
};

export const challengesSlice = createSlice({
    name: 'challenges',
    initialState,
    reducers: {
        challengeListReceived(state, {payload}: PayloadAction<ReceivedChallengeList>) {
            const {list, isComplete, receivedAtMs} = payload;
            if (isComplete) {
                state.summaries = list.challenges;
                state.complete_list_received_at_ms = receivedAtMs;
            } else {
                const olderSummaries = state.summaries.filter(summary =>
                    list.challenges.every(({id, week_date}) => summary.id !== id && summary.week_date < week_date),
                );
                state.summaries = [...list.challenges, ...olderSummaries];
            }
            state.upcoming_week_dates = list.upcoming_week_dates;
            state.server_clock_offset_ms = list.server_time_ms - receivedAtMs;
            state.received_at_ms = receivedAtMs;
        },
    },
    selectors: {
        selectChallengeSummaries: state => state.summaries,
        selectChallengeSummary: (state, challengeId: string) => state.summaries.find(({id}) => id === challengeId),
        selectCompleteListReceivedAtMs: state => state.complete_list_received_at_ms,
        selectHasChallengeList: state => state.received_at_ms !== null,
        selectListReceivedAtMs: state => state.received_at_ms,
        selectServerClockOffsetMs: state => state.server_clock_offset_ms,
        selectUpcomingWeekDates: state => state.upcoming_week_dates,
    },
});

export const {challengeListReceived} = challengesSlice.actions;
export const {
    selectChallengeSummaries,
    selectChallengeSummary,
    selectCompleteListReceivedAtMs,
    selectHasChallengeList,
    selectListReceivedAtMs,
    selectServerClockOffsetMs,
    selectUpcomingWeekDates,
} = challengesSlice.selectors;
