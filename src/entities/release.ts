import {addWeeks, getLocalReleaseMs, getLocalWeekDate, getLocalWeekStartMs} from './week';

/** Returns the first instant after `nowMs` at which a week starts or a challenge is released, in local time. */
export function getNextCalendarChangeMs(nowMs: number): number {
    const weekDate = getLocalWeekDate(nowMs);
    const releaseMs = getLocalReleaseMs(weekDate);
    return nowMs < releaseMs ? releaseMs : getLocalWeekStartMs(addWeeks(weekDate, 1));
}
