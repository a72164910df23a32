import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Author} from '../../entities/profile';
import {
    describeTarget,
    getTargetKey,
    type ReportKind,
    type ReportTarget,
    reportTargetSchema,
} from '../../entities/report';
import {type RootState} from '../rootReducer';
import {matchJobOfKind, selectJobsOfKind, writeCompleted} from '../writeQueue/writeQueueSlice';
import {type BlockWrite, type ReportWrite} from './moderationWrites';

/** The user's blocks and reports as the server holds them. */
interface ModerationState {
    blocked_users: Author[];
    reported_targets: ReportTarget[];
}

const initialState: ModerationState = {blocked_users: [], reported_targets: []};

function applyBlock(state: ModerationState, {user, is_blocked}: BlockWrite): ModerationState {
    const otherUsers = state.blocked_users.filter(({user_id}) => user_id !== user.user_id);
    return {...state, blocked_users: is_blocked ? [...otherUsers, user] : otherUsers};
}

function applyReport(state: ModerationState, {report}: ReportWrite): ModerationState {
    const otherTargets = state.reported_targets.filter(target => getTargetKey(target) !== getTargetKey(report));
    return {...state, reported_targets: [...otherTargets, reportTargetSchema.parse(report)]};
}

export const moderationSlice = createSlice({
    name: 'moderation',
    initialState,
    reducers: {
        blockedUsersReceived(state, {payload: blockedUsers}: PayloadAction<Author[]>) {
            state.blocked_users = blockedUsers;
        },
        reportsReceived(state, {payload: reports}: PayloadAction<ReportTarget[]>) {
            state.reported_targets = reports.map(report => reportTargetSchema.parse(report));
        },
    },
    // The acknowledgement can precede the snapshot. Without this, hidden content would show between the two.
    extraReducers: builder =>
        builder
            .addMatcher(matchJobOfKind(writeCompleted, 'block'), (state, {payload: job}) =>
                applyBlock(state, job.write),
            )
            .addMatcher(matchJobOfKind(writeCompleted, 'report'), (state, {payload: job}) =>
                applyReport(state, job.write),
            ),
});

export const {blockedUsersReceived, reportsReceived} = moderationSlice.actions;

/** Sorted by name, with the queued changes applied. */
export const selectBlockedUsers = createSelector(
    [moderationSlice.selectSlice, (state: RootState) => selectJobsOfKind(state, 'block')],
    (moderation, jobs): Author[] => {
        const {blocked_users} = jobs.map(job => job.write).reduce(applyBlock, moderation);
        return [...blocked_users].sort((first, second) => first.display_name.localeCompare(second.display_name));
    },
);

export const selectBlockedUserIds = createSelector([selectBlockedUsers], users => users.map(user => user.user_id));

/** Includes the queued reports. */
const selectReportedTargets = createSelector(
    [moderationSlice.selectSlice, (state: RootState) => selectJobsOfKind(state, 'report')],
    (moderation, jobs) => jobs.map(job => job.write).reduce(applyReport, moderation).reported_targets,
);

function createReportedIdsSelector(kind: ReportKind): (state: RootState) => string[] {
    return createSelector([selectReportedTargets], targets =>
        targets.map(describeTarget).flatMap(target => (target.kind === kind ? [target.id] : [])),
    );
}

export const selectReportedSubmissionIds = createReportedIdsSelector('submission');
export const selectReportedCommentIds = createReportedIdsSelector('comment');
export const selectReportedNoteIds = createReportedIdsSelector('note');
export const selectReportedUserIds = createReportedIdsSelector('user');
