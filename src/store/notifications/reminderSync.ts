import {formatNotification, getNotificationTarget} from '../../entities/notification';
import {type LocalReminder, type ReminderState, updateReminderSchedule} from '../../entities/reminder';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {type ExpectedNotification, type NotificationSource} from '../alerts/notificationSource';
import {selectCurrentWeekDate} from '../calendar/calendarSlice';
import {selectChallengeSummaries, selectUpcomingWeekDates} from '../challenges/challengesSlice';
import {selectIsForeground} from '../connection/connectionSlice';
import {isSameJson, subscribeToCondition, subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {selectStreakRecord} from '../streak/streakSelectors';
import {type AppStore} from '../types';
import {selectHasProfile, selectIsSuspended} from '../user/userSlice';
import {reminderScheduleUpdated, selectNotificationPrefs, selectReminderSchedule} from './notificationsSlice';

function selectReminderState(state: RootState): ReminderState | null {
    const toggles = selectNotificationPrefs(state);
    if (toggles === null) {
        return null;
    }
    return {
        toggles,
        streak: selectStreakRecord(state),
        challenges: selectChallengeSummaries(state),
        upcoming_week_dates: selectUpcomingWeekDates(state),
    };
}

/** Omits a Friday reminder whose week is counted or over, which removes it if it is displayed. */
function selectExpectedReminders(state: RootState): LocalReminder[] {
    const currentWeekDate = selectCurrentWeekDate(state);
    const countedWeeks = selectHasProfile(state) ? selectStreakRecord(state).counted_weeks : [];
    return selectReminderSchedule(state).filter(
        ({content: {kind, week_date}}) =>
            kind !== 'friday_reminder' || (week_date >= currentWeekDate && !countedWeeks.includes(week_date)),
    );
}

function buildReminderAlert({id, content, fires_at_ms}: LocalReminder, is24HourClock: boolean): ExpectedNotification {
    return {
        id,
        channel: 'reminders',
        ...formatNotification(content, is24HourClock),
        data: getNotificationTarget(content),
        firesAtMs: fires_at_ms,
    };
}

/** Schedules the Saturday and Friday alerts on the phone, so that they arrive while the app is closed. */
export const reminderNotificationSource: NotificationSource<LocalReminder[]> = {
    selectInput: state => (selectIsSuspended(state) ? [] : selectExpectedReminders(state)),
    listExpected: (schedule, _nowMs, is24HourClock) =>
        schedule.map(reminder => buildReminderAlert(reminder, is24HourClock)),
};

/** Keeps the stored schedule of reminders current. */
export function startReminderSync(store: AppStore): Unsubscribe {
    function refreshSchedule(): void {
        const state = store.getState();
        const reminderState = selectReminderState(state);
        if (reminderState === null) {
            return;
        }
        const storedSchedule = selectReminderSchedule(state);
        const schedule = updateReminderSchedule(storedSchedule, reminderState, Date.now());
        // Every step of a cook recomputes the streak. An equal schedule must cost no storage write or native call.
        if (!isSameJson(schedule, storedSchedule)) {
            store.dispatch(reminderScheduleUpdated(schedule));
        }
    }

    refreshSchedule();
    return combineUnsubscribes(
        subscribeToState(store, selectReminderState, refreshSchedule),
        // The time zone may have changed in the background.
        subscribeToCondition(store, selectIsForeground, refreshSchedule),
    );
}
