import {DateTime, FixedOffsetZone} from 'luxon';
import {z} from 'zod';
import {DAYS_PER_WEEK} from './time';

/** The calendar date (`yyyy-MM-dd`) of the Saturday that starts a week. String order is chronological order. */
export type WeekDate = string;

export const RELEASE_HOUR = 8;

const SATURDAY = 6;

function parseCalendarDate(isoDate: string): DateTime {
    return DateTime.fromISO(isoDate, {zone: 'utc'});
}

function getLatestSaturday(dateTime: DateTime): WeekDate {
    const elapsedDayCount = (dateTime.weekday - SATURDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const isoDate = dateTime.minus({days: elapsedDayCount}).toISODate();
    if (isoDate === null) {
        throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
    }
    return isoDate;
}

export const weekDateSchema = z.iso
    .date({error: 'Expected a date in the form yyyy-MM-dd', abort: true})
    .refine(isoDate => parseCalendarDate(isoDate).weekday === SATURDAY, 'The date is not a Saturday');

export function getWeekDate(timeMs: number, utcOffsetMinutes: number): WeekDate {
    return getLatestSaturday(DateTime.fromMillis(timeMs, {zone: FixedOffsetZone.instance(utcOffsetMinutes)}));
}

export function getLocalWeekDate(timeMs: number): WeekDate {
    return getLatestSaturday(DateTime.fromMillis(timeMs));
}

export function addWeeks(weekDate: WeekDate, weekCount: number): WeekDate {
    return getLatestSaturday(parseCalendarDate(weekDate).plus({weeks: weekCount}));
}

/** Returns the instant of 08:00 local time on `weekDate`. */
export function getLocalReleaseMs(weekDate: WeekDate): number {
    return DateTime.fromISO(weekDate).set({hour: RELEASE_HOUR}).toMillis();
}

/** Returns the latest week whose local release time `nowMs` has reached. */
export function getReleasedWeekDate(nowMs: number): WeekDate {
    const weekDate = getLocalWeekDate(nowMs);
    return nowMs >= getLocalReleaseMs(weekDate) ? weekDate : addWeeks(weekDate, -1);
}

/** Returns "9 January" in every time zone. */
export function formatWeekDate(weekDate: WeekDate): string {
    return parseCalendarDate(weekDate).toFormat('d MMMM', {locale: 'en-US'});
}

/** Returns "9 Jan" in every time zone. */
export function formatShortWeekDate(weekDate: WeekDate): string {
    return parseCalendarDate(weekDate).toFormat('d MMM', {locale: 'en-US'});
}
