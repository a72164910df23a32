import {type EndedTimer, extendTimer, getRemainingMs, type RunningTimer, type Timer} from '../../entities/timer';
import {formatAlertTitle, formatClockTime, formatTimerSource} from '../../entities/timerText';
import {type NotificationResponse} from '../../platform/pushService';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {type ExpectedNotification, startNotificationSync} from '../alerts/notificationSync';
import {type AppStore, type AppThunk, type SessionContext} from '../types';
import {selectTimerById, selectTimers} from './timersSlice';
import {openTimerStep, removeTimer, updateTimer} from './timerThunks';

/** The id includes the end time, so extending a timer silences its alert and schedules another. */
function getAlertId(timer: RunningTimer | EndedTimer): string {
    return `alert/${timer.id}/${timer.ends_at_ms}`;
}

function buildAlert(timer: RunningTimer | EndedTimer): ExpectedNotification {
    return {
        id: getAlertId(timer),
        channel: 'timer_alerts',
        title: formatAlertTitle(timer),
        body: formatTimerSource(timer),
        data: {timer_id: timer.id},
        firesAtMs: timer.ends_at_ms,
    };
}

/** Each timer has its own countdown, so the others remain on the lock screen when one ends and no code runs. */
function buildCountdown(timer: RunningTimer | EndedTimer): ExpectedNotification {
    return {
        id: `countdown/${timer.id}/${timer.ends_at_ms}`,
        channel: 'timer_countdowns',
        title: timer.label,
        body: `Ends at ${formatClockTime(timer.ends_at_ms)}`,
        data: {timer_id: timer.id},
        firesAtMs: null,
        countdownEndsAtMs: timer.ends_at_ms,
    };
}

function listTimerNotifications(timers: Timer[], nowMs: number): ExpectedNotification[] {
    const unpausedTimers = timers.filter(timer => timer.status !== 'paused');
    return [
        ...unpausedTimers.map(buildAlert),
        ...unpausedTimers.filter(timer => getRemainingMs(timer, nowMs) > 0).map(buildCountdown),
    ];
}

function applyResponse({action, notification}: NotificationResponse): AppThunk {
    return (dispatch, getState) => {
        const timer = selectTimerById(getState(), notification.data.timer_id ?? '');
        if (timer === undefined) {
            return;
        }
        if (action === 'open') {
            dispatch(openTimerStep(timer));
        } else if (timer.status !== 'paused' && notification.id === getAlertId(timer)) {
            // The id check ignores a repeated press.
            dispatch(action === 'extend' ? updateTimer(timer.id, extendTimer) : removeTimer(timer));
        }
    };
}

/** Keeps an alert and a lock-screen countdown for each running timer, and applies the responses to them. */
export function startTimerNotifications(store: AppStore, context: SessionContext): Unsubscribe {
    const sync = startNotificationSync(store, context, {
        channels: ['timer_alerts', 'timer_countdowns'],
        selectInput: selectTimers,
        listExpected: listTimerNotifications,
    });
    return combineUnsubscribes(
        sync.stop,
        context.pushService.subscribeToResponses(response => {
            store.dispatch(applyResponse(response));
            return sync.reconcileNotifications();
        }),
    );
}
