import {AccessibilityInfo} from 'react-native';
import {formatAlertTitle} from '../../entities/timerText';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {dueTimersEnded, selectTimers} from './timersSlice';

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
