import {DateTime} from 'luxon';
import {z} from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const utcOffsetSchema = z.int().min(MIN_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

/** Returns the offset of the local zone at `timeMs`, positive east of Greenwich. */
export function getUtcOffsetMinutes(timeMs: number): number {
    // Adding 0 turns -0 into 0. Firestore stores -0 as a double, which fails the rules' integer check.
    return DateTime.fromMillis(timeMs).offset + 0;
}

/**
 * True when `timeMs` is null or more than `maxAgeMs` from `nowMs`. A time that far ahead has expired too, because it
 * was stored before the phone's clock was set back.
 */
export function isExpired(timeMs: number | null, maxAgeMs: number, nowMs: number): boolean {
    return timeMs === null || Math.abs(nowMs - timeMs) > maxAgeMs;
}

/** Counts the local midnights from `nowMs` to `dateTime`. The count is negative for an earlier day. */
export function countDaysUntil(dateTime: DateTime, nowMs: number): number {
    return Math.round(dateTime.startOf('day').diff(DateTime.fromMillis(nowMs).startOf('day'), 'days').days);
}
