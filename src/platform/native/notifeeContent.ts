import {
    AndroidCategory,
    type AndroidChannel,
    AndroidImportance,
    AndroidVisibility,
    type IOSNotificationCategory,
    type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {LIGHT_PALETTE} from '../../styles/colors';
import {type LocalNotification, type NotificationChannel, type NotificationPayload} from '../pushService';

interface ChannelOptions extends Pick<Notification, 'android' | 'ios'> {
    /** Android fixes a channel's settings when it is created. To change them, raise the version in its id. */
    androidChannel: AndroidChannel;
}

/** Notifee launches the main activity for this id, and reports it for a tap on iOS. */
export const OPEN_ACTION_ID = 'default';

const ALARM_SOUND = 'timer_alarm';
export const TIMER_SOUND_FILE_NAME = `${ALARM_SOUND}.wav`;
const ALARM_VIBRATION_PATTERN_MS = [300, 700, 300, 700];
const TIMER_ACTIONS = [
    {id: 'dismiss', title: 'Dismiss'},
    {id: 'extend', title: '+1 min'},
];

export const TIMER_CATEGORY: IOSNotificationCategory = {id: 'timer_alert', actions: TIMER_ACTIONS};

export const CHANNEL_OPTIONS: Record<NotificationChannel, ChannelOptions> = {
    timer_alerts: {
        // TimerAlertChannel.kt has already created this channel, with a sound that uses the alarm volume. The
        // importance is repeated, because creating a channel again can lower it.
        androidChannel: {id: 'timer_alerts_v2', name: 'Timer alerts', importance: AndroidImportance.HIGH},
        android: {
            actions: TIMER_ACTIONS.map(({id, title}) => ({title, pressAction: {id}})),
            category: AndroidCategory.ALARM,
            loopSound: true,
            visibility: AndroidVisibility.PUBLIC,
            // Android 7 has no channels and reads these three from the notification.
            importance: AndroidImportance.HIGH,
            sound: ALARM_SOUND,
            vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
        },
        ios: {
            categoryId: TIMER_CATEGORY.id,
            // The open app cancels an alert before it fires, unless its sign-in has expired and it cannot ring itself.
            foregroundPresentationOptions: {banner: true, list: true, sound: true},
            interruptionLevel: 'timeSensitive',
            sound: TIMER_SOUND_FILE_NAME,
        },
    },
    timer_countdowns: {
        androidChannel: {
            id: 'timer_countdowns_v1',
            name: 'Running timers',
            importance: AndroidImportance.LOW,
            badge: false,
            vibration: false,
        },
        android: {autoCancel: false, ongoing: true, visibility: AndroidVisibility.PUBLIC},
    },
    reminders: {
        androidChannel: {id: 'reminders_v1', name: 'Weekly reminders', sound: 'default'},
        ios: {sound: 'default'},
    },
    social: {
        androidChannel: {id: 'social_v1', name: 'Reactions, comments and group posts', sound: 'default'},
        ios: {sound: 'default'},
    },
};

/** Android parses titles and bodies as HTML. iOS shows them as they are. */
function escapeText(text: string): string {
    return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;') : text;
}

/** The system draws the chronometer and applies the timeout, so both work while the app is not running. */
function buildCountdownOptions(endsAtMs: number): Notification['android'] {
    return {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endsAtMs,
        // Android orders the notifications of one group by sortKey, which puts the earliest end first.
        groupId: 'timer_countdowns',
        sortKey: String(endsAtMs),
        // Notifee throws unless timeoutAfter is positive.
        timeoutAfter: Math.max(1, endsAtMs - Date.now()),
    };
}

export function buildNotifeeNotification(notification: LocalNotification): Notification {
    const {id, channel, userId, data, title, body, countdownEndsAtMs} = notification;
    const {androidChannel, android, ios = {}} = CHANNEL_OPTIONS[channel];
    const payload: NotificationPayload = {id, channel, userId, data};
    return {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: {local_payload: JSON.stringify(payload)},
        android: {
            channelId: androidChannel.id,
            color: LIGHT_PALETTE.primary,
            pressAction: {id: OPEN_ACTION_ID},
            smallIcon: 'ic_notification',
            ...android,
            ...(countdownEndsAtMs !== undefined && buildCountdownOptions(countdownEndsAtMs)),
        },
        ios,
    };
}

/** Returns null for a notification that the app did not build, such as Android's automatic group summary. */
export function readPayload(notification: Notification | undefined): NotificationPayload | null {
    const json = notification?.data?.local_payload;
    return typeof json === 'string' ? JSON.parse(json) : null;
}
