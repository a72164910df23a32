import notifee, {type Event, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
    type NotificationPayload,
    type NotificationResponse,
    type PushService,
    type ResponseListener,
} from '../pushService';
import {createEmitter} from '../subscription';
import {OPEN_ACTION_ID, readPayload} from './notifeeContent';

/** The tap that launches the app can arrive both as an event and as the initial notification. */
const DUPLICATE_WINDOW_MS = 5000;

function getAction({type, detail}: Event): NotificationResponse['action'] | null {
    switch (type) {
        case EventType.PRESS:
            return 'open';
        case EventType.DISMISSED:
            // On Android, Notifee numbers delete intents from 0 in each process. After a kill, the timeout of an
            // older countdown can therefore be reported as the dismissal of a ringing alert.
            return Platform.OS === 'ios' ? 'dismiss' : null;
        case EventType.ACTION_PRESS:
            return detail.pressAction?.id === 'extend' ? 'extend' : 'dismiss';
        default:
            return null;
    }
}

/** Must run while the entry point is evaluated: Android's headless task drops an event that has no handler. */
export function registerNotifeeHandlers(): Pick<PushService, 'onMessage' | 'subscribeToResponses'> {
    const messages = createEmitter<NotificationPayload>();
    const responseListeners = new Set<ResponseListener>();
    let lastResponse = {key: '', receivedAtMs: 0};

    async function emitResponse(response: NotificationResponse): Promise<void> {
        const key = `${response.action}/${response.notification.id}`;
        if (key !== lastResponse.key || Date.now() - lastResponse.receivedAtMs > DUPLICATE_WINDOW_MS) {
            lastResponse = {key, receivedAtMs: Date.now()};
            await Promise.all([...responseListeners].map(listener => listener(response)));
        }
    }

    async function handleEvent(event: Event): Promise<void> {
        const notification = readPayload(event.detail.notification);
        if (notification === null) {
            return;
        }
        const action = getAction(event);
        if (action !== null) {
            await emitResponse({action, notification});
        } else if (event.type === EventType.DELIVERED) {
            messages.emit(notification);
        }
    }

    async function handleInitialNotification(): Promise<void> {
        const detail = await notifee.getInitialNotification();
        // Android also returns a button press that was already handled and, with no pressAction, an old launch intent.
        if (detail?.pressAction?.id === OPEN_ACTION_ID) {
            await handleEvent({type: EventType.PRESS, detail});
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    handleInitialNotification();

    return {
        onMessage: messages.subscribe,
        subscribeToResponses(listener) {
            responseListeners.add(listener);
            return () => {
                responseListeners.delete(listener);
            };
        },
    };
}
