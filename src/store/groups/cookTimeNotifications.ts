import {COOK_TIME_REMINDER_LEAD_MS, type CookTime, getActiveCookTimeMs} from '../../entities/groupCookTime';
import {type NotificationTarget, TOGGLE_BY_KIND} from '../../entities/notification';
import {formatClockTime} from '../../entities/timeText';
import {type ExpectedNotification, type NotificationSource} from '../alerts/notificationSource';
import {selectNotificationPrefs} from '../notifications/notificationsSlice';
import {type RootState} from '../rootReducer';
import {selectCookTimes} from './groupSelectors';

export function selectIsCookTimeReminderOn(state: RootState): boolean {
    return selectNotificationPrefs(state)?.[TOGGLE_BY_KIND.cook_time] !== false;
}

/** A closed app learns of no change, so the text states a plan and not a fact. */
function buildReminder({group_id, group_name, cook_at_ms}: CookTime, is24HourClock: boolean): ExpectedNotification {
    return {
        // With the time in the id, a change also removes a reminder that is already displayed.
        id: `cook_time_reminder_${group_id}_${cook_at_ms}`,
        channel: 'reminders',
        title: `${group_name} planned to cook at ${formatClockTime(cook_at_ms, is24HourClock)}`,
        body: "Tap to check it's still on, then get your ingredients out.",
        data: {type: 'group', group_id} satisfies NotificationTarget,
        firesAtMs: cook_at_ms - COOK_TIME_REMINDER_LEAD_MS,
    };
}

/** Schedules each group's reminder on the phone, so that it arrives while the app is closed. */
export const cookTimeNotificationSource: NotificationSource<CookTime[]> = {
    selectInput: state => (selectIsCookTimeReminderOn(state) ? selectCookTimes(state) : []),
    listExpected: (cookTimes, nowMs, is24HourClock) =>
        cookTimes
            .filter(({cook_at_ms}) => getActiveCookTimeMs(cook_at_ms, nowMs) !== null)
            .map(cookTime => buildReminder(cookTime, is24HourClock)),
};
