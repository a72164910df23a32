import {DateTime} from 'luxon';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './time';

/** Returns "Just now", "18 min", "2 h", "3 d", or the date from a week on. A `timeMs` after `nowMs` is "Just now". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
    const elapsedMs = nowMs - timeMs;
    if (elapsedMs < MINUTE_MS) {
        return 'Just now';
    }
    if (elapsedMs < HOUR_MS) {
        return `${Math.floor(elapsedMs / MINUTE_MS)} min`;
    }
    if (elapsedMs < DAY_MS) {
        return `${Math.floor(elapsedMs / HOUR_MS)} h`;
    }
    if (elapsedMs < 7 * DAY_MS) {
        return `${Math.floor(elapsedMs / DAY_MS)} d`;
    }
    const dateTime = DateTime.fromMillis(timeMs, {locale: 'en-US'});
    return dateTime.toFormat(dateTime.year === DateTime.fromMillis(nowMs).year ? 'd MMM' : 'd MMM yyyy');
}
