import {type Permissions} from '../../../src/platform/permissions';
import {
    type ListedNotification,
    type LocalNotification,
    type NotificationResponse,
    type PushService,
} from '../../../src/platform/pushService';
import {createEmitter} from '../../../src/platform/subscription';

type StoredNotification = LocalNotification & ListedNotification;

const STORAGE_KEY = 'preview_notifications';
const POLL_INTERVAL_MS = 250;

function loadNotifications(): StoredNotification[] {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

/** Removes the notification with `id` when `replacement` is null. */
function replaceNotification(id: string, replacement: StoredNotification | null): void {
    const otherNotifications = loadNotifications().filter(notification => notification.id !== id);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(otherNotifications.concat(replacement ?? [])));
}

/**
 * Shows notifications through the browser while the page is open, with no buttons and no countdown. They are kept in
 * localStorage, so they outlast a reload as a phone's outlast the app's process.
 */
export function createPushService(permissions: Permissions): PushService {
    const browserNotificationsById = new Map<string, Notification>();
    const messages = createEmitter<LocalNotification>();
    const responses = createEmitter<NotificationResponse>();

    async function deliverNotification(notification: LocalNotification): Promise<void> {
        const {id, title, body, channel} = notification;
        if ((await permissions.checkPermission('notifications')) !== 'granted') {
            removeNotification(id);
            return;
        }
        replaceNotification(id, {...notification, isPending: false});
        const browserNotification = new Notification(title, {body, requireInteraction: channel === 'timer_alerts'});
        browserNotification.onclick = () => {
            window.focus();
            responses.emit({action: 'open', notification});
        };
        browserNotificationsById.set(id, browserNotification);
        messages.emit(notification);
    }

    function deliverDueNotifications(): void {
        loadNotifications()
            .filter(({isPending, firesAtMs}) => isPending && (firesAtMs === null || firesAtMs <= Date.now()))
            .forEach(deliverNotification);
    }

    function removeNotification(id: string): void {
        replaceNotification(id, null);
        browserNotificationsById.get(id)?.close();
        browserNotificationsById.delete(id);
    }

    setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
    return {
        isMutedBySilentMode: false,
        register: async () => null,
        unregister: async () => loadNotifications().forEach(({id}) => removeNotification(id)),
        onMessage: messages.subscribe,
        async scheduleNotification(notification) {
            if (notification.channel === 'timer_countdowns') {
                return;
            }
            if (notification.channel === 'timer_alerts') {
                Notification.requestPermission();
            }
            removeNotification(notification.id);
            replaceNotification(notification.id, {...notification, isPending: true});
        },
        cancelNotification: async id => removeNotification(id),
        listNotifications: async () => loadNotifications(),
        subscribeToResponses: responses.subscribe,
        isTimerChannelBlocked: async () => false,
        openTimerChannelSettings: async () => {},
        canScheduleExactAlarms: async () => true,
        openExactAlarmSettings: () => permissions.openSettings(),
    };
}
