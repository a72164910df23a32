import {Duration} from 'luxon';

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
