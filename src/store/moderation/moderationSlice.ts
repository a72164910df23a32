import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Author} from '../../entities/profile';
import {type Write} from '../writeQueue/write';
import {selectJobs, writeCompleted} from '../writeQueue/writeQueueSlice';

/** The user's blocks and reports as the server holds them. */
interface ModerationState {
    blocked_users: Author[];
    reported_submission_ids: string[];
}

const initialState: ModerationState = {blocked_users: [], reported_submission_ids: []};

function applyWrite(state: ModerationState, write: Write): ModerationState {
    if (write.kind === 'block') {
        const otherUsers = state.blocked_users.filter(({user_id}) => user_id !== write.user.user_id);
        return {...state, blocked_users: write.is_blocked ? [...otherUsers, write.user] : otherUsers};
    }
    if (write.kind === 'report' && !state.reported_submission_ids.includes(write.report.submission_id)) {
        return {...state, reported_submission_ids: [...state.reported_submission_ids, write.report.submission_id]};
    }
    return state;
}

export const moderationSlice = createSlice({
    name: 'moderation',
    initialState,
    reducers: {
        blockedUsersReceived(state, {payload: blockedUsers}: PayloadAction<Author[]>) {
            state.blocked_users = blockedUsers;
        },
        reportsReceived(state, {payload: submissionIds}: PayloadAction<string[]>) {
            state.reported_submission_ids = submissionIds;
        },
    },
    // The acknowledgement can precede the snapshot. Without this, hidden content would show between the two.
    extraReducers: builder => builder.addCase(writeCompleted, (state, {payload: job}) => applyWrite(state, job.write)),
});

export const {blockedUsersReceived, reportsReceived} = moderationSlice.actions;

/** The blocks and reports with the queued ones applied. */
const selectModeration = createSelector([moderationSlice.selectSlice, selectJobs], (moderation, jobs) =>
    jobs.reduce((state, {write}) => applyWrite(state, write), moderation),
);

/** Sorted by name. */
export const selectBlockedUsers = createSelector([selectModeration], ({blocked_users}): Author[] =>
    [...blocked_users].sort((first, second) => first.display_name.localeCompare(second.display_name)),
);

export const selectBlockedUserIds = createSelector([selectBlockedUsers], users => users.map(user => user.user_id));

export const selectReportedSubmissionIds = createSelector(
    [selectModeration],
    moderation => moderation.reported_submission_ids,
);
