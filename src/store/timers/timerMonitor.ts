import {AccessibilityInfo} from 'react-native';
import {formatAlertTitle} from '../../entities/timerText';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore, type SessionContext} from '../types';
import {dueTimersEnded, selectEndedTimers, selectTimers} from './timersSlice';

/** In the background the system's alert vibrates instead. */
function selectShouldVibrate(state: RootState): boolean {
    return selectIsForeground(state) && selectEndedTimers(state).length > 0;
}

/** Marks each timer as ended at its end time, and announces that to screen readers. */
export function startTimerEndDetection(store: AppStore, {pushService}: SessionContext): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function checkTimers(): void {
        clearTimeout(timeoutId);
        const nowMs = Date.now();
        const runningTimers = selectTimers(store.getState()).filter(timer => timer.status === 'running');
        const dueTimers = runningTimers.filter(timer => timer.ends_at_ms <= nowMs);
        const [nextTimer] = runningTimers;
        if (dueTimers.length > 0) {
            AccessibilityInfo.announceForAccessibility(dueTimers.map(formatAlertTitle).join('. '));
            // The change calls this function again, which sets the timeout for the next timer.
            store.dispatch(dueTimersEnded(nowMs));
        } else if (nextTimer !== undefined) {
            timeoutId = setTimeout(checkTimers, nextTimer.ends_at_ms - nowMs);
        }
    }

    const unsubscribe = combineUnsubscribes(
        subscribeToState(store, selectTimers, checkTimers),
        // A timeout is suspended in the background, and does not follow a change of the system's clock.
        subscribeToCondition(store, selectIsForeground, checkTimers),
        pushService.onMessage(checkTimers),
        () => clearTimeout(timeoutId),
    );
    checkTimers();
    return unsubscribe;
}

/** Vibrates until every ended timer is dismissed or extended, whether or not notifications are permitted. */
export function startTimerVibration(store: AppStore, {vibration}: SessionContext): Unsubscribe {
    vibration.setEnabled(selectShouldVibrate(store.getState()));
    return combineUnsubscribes(
        subscribeToState(store, selectShouldVibrate, shouldVibrate => vibration.setEnabled(shouldVibrate)),
        () => vibration.setEnabled(false),
    );
}
