import {type Permissions} from '../../../src/platform/permissions';
import {type LocalNotification, type NotificationResponse, type PushService} from '../../../src/platform/pushService';
import {createEmitter} from '../../../src/platform/subscription';

interface Entry {
    notification: LocalNotification;
    timeoutId: ReturnType<typeof setTimeout>;
    browserNotification?: Notification;
}

/** Shows notifications through the browser while the page is open. They have no buttons and no countdown. */
export function createPushService(permissions: Permissions): PushService {
    const entries = new Map<string, Entry>();
    const messages = createEmitter<LocalNotification>();
    const responses = createEmitter<NotificationResponse>();

    async function deliverNotification(entry: Entry): Promise<void> {
        const {notification} = entry;
        if ((await permissions.checkPermission('notifications')) !== 'granted') {
            return;
        }
        messages.emit(notification);
        entry.browserNotification = new Notification(notification.title, {
            body: notification.body,
            requireInteraction: notification.channel === 'timer_alerts',
        });
        entry.browserNotification.onclick = () => {
            window.focus();
            responses.emit({action: 'open', notification});
        };
    }

    function removeEntry(id: string): void {
        clearTimeout(entries.get(id)?.timeoutId);
        entries.get(id)?.browserNotification?.close();
        entries.delete(id);
    }

    return {
        register: async () => null,
        unregister: async () => [...entries.keys()].forEach(removeEntry),
        onMessage: messages.subscribe,
        async scheduleNotification(notification) {
            if (notification.channel === 'timer_countdowns') {
                return;
            }
            if (notification.channel === 'timer_alerts') {
                Notification.requestPermission();
            }
            removeEntry(notification.id);
            const delayMs = (notification.firesAtMs ?? Date.now()) - Date.now();
            // A longer delay overflows setTimeout, which then fires at once.
            const timeoutId = setTimeout(() => deliverNotification(entry), Math.min(delayMs, 2 ** 31 - 1));
            const entry: Entry = {notification, timeoutId};
            entries.set(notification.id, entry);
        },
        cancelNotification: async id => removeEntry(id),
        listNotifications: async () =>
            [...entries.values()].map(({notification}) => ({...notification, hasPendingInexactAlarm: false})),
        subscribeToResponses: responses.subscribe,
        isTimerChannelBlocked: async () => false,
        openTimerChannelSettings: async () => {},
        canScheduleExactAlarms: async () => true,
        openExactAlarmSettings: () => permissions.openSettings(),
    };
}
