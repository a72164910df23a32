import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {INBOX_PAGE_SIZE, type Notification, omitBlockedActors} from '../../entities/notification';
import {type NotificationPrefs} from '../../entities/notificationPrefs';
import {buildStoredPage} from '../../entities/paging';
import {type LocalReminder} from '../../entities/reminder';
import {selectBlockedUserIds, selectReportedCommentIds} from '../moderation/moderationSlice';
import {type RootState} from '../rootReducer';
import {selectReader} from '../user/userSlice';
import {matchJobOfKind, selectJobsOfKind, writeCompleted} from '../writeQueue/writeQueueSlice';

interface NotificationsState {
    /** As the server last sent them. Null until it has. */
    prefs: NotificationPrefs | null;
    /** This phone's token. `prefs.push_token` is that of whichever of the user's phones was opened last. */
    device_push_token: string | null;
    /** The first page of the inbox, newest first. Null until the server has sent it. */
    inbox: Notification[] | null;
    reminder_schedule: LocalReminder[];
}

const initialState: NotificationsState = {prefs: null, device_push_token: null, inbox: null, reminder_schedule: []};

export const notificationsSlice = createSlice({
    name: 'notifications',
    initialState,
    reducers: {
        notificationPrefsReceived(state, {payload: prefs}: PayloadAction<NotificationPrefs | null>) {
            state.prefs = prefs;
        },
        pushTokenReceived(state, {payload: pushToken}: PayloadAction<string | null>) {
            state.device_push_token = pushToken;
        },
        inboxReceived(state, {payload: entries}: PayloadAction<Notification[]>) {
            state.inbox = entries;
        },
        inboxEntriesRead(state, {payload}: PayloadAction<{entryIds: string[]; readAtMs: number}>) {
            for (const entry of state.inbox ?? []) {
                if (payload.entryIds.includes(entry.id)) {
                    entry.read_at ??= payload.readAtMs;
                }
            }
        },
        reminderScheduleUpdated(state, {payload: schedule}: PayloadAction<LocalReminder[]>) {
            state.reminder_schedule = schedule;
        },
    },
    extraReducers: builder =>
        // The acknowledgement can precede the snapshot. Without this, a toggle would revert between the two.
        builder.addMatcher(matchJobOfKind(writeCompleted, 'notification_prefs'), (state, {payload: {write}}) => {
            if (state.prefs !== null) {
                Object.assign(state.prefs, write.changes);
            }
        }),
    selectors: {
        selectDevicePushToken: state => state.device_push_token,
        selectInbox: state => state.inbox,
        selectReminderSchedule: state => state.reminder_schedule,
        selectServerPrefs: state => state.prefs,
    },
});

export const {inboxEntriesRead, inboxReceived, notificationPrefsReceived, pushTokenReceived, reminderScheduleUpdated} =
    notificationsSlice.actions;
export const {selectDevicePushToken, selectReminderSchedule} = notificationsSlice.selectors;
const {selectInbox, selectServerPrefs} = notificationsSlice.selectors;

/** The preferences with their queued changes applied, or null until the server has sent them. */
export const selectNotificationPrefs = createSelector(
    [selectServerPrefs, (state: RootState) => selectJobsOfKind(state, 'notification_prefs')],
    (serverPrefs, jobs): NotificationPrefs | null =>
        serverPrefs && jobs.reduce((prefs, {write}) => ({...prefs, ...write.changes}), serverPrefs),
);

export const selectInboxPage = createSelector([selectInbox], inbox =>
    inbox === null ? undefined : buildStoredPage(inbox, INBOX_PAGE_SIZE),
);

/**
 * Returns a predicate that omits the entries of blocked people and reported comments, and those about the submissions
 * of a group that the user has left. The server deletes the last too, but an older page has no listener.
 */
export const selectInboxFilter = createSelector(
    [selectBlockedUserIds, selectReportedCommentIds, selectReader],
    (blockedUserIds, reportedCommentIds, reader) =>
        (entry: Notification): boolean => {
            const groupId = 'submission_id' in entry && 'group_id' in entry ? entry.group_id : null;
            const hasLeftGroup = groupId !== null && reader !== null && !reader.group_ids.includes(groupId);
            const isReported = 'comment_id' in entry && reportedCommentIds.includes(entry.comment_id);
            return !hasLeftGroup && !isReported && omitBlockedActors([entry], blockedUserIds).length > 0;
        },
);

export const selectUnreadEntries = createSelector([selectInbox, selectInboxFilter], (inbox, isEntryVisible) =>
    (inbox ?? []).filter(entry => entry.read_at === null && isEntryVisible(entry)),
);
