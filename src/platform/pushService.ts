import {type Unsubscribe} from './subscription';

/** Notifee throws for a past timestamp, and iOS never fires a trigger whose second has begun. */
export const MIN_TRIGGER_DELAY_MS = 2000;

/** Fixes a notification's sound, urgency and buttons. */
export type NotificationChannel = 'timer_alerts' | 'timer_countdowns' | 'reminders' | 'social';

/** The fields that the system returns with every listing and event. */
export interface NotificationPayload {
    id: string;
    channel: NotificationChannel;
    userId: string;
    data: Record<string, string>;
}

export interface LocalNotification extends NotificationPayload {
    /** Plain text, like `body`. */
    title: string;
    body: string;
    /** Null shows the notification at once. */
    firesAtMs: number | null;
    /** The notification counts down to this time and then disappears. iOS has no such notification and shows none. */
    countdownEndsAtMs?: number;
}

export interface ListedNotification extends NotificationPayload {
    /** False once it is displayed. */
    isPending: boolean;
}

export interface NotificationResponse {
    /** `dismiss` is the Dismiss button or, on iOS, a swipe. `extend` is the "+1 min" button of a timer's alert. */
    action: 'open' | 'dismiss' | 'extend';
    notification: NotificationPayload;
}

export type ResponseListener = (response: NotificationResponse) => Promise<void> | void;

export interface PushService {
    /** True on iOS, where the silent switch mutes a timer's alert. Android plays it at the alarm volume. */
    isMutedBySilentMode: boolean;
    /** Resolves to the device's token for remote messages, or null when no push vendor is configured. */
    register(): Promise<string | null>;
    /** Stops delivery to this device, and removes every scheduled and displayed notification. */
    unregister(): Promise<void>;
    /** Calls `listener` with each notification that is delivered while the app runs. */
    onMessage(listener: (notification: NotificationPayload) => void): Unsubscribe;
    /** Replaces any notification with the same id. One that is due within `MIN_TRIGGER_DELAY_MS` is shown at once. */
    scheduleNotification(notification: LocalNotification): Promise<void>;
    /** Removes the notification, whether it is scheduled or displayed. */
    cancelNotification(id: string): Promise<void>;
    /** Resolves to the scheduled and the displayed notifications. */
    listNotifications(): Promise<ListedNotification[]>;
    /**
     * Calls `listener` once for each response, including the one that launched the app. In the background, the process
     * stays alive until the listener's promise settles.
     */
    subscribeToResponses(listener: ResponseListener): Unsubscribe;
    /** Resolves to false when Android denies exact alarms, which is the default from Android 14. */
    canScheduleExactAlarms(): Promise<boolean>;
    openExactAlarmSettings(): Promise<void>;
    /** Resolves to true when the user has turned off the timer alerts alone, which only Android allows. */
    isTimerChannelBlocked(): Promise<boolean>;
    openTimerChannelSettings(): Promise<void>;
}
