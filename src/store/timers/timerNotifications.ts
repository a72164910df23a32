import {
    ALERT_REPEAT_DELAYS_MS,
    type EndedTimer,
    extendTimer,
    getRemainingMs,
    type RunningTimer,
    type Timer,
} from '../../entities/timer';
import {formatAlertTitle, formatTimerSource} from '../../entities/timerText';
import {formatClockTime} from '../../entities/timeText';
import {MIN_TRIGGER_DELAY_MS, type NotificationResponse} from '../../platform/pushService';
import {type ExpectedNotification, type NotificationSource} from '../alerts/notificationSource';
import {selectIsForeground} from '../connection/connectionSlice';
import {type AppThunk} from '../types';
import {selectTimerById, selectTimers} from './timersSlice';
import {openTimerStep, removeTimer, updateTimer} from './timerThunks';

type UnpausedTimer = RunningTimer | EndedTimer;

/** The id includes the end time, so extending a timer silences its alert and schedules another. */
function getAlertId(timer: UnpausedTimer): string {
    return `alert/${timer.id}/${timer.ends_at_ms}`;
}

function getRepeatId(timer: UnpausedTimer, delayMs: number): string {
    return `${getAlertId(timer)}/repeat/${delayMs}`;
}

function listAlertIds(timer: UnpausedTimer): string[] {
    return [getAlertId(timer), ...ALERT_REPEAT_DELAYS_MS.map(delayMs => getRepeatId(timer, delayMs))];
}

/** The repeats are scheduled with the first alert, because no code may run after it. */
function buildAlerts(timer: UnpausedTimer, is24HourClock: boolean): (ExpectedNotification & {firesAtMs: number})[] {
    const content = {channel: 'timer_alerts', title: formatAlertTitle(timer), data: {timer_id: timer.id}} as const;
    return [
        {...content, id: getAlertId(timer), body: formatTimerSource(timer), firesAtMs: timer.ends_at_ms},
        ...ALERT_REPEAT_DELAYS_MS.map(delayMs => ({
            ...content,
            id: getRepeatId(timer, delayMs),
            body: `Ended at ${formatClockTime(timer.ends_at_ms, is24HourClock)}`,
            firesAtMs: timer.ends_at_ms + delayMs,
            isRepeat: true,
        })),
    ];
}

/** Each timer has its own countdown, so the others remain on the lock screen when one ends and no code runs. */
function buildCountdown(timer: UnpausedTimer, is24HourClock: boolean): ExpectedNotification {
    return {
        id: `countdown/${timer.id}/${timer.ends_at_ms}`,
        channel: 'timer_countdowns',
        title: timer.label,
        body: `Ends at ${formatClockTime(timer.ends_at_ms, is24HourClock)}`,
        data: {timer_id: timer.id},
        firesAtMs: null,
        countdownEndsAtMs: timer.ends_at_ms,
    };
}

/** An alert, its repeats and a lock-screen countdown for each timer that is not paused. */
export const timerNotificationSource: NotificationSource<{timers: Timer[]; isForeground: boolean}> = {
    selectInput: state => ({timers: selectTimers(state), isForeground: selectIsForeground(state)}),
    listExpected({timers, isForeground}, nowMs, is24HourClock) {
        const unpausedTimers = timers.filter(timer => timer.status !== 'paused');
        // The open app plays its own sound, so it cancels each alert just before it fires. Until then the alert stays
        // scheduled, in case the app is killed.
        const alerts = unpausedTimers
            .flatMap(timer => buildAlerts(timer, is24HourClock))
            .map(alert => (isForeground ? {...alert, cancelsAtMs: alert.firesAtMs - MIN_TRIGGER_DELAY_MS} : alert));
        const countdowns = unpausedTimers
            .filter(timer => getRemainingMs(timer, nowMs) > 0)
            .map(timer => buildCountdown(timer, is24HourClock));
        return [...alerts, ...countdowns];
    },
};

/** Does nothing unless `notification` belongs to a stored timer. */
export function applyTimerResponse({action, notification}: NotificationResponse): AppThunk {
    return (dispatch, getState) => {
        const timer = selectTimerById(getState(), notification.data.timer_id ?? '');
        if (timer === undefined) {
            return;
        }
        if (action === 'open') {
            dispatch(openTimerStep(timer));
        } else if (timer.status !== 'paused' && listAlertIds(timer).includes(notification.id)) {
            // The id check ignores a repeated press.
            dispatch(action === 'extend' ? updateTimer(timer.id, extendTimer) : removeTimer(timer));
        }
    };
}
