import {type NotificationPrefs} from '../../entities/notificationPrefs';
import {getUtcOffsetMinutes} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchNotificationPrefs} from '../../services/notifications';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {writeEnqueued} from '../writeQueue/writeQueueSlice';
import {
    notificationPrefsReceived,
    pushTokenReceived,
    selectDevicePushToken,
    selectNotificationPrefs,
} from './notificationsSlice';

/** Stores the preferences, and saves this phone's UTC offset and push token in them at launch and on foreground. */
export function startNotificationPrefsSync(
    store: AppStore,
    {firebase, pushService, userId}: SessionContext,
): Unsubscribe {
    let hasSnapshot = false;

    function saveDeviceFields(): void {
        const prefs = selectNotificationPrefs(store.getState());
        if (prefs === null) {
            return;
        }
        const utc_offset_minutes = getUtcOffsetMinutes(Date.now());
        if (utc_offset_minutes !== prefs.utc_offset_minutes) {
            store.dispatch(writeEnqueued({kind: 'notification_prefs', changes: {utc_offset_minutes}}));
        }
        const push_token = selectDevicePushToken(store.getState());
        if (push_token !== null && push_token !== prefs.push_token) {
            store.dispatch(writeEnqueued({kind: 'notification_prefs', changes: {push_token}}));
        }
    }

    function handlePrefs(prefs: NotificationPrefs | null): void {
        store.dispatch(notificationPrefsReceived(prefs));
        // Saving after every snapshot would make two phones overwrite each other's fields without end.
        if (!hasSnapshot) {
            hasSnapshot = true;
            saveDeviceFields();
        }
    }

    pushService.register().then(
        pushToken => store.dispatch(pushTokenReceived(pushToken)),
        error => console.warn('PushService.register failed', error),
    );
    return combineUnsubscribes(
        watchNotificationPrefs(firebase, userId, {onData: handlePrefs}),
        subscribeToState(store, selectDevicePushToken, saveDeviceFields),
        subscribeToCondition(store, selectIsForeground, saveDeviceFields),
    );
}
