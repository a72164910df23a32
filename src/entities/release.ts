import {DateTime} from 'luxon';
import {countDaysUntil, DAYS_PER_WEEK} from './time';
import {addWeeks, getLocalReleaseMs, getLocalWeekDate, type WeekDate} from './week';

/** Returns the first instant after `nowMs` at which a day starts or a challenge is released, in local time. */
export function getNextCalendarChangeMs(nowMs: number): number {
    const releaseMs = getLocalReleaseMs(getLocalWeekDate(nowMs));
    return nowMs < releaseMs ? releaseMs : DateTime.fromMillis(nowMs).plus({days: 1}).startOf('day').toMillis();
}

/** Returns when the week of `nowMs` ends. */
export function formatWeekEnd(nowMs: number): 'tonight' | 'tomorrow' | 'Friday' {
    const nextWeekStart = DateTime.fromISO(addWeeks(getLocalWeekDate(nowMs), 1));
    return (['tonight', 'tomorrow'] as const)[countDaysUntil(nextWeekStart, nowMs) - 1] ?? 'Friday';
}

/** Returns "Next challenge in 2 days" for a `weekDate` whose release is after `nowMs`. */
export function formatNextRelease(weekDate: WeekDate, nowMs: number): string {
    const dayCount = countDaysUntil(DateTime.fromISO(weekDate), nowMs);
    return `Next challenge ${['this morning', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`;
}

/** Returns "today", "yesterday", "on Sunday", or "on 3 January" once the weekday would be ambiguous. */
export function formatPastDay(timeMs: number, nowMs: number): string {
    const dateTime = DateTime.fromMillis(timeMs, {locale: 'en-US'});
    const dayCount = Math.max(0, -countDaysUntil(dateTime, nowMs));
    return ['today', 'yesterday'][dayCount] ?? `on ${dateTime.toFormat(dayCount < DAYS_PER_WEEK ? 'cccc' : 'd MMMM')}`;
}
