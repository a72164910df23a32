import {HOUR_MS, MINUTE_MS} from '../entities/time';
import {formatRelativeTime} from '../entities/timeText';
import {useNow} from './useNow';

/** Returns the age of `timeMs`, such as "18 min", and renders the caller again as that advances. */
export function useRelativeTime(timeMs: number): string {
    const intervalMs = Date.now() - timeMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    return formatRelativeTime(timeMs, useNow(Math.ceil(timeMs), intervalMs));
}
