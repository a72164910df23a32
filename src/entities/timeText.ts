import {DateTime, Duration, type Zone} from 'luxon';
import {DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS} from './time';

/** The app's text is English, so the phone's locale must not change the digits or the names. */
function getLocalTime(timeMs: number, zone?: Zone): DateTime {
    return DateTime.fromMillis(timeMs, {locale: 'en-US', zone});
}

/** Returns the time in `zone`, by default the phone's, as "09:05" or as "9:05 am". */
export function formatClockTime(timeMs: number, is24HourClock: boolean, zone?: Zone): string {
    return getLocalTime(timeMs, zone)
        .toFormat(is24HourClock ? 'HH:mm' : 'h:mm a')
        .toLowerCase();
}

/** Returns "18:00" or "6 pm" for 18. */
export function formatClockHour(hour: number, is24HourClock: boolean): string {
    return getLocalTime(0)
        .set({hour, minute: 0})
        .toFormat(is24HourClock ? 'HH:mm' : 'h a')
        .toLowerCase();
}

/** Returns the local date and time as "Sat 9 Jan, 18:30" or as "Sat 9 Jan, 6:30 pm". */
export function formatDateAndTime(timeMs: number, is24HourClock: boolean): string {
    return `${getLocalTime(timeMs).toFormat('ccc d LLL')}, ${formatClockTime(timeMs, is24HourClock)}`;
}

/** Returns "1 h 10 min" for 4200 and "1 min 30 s" for 90. */
export function formatDuration(totalSeconds: number): string {
    const {hours, minutes, seconds} = Duration.fromObject({seconds: totalSeconds}).shiftTo(
        'hours',
        'minutes',
        'seconds',
    );
    const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`];
    return parts.filter(Boolean).join(' ') || '0 s';
}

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
    if (elapsedMs < DAYS_PER_WEEK * DAY_MS) {
        return `${Math.floor(elapsedMs / DAY_MS)} d`;
    }
    const dateTime = getLocalTime(timeMs);
    return dateTime.toFormat(dateTime.year === DateTime.fromMillis(nowMs).year ? 'd MMM' : 'd MMM yyyy');
}
