import {DateTime} from 'luxon';
import {type Step} from './challenge';
import {computeStreak, type StreakRecord} from './streak';
import {formatCount} from './text';
import {countDaysUntil, MINUTE_MS} from './time';
import {formatClockTime, formatDuration} from './timeText';
import {addWeeks, getLocalWeekDate} from './week';

const READY_TIME_PRECISION_MS = 5 * MINUTE_MS;

function formatDayOffset(timeMs: number, nowMs: number): string {
    const dayCount = countDaysUntil(DateTime.fromMillis(timeMs), nowMs);
    if (dayCount === 0) {
        return '';
    }
    return dayCount === 1 ? ' tomorrow' : ` in ${dayCount} days`;
}

/** Returns "Start now, eat at about 7:05 pm", rounded up to `READY_TIME_PRECISION_MS`. */
export function formatReadyTime(totalMinutes: number, nowMs: number, is24HourClock: boolean): string {
    const readyAtMs = Math.ceil((nowMs + totalMinutes * MINUTE_MS) / READY_TIME_PRECISION_MS) * READY_TIME_PRECISION_MS;
    return `Start now, eat${formatDayOffset(readyAtMs, nowMs)} at about ${formatClockTime(readyAtMs, is24HourClock)}`;
}

/** Returns "5 timers, the longest 10 min". */
export function formatTimerSummary(steps: Step[]): string {
    const durationsSeconds = steps.flatMap(step => step.timer_seconds ?? []);
    if (durationsSeconds.length === 0) {
        return 'No timers';
    }
    const longestDuration = formatDuration(Math.max(...durationsSeconds));
    return durationsSeconds.length === 1
        ? `1 timer of ${longestDuration}`
        : `${durationsSeconds.length} timers, the longest ${longestDuration}`;
}

/** Says what a cook that started at `startedAtMs` does to `streak` when it is completed at `completedAtMs`. */
export function formatStreakOutcome(streak: StreakRecord, startedAtMs: number, completedAtMs: number): string {
    const weekDate = getLocalWeekDate(completedAtMs);
    const weekCount = computeStreak(streak, [...streak.counted_weeks, weekDate]).current_streak;
    const lengthText = formatCount(weekCount, 'week');
    if (streak.counted_weeks.includes(weekDate)) {
        return `You've already cooked this week, so your streak stays at ${lengthText}.`;
    }
    const outcome = weekCount === 1 ? 'starts a new streak' : `takes your streak to ${lengthText}`;
    return getLocalWeekDate(startedAtMs) === addWeeks(weekDate, -1)
        ? `Last week ended on Friday at midnight. This counts for the new week and ${outcome}.`
        : `This ${outcome}.`;
}

/** Says what ending a cook does to its running timers. */
export function formatTimerOutcome(runningTimerCount: number): string {
    return runningTimerCount === 0
        ? 'No timers are running for this dish.'
        : `${formatCount(runningTimerCount, 'timer is', 'timers are')} still running and will be stopped.`;
}
