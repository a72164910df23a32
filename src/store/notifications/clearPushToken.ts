import {saveNotificationPrefs} from '../../services/notifications';
import {applyTimeout} from '../../services/timeout';
import {selectIsOnline} from '../connection/connectionSlice';
import {type AppThunk} from '../types';
import {selectDevicePushToken, selectNotificationPrefs} from './notificationsSlice';

/** The longest that a sign-out waits for the network. */
const CLEAR_TIMEOUT_MS = 3000;

/**
 * Removes this phone's token from the preferences, and leaves another phone's. Never rejects: a token that remains
 * stored reaches nobody after `PushService.unregister`.
 */
export function clearPushToken(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, {firebase, userId}) => {
        const state = getState();
        const pushToken = selectDevicePushToken(state);
        const isStored = pushToken !== null && pushToken === selectNotificationPrefs(state)?.push_token;
        if (!isStored || !selectIsOnline(state)) {
            return;
        }
        try {
            await applyTimeout(saveNotificationPrefs(firebase, userId, {push_token: null}), CLEAR_TIMEOUT_MS);
        } catch (error) {
            console.warn(`Clearing push_token failed for user_id ${userId}`, error);
        }
    };
}
