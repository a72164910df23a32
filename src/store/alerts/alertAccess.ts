import {type Unsubscribe} from '../../platform/subscription';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition} from '../observers';
import {type AppStore, type AppThunk} from '../types';
import {alertAccessChanged, selectAlertAccess} from './alertAccessSlice';

function refreshAlertAccess(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {permissions, pushService}) => {
        const hasNotificationPermission = (await permissions.checkPermission('notifications')) === 'granted';
        const hasExactAlarms = await pushService.canScheduleExactAlarms();
        const isTimerChannelBlocked = await pushService.isTimerChannelBlocked();
        dispatch(alertAccessChanged({hasNotificationPermission, hasExactAlarms, isTimerChannelBlocked}));
    };
}

/** Reads the settings at launch and on each return to the foreground, which follows any visit to the system settings. */
export function startAlertAccessMonitor(store: AppStore): Unsubscribe {
    store.dispatch(refreshAlertAccess());
    return subscribeToCondition(store, selectIsForeground, () => store.dispatch(refreshAlertAccess()));
}

/** Shows `reason` before the system's prompt, which iOS shows only once. Does nothing when no prompt can be shown. */
export function offerNotificationPermission(reason: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {dialogs, permissions}) => {
        const isAccepted =
            (await permissions.checkPermission('notifications')) === 'requestable' &&
            (await dialogs.requestConfirmation({
                title: 'Turn on notifications?',
                message: reason,
                confirmLabel: 'Continue',
                cancelLabel: 'Not now',
            }));
        if (isAccepted) {
            await permissions.requestPermission('notifications');
        }
        await dispatch(refreshAlertAccess());
    };
}

/** Shows the system's prompt, or opens the system settings when only they can grant the permission. */
export function enableNotifications(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {dialogs, permissions}) => {
        // After a request, `blocked` can mean that the user has just declined, so the settings do not open unasked.
        const shouldOpenSettings =
            (await permissions.checkPermission('notifications')) === 'blocked' ||
            ((await permissions.requestPermission('notifications')) === 'blocked' &&
                (await dialogs.requestConfirmation({
                    title: 'Notifications are off',
                    message: "You can turn them on in your phone's settings.",
                    confirmLabel: 'Open settings',
                    cancelLabel: 'Not now',
                })));
        if (shouldOpenSettings) {
            await permissions.openSettings();
        }
        await dispatch(refreshAlertAccess());
    };
}

/** Offers each setting that a timer's alert needs and lacks. Only the first call has any effect. */
function offerTimerAlertAccess(): AppThunk<Promise<void>> {
    return async (dispatch, getState, {dialogs, pushService}) => {
        if (selectAlertAccess(getState()).wasOfferedForTimers) {
            return;
        }
        dispatch(alertAccessChanged({wasOfferedForTimers: true}));
        await dispatch(
            offerNotificationPermission(
                "Your timer is running. With notifications on, it rings even when your phone is locked or you're in another app.",
            ),
        );
        const {hasNotificationPermission, hasExactAlarms} = selectAlertAccess(getState());
        if (!hasNotificationPermission || hasExactAlarms) {
            return;
        }
        const isAccepted = await dialogs.requestConfirmation({
            title: 'Ring right on time?',
            message: 'Your timer is running, but it may ring late until you allow “Alarms & reminders” for Sautéday.',
            confirmLabel: 'Open settings',
            cancelLabel: 'Not now',
        });
        if (isAccepted) {
            await pushService.openExactAlarmSettings();
        }
    };
}

/** Shows its message once, on a phone whose silent mode mutes the alerts that it is permitted to show. */
function explainSilentMode(): AppThunk {
    return (dispatch, getState, {dialogs, pushService}) => {
        const {hasNotificationPermission, wasSilentModeExplained} = selectAlertAccess(getState());
        if (pushService.isMutedBySilentMode && hasNotificationPermission && !wasSilentModeExplained) {
            dispatch(alertAccessChanged({wasSilentModeExplained: true}));
            dialogs.showMessage({
                title: 'Is your iPhone on silent?',
                message:
                    'On silent, a timer rings only while Sautéday is open. Turn silent mode off before you lock your phone or switch apps.',
            });
        }
    };
}

/** At the first timer, takes the user through whatever could keep its alert from being heard. */
export function prepareTimerAlerts(): AppThunk<Promise<void>> {
    return async dispatch => {
        await dispatch(offerTimerAlertAccess());
        dispatch(explainSilentMode());
    };
}
