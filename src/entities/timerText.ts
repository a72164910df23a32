import {DateTime, Duration} from 'luxon';
import {MAX_TIMER_SECONDS} from './challenge';
import {formatCount} from './text';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from './time';
import {getRemainingMs, MAX_RUNNING_TIMERS, type Timer, type TimerDefinition, type TimerLimit} from './timer';
import {formatClockTime, formatDuration} from './timeText';

export const TIMER_LIMIT_MESSAGES: Record<TimerLimit, string> = {
    running_count: `You can run up to ${MAX_RUNNING_TIMERS} timers at once. Pause or remove one first.`,
    duration: `A timer can run for up to ${(MAX_TIMER_SECONDS * SECOND_MS) / HOUR_MS} hours.`,
};

/** Returns "6:48" or "11:59:30". Rounds up, so that "0:00" shows only at the end. */
export function formatCountdown(remainingMs: number): string {
    const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
    return Duration.fromMillis(roundedMs).toFormat(roundedMs < HOUR_MS ? 'm:ss' : 'h:mm:ss');
}

function formatEndTime(endsAtMs: number, nowMs: number, is24HourClock: boolean): string {
    const isToday = DateTime.fromMillis(endsAtMs).hasSame(DateTime.fromMillis(nowMs), 'day');
    return `Ends ${isToday ? 'at' : 'tomorrow'} ${formatClockTime(endsAtMs, is24HourClock)}`;
}

function formatTimeSinceEnd(elapsedMs: number): string {
    if (elapsedMs < MINUTE_MS) {
        return 'Ended just now';
    }
    if (elapsedMs < DAY_MS) {
        return `Ended ${formatDuration((elapsedMs - (elapsedMs % MINUTE_MS)) / SECOND_MS)} ago`;
    }
    return `Ended ${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}

/** Returns "Ends at 9:48 pm", "Ends tomorrow 9:00 am", "Paused" or "Ended 4 min ago". */
export function formatTimerStatus(timer: Timer, nowMs: number, is24HourClock: boolean): string {
    if (timer.status === 'paused') {
        return 'Paused';
    }
    return getRemainingMs(timer, nowMs) > 0
        ? formatEndTime(timer.ends_at_ms, nowMs, is24HourClock)
        : formatTimeSinceEnd(nowMs - timer.ends_at_ms);
}

export function formatAlertTitle({label}: TimerDefinition): string {
    return `Time's up: ${label}`;
}

/** Returns "Step 4 · 7 min" or "Your timer · 5 min". */
export function formatTimerSource({step_id, step_index, duration_seconds}: TimerDefinition): string {
    return `${step_id === null ? 'Your timer' : `Step ${step_index + 1}`} · ${formatDuration(duration_seconds)}`;
}
