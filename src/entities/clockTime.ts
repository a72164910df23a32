import {DateTime, type Zone} from 'luxon';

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

/** Returns the local date and time as "Sat 9 Jan, 18:30" or as "Sat 9 Jan, 6:30 pm". */
export function formatDateAndTime(timeMs: number, is24HourClock: boolean): string {
    return `${getLocalTime(timeMs).toFormat('ccc d LLL')}, ${formatClockTime(timeMs, is24HourClock)}`;
}
