import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {type ChallengeList, type ChallengeListItem} from '../../entities/challenge';
import {type WeekDate} from '../../entities/week';
import {isSameJson} from '../observers';

interface ChallengesState {
    /** Every challenge that the server has released, newest week first. The newest may not be visible yet. */
    summaries: ChallengeListItem[];
    upcoming_week_dates: WeekDate[];
    /** When a list of all challenges was last received, by the phone's clock. Null until the first. */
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
    complete_list_received_at_ms: null,
};

/** Returns `newestSummaries`, followed by those of `storedSummaries` that are older. */
function mergeSummaries(
    storedSummaries: ChallengeListItem[],
    newestSummaries: ChallengeListItem[],
): ChallengeListItem[] {
    const olderSummaries = storedSummaries.filter(summary =>
        newestSummaries.every(({id, week_date}) => summary.id !== id && summary.week_date < week_date),
    );
    return [...newestSummaries, ...olderSummaries];
}

export const challengesSlice = createSlice({
    name: 'challenges',
    initialState,
    reducers: {
        challengeListReceived(state, {payload}: PayloadAction<ReceivedChallengeList>) {
            const {list, isComplete, receivedAtMs} = payload;
            const storedState = current(state);
            const summaries = isComplete ? list.challenges : mergeSummaries(storedState.summaries, list.challenges);
            // An unchanged list must cost no storage write and no render.
            if (!isSameJson(summaries, storedState.summaries)) {
                state.summaries = summaries;
            }
            if (!isSameJson(list.upcoming_week_dates, storedState.upcoming_week_dates)) {
                state.upcoming_week_dates = list.upcoming_week_dates;
            }
            if (isComplete) {
                state.complete_list_received_at_ms = receivedAtMs;
            }
        },
    },
    selectors: {
        selectChallengeSummaries: state => state.summaries,
        selectChallengeSummary: (state, challengeId: string) => state.summaries.find(({id}) => id === challengeId),
        selectCompleteListReceivedAtMs: state => state.complete_list_received_at_ms,
        selectHasChallengeList: state => state.complete_list_received_at_ms !== null,
        selectUpcomingWeekDates: state => state.upcoming_week_dates,
    },
});

export const {challengeListReceived} = challengesSlice.actions;
export const {
    selectChallengeSummaries,
    selectChallengeSummary,
    selectCompleteListReceivedAtMs,
    selectHasChallengeList,
    selectUpcomingWeekDates,
} = challengesSlice.selectors;
