import {DateTime} from 'luxon';
import {z} from 'zod';
import {groupRequestSchema} from './group';
import {countDaysUntil, DAY_MS, DAYS_PER_WEEK, HOUR_MS} from './time';
import {formatClockTime} from './timeText';

export const MAX_COOK_TIME_LEAD_DAYS = 60;
export const COOK_TIME_REMINDER_LEAD_MS = HOUR_MS;

/** A group counts as cooking together for this long after its `cook_at_ms`. */
const COOK_TIME_DURATION_MS = 3 * HOUR_MS;

const DEFAULT_COOK_TIME = {weekday: 7, hour: 17, minute: 0} as const;

/** The input of `setGroupCookTime`. A null `cook_at_ms` cancels. */
export const cookTimeRequestSchema = groupRequestSchema.extend({cook_at_ms: z.int().nullable()});

export type CookTimeRequest = z.infer<typeof cookTimeRequestSchema>;

type CookTimeRefusal = 'in_past' | 'too_far_ahead';

export interface CookTime {
    group_id: string;
    group_name: string;
    cook_at_ms: number;
}

export interface CookTimeResult {
    status: 'saved' | CookTimeRefusal;
}

export const COOK_TIME_REFUSAL_MESSAGES: Record<CookTimeRefusal, string> = {
    in_past: 'That time has passed. Choose a later one',
    too_far_ahead: `Choose a time in the next ${MAX_COOK_TIME_LEAD_DAYS} days`,
};

/** Returns null when `cookAtMs` can be set at `nowMs`. */
export function getCookTimeRefusal(cookAtMs: number, nowMs: number): CookTimeRefusal | null {
    if (cookAtMs <= nowMs) {
        return 'in_past';
    }
    return cookAtMs - nowMs > MAX_COOK_TIME_LEAD_DAYS * DAY_MS ? 'too_far_ahead' : null;
}

/** Returns `cookAtMs` until the cook that it starts is over, and null from then on. */
export function getActiveCookTimeMs(cookAtMs: number | null, nowMs: number): number | null {
    return cookAtMs !== null && nowMs < cookAtMs + COOK_TIME_DURATION_MS ? cookAtMs : null;
}

/** True from the reminder for `cookAtMs` until the cook is over. */
export function isAroundCookTime(cookAtMs: number | null, nowMs: number): boolean {
    return nowMs >= (getActiveCookTimeMs(cookAtMs, nowMs) ?? Infinity) - COOK_TIME_REMINDER_LEAD_MS;
}

/** Returns the next local weekday and time that equal those of `previousCookAtMs`, or else the next Sunday at 17:00. */
export function suggestCookTimeMs(previousCookAtMs: number | null, nowMs: number): number {
    const {weekday, hour, minute} =
        previousCookAtMs === null ? DEFAULT_COOK_TIME : DateTime.fromMillis(previousCookAtMs);
    const now = DateTime.fromMillis(nowMs);
    const thisWeekTime = now
        .plus({days: weekday - now.weekday})
        .set({hour, minute})
        .startOf('minute');
    return (thisWeekTime > now ? thisWeekTime : thisWeekTime.plus({weeks: 1})).toMillis();
}

/** Returns "Cooking together Sunday, 5 pm" in the local zone. From a week ahead, it has the date. */
export function formatCookTime(cookAtMs: number, nowMs: number, is24HourClock: boolean): string {
    if (cookAtMs <= nowMs) {
        return 'Cooking together now';
    }
    const cookDay = DateTime.fromMillis(cookAtMs, {locale: 'en-US'}).startOf('day');
    const dayCount = countDaysUntil(cookDay, nowMs);
    const dayText =
        ['today', 'tomorrow'][dayCount] ?? cookDay.toFormat(dayCount < DAYS_PER_WEEK ? 'cccc' : 'ccc d LLL');
    return `Cooking together ${dayText}, ${formatClockTime(cookAtMs, is24HourClock).replace(':00 ', ' ')}`;
}
