import notifee, {AlarmType, AndroidNotificationSetting, type Notification, TriggerType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {SECOND_MS} from '../../entities/time';
import {type ListedNotification, type LocalNotification, MIN_TRIGGER_DELAY_MS, type PushService} from '../pushService';
import {createTaskQueue} from '../taskQueue';
import {buildNotifeeNotification, CHANNEL_OPTIONS, readPayload, TIMER_CATEGORY} from './notifeeContent';
import {registerNotifeeHandlers} from './notifeeEvents';

const TIMER_CHANNEL_ID = CHANNEL_OPTIONS.timer_alerts.androidChannel.id;

async function canScheduleExactAlarms(): Promise<boolean> {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Notifee accepts an exact alarm that Android denies, schedules nothing and reports no error. */
async function getAlarmType({channel}: LocalNotification): Promise<AlarmType> {
    if (!(await canScheduleExactAlarms())) {
        return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    }
    // Doze never defers an alarm clock, but the system shows it as the next alarm, which would mislead for a reminder.
    return channel === 'timer_alerts' ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
    const {id, channel, firesAtMs, countdownEndsAtMs} = notification;
    const isIos = Platform.OS === 'ios';
    if (isIos && countdownEndsAtMs !== undefined) {
        return;
    }
    // Each of these is idempotent, and does nothing on the other platform.
    await notifee.createChannel(CHANNEL_OPTIONS[channel].androidChannel);
    await notifee.setNotificationCategories([TIMER_CATEGORY]);
    const alarmType = await getAlarmType(notification);

    if (firesAtMs === null || firesAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(buildNotifeeNotification(notification));
        return;
    }
    await notifee.createTriggerNotification(buildNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        // iOS truncates the timestamp to seconds, which would fire it early.
        timestamp: isIos ? Math.ceil(firesAtMs / SECOND_MS) * SECOND_MS : firesAtMs,
        alarmManager: {type: alarmType},
    });
}

function toListedNotification(notification: Notification, isPending: boolean): ListedNotification | null {
    const payload = readPayload(notification);
    return payload && {...payload, isPending};
}

async function listNotifications(): Promise<ListedNotification[]> {
    // In this order, a trigger that fires between the two calls is not missed, and its displayed entry wins.
    const scheduledEntries = await notifee.getTriggerNotifications();
    const displayedEntries = await notifee.getDisplayedNotifications();
    const pendingEntries = scheduledEntries.filter(
        ({notification}) => !displayedEntries.some(({id}) => id === notification.id),
    );
    return [
        ...pendingEntries.map(({notification}) => toListedNotification(notification, true)),
        ...displayedEntries.map(({notification}) => toListedNotification(notification, false)),
    ].filter(notification => notification !== null);
}

/** Adapts Notifee, which delivers local notifications only and therefore issues no token. */
export function createPushService(): PushService {
    // Android runs Notifee's calls on a thread pool, where a cancellation could overtake the call that it cancels.
    const enqueueTask = createTaskQueue();
    return {
        ...registerNotifeeHandlers(),
        isMutedBySilentMode: Platform.OS === 'ios',
        register: async () => null,
        unregister: () => enqueueTask(() => notifee.cancelAllNotifications()),
        scheduleNotification: notification => enqueueTask(() => scheduleNotification(notification)),
        cancelNotification: id => enqueueTask(() => notifee.cancelNotification(id)),
        listNotifications,
        canScheduleExactAlarms,
        openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
        isTimerChannelBlocked: () => notifee.isChannelBlocked(TIMER_CHANNEL_ID),
        openTimerChannelSettings: () => notifee.openNotificationSettings(TIMER_CHANNEL_ID),
    };
}
