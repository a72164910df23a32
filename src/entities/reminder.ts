import {DateTime} from 'luxon';
import {type ChallengeList} from './challenge';
import {type ReminderContent, TOGGLE_BY_KIND} from './notification';
import {type NotificationToggles} from './notificationPrefs';
import {computeStreak, getDisplayedStreak, type Streak} from './streak';
import {DAY_MS, MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES, MINUTE_MS} from './time';
import {addWeeks, getLocalWeekDate, getWeekDate, RELEASE_HOUR, type WeekDate} from './week';

export type ReminderKind = ReminderContent['kind'];

export const FRIDAY_REMINDER_HOUR = 18;

/** The UTC offset of every time zone is a multiple of this. */
export const REMINDER_INTERVAL_MINUTES = 15;

/** The number of weeks, the current one included, for which the phone schedules alerts. */
const SCHEDULED_WEEK_COUNT = 4;

/** Exceeds the 26 hours between the first and the last zone to reach a local time. */
const FIRED_REMINDER_RETENTION_MS = 2 * DAY_MS;

/** The local time of each reminder. `dayIndex` counts from the Saturday that starts the week. */
const REMINDER_TIMES: Record<ReminderKind, {dayIndex: number; hour: number}> = {
    saturday_drop: {dayIndex: 0, hour: RELEASE_HOUR},
    friday_reminder: {dayIndex: 6, hour: FRIDAY_REMINDER_HOUR},
};

export interface DueReminder {
    week_date: WeekDate;
    utc_offset_minutes: number;
}

export interface LocalReminder {
    id: string;
    fires_at_ms: number;
    content: ReminderContent;
}

/** What the phone last synced. */
export interface ReminderState extends Pick<ChallengeList, 'challenges' | 'upcoming_week_dates'> {
    toggles: NotificationToggles;
    streak: Streak;
}

function getReminderMs(kind: ReminderKind, weekStart: DateTime): number {
    const {dayIndex, hour} = REMINDER_TIMES[kind];
    return weekStart.plus({days: dayIndex}).set({hour}).toMillis();
}

/** A person gets at most one reminder with this id, on the phone and in the inbox. */
export function getReminderId(content: ReminderContent): string {
    return `${content.kind}_${content.week_date}`;
}

/** Returns the week and UTC offset for which `kind` is due in the interval that contains `timeMs`, or null for none. */
export function getDueReminder(kind: ReminderKind, timeMs: number): DueReminder | null {
    const intervalStartMs = timeMs - (timeMs % (REMINDER_INTERVAL_MINUTES * MINUTE_MS));
    // At any instant, every zone is in the week of the westernmost offset or in that of the easternmost.
    for (const boundaryOffsetMinutes of [MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES]) {
        const weekDate = getWeekDate(intervalStartMs, boundaryOffsetMinutes);
        const utcReminderMs = getReminderMs(kind, DateTime.fromISO(weekDate, {zone: 'utc'}));
        const offsetMinutes = (utcReminderMs - intervalStartMs) / MINUTE_MS;
        if (offsetMinutes >= MIN_UTC_OFFSET_MINUTES && offsetMinutes <= MAX_UTC_OFFSET_MINUTES) {
            return {week_date: weekDate, utc_offset_minutes: offsetMinutes};
        }
    }
    return null;
}

/** Returns null when `streak` already counts `weekDate`. */
export function buildFridayReminder(streak: Streak, weekDate: WeekDate): ReminderContent | null {
    if (computeStreak(streak, []).counted_weeks.includes(weekDate)) {
        return null;
    }
    return {kind: 'friday_reminder', week_date: weekDate, current_streak: getDisplayedStreak(streak, weekDate)};
}

/** Returns null when `weekDate` has neither a released nor an upcoming challenge. */
function buildSaturdayDrop(state: ReminderState, weekDate: WeekDate): ReminderContent | null {
    const challenge = state.challenges.find(({week_date}) => week_date === weekDate);
    if (challenge === undefined && !state.upcoming_week_dates.includes(weekDate)) {
        return null;
    }
    return {
        kind: 'saturday_drop',
        week_date: weekDate,
        challenge: challenge === undefined ? null : {id: challenge.id, title: challenge.title},
    };
}

/** Returns the alerts that the phone schedules after `nowMs`, in its local zone, earliest first. */
export function listLocalReminders(state: ReminderState, nowMs: number): LocalReminder[] {
    const currentWeekDate = getLocalWeekDate(nowMs);
    const challengeWeekDates = [...state.challenges.map(({week_date}) => week_date), ...state.upcoming_week_dates];
    // Before the week of the first challenge, there is nothing to cook.
    return Array.from({length: SCHEDULED_WEEK_COUNT}, (_, index) => addWeeks(currentWeekDate, index))
        .filter(weekDate => challengeWeekDates.some(challengeWeekDate => challengeWeekDate <= weekDate))
        .flatMap(weekDate => [buildSaturdayDrop(state, weekDate), buildFridayReminder(state.streak, weekDate)])
        .filter(content => content !== null)
        .filter(content => state.toggles[TOGGLE_BY_KIND[content.kind]])
        .map(content => ({
            id: getReminderId(content),
            fires_at_ms: getReminderMs(content.kind, DateTime.fromISO(content.week_date)),
            content,
        }))
        .filter(reminder => reminder.fires_at_ms > nowMs);
}

/**
 * Returns the successor of `schedule`. A reminder that has fired keeps its past time, so it does not fire again when
 * the user travels west and reaches its local time a second time.
 */
export function updateReminderSchedule(
    schedule: LocalReminder[],
    state: ReminderState,
    nowMs: number,
): LocalReminder[] {
    const firedReminders = schedule.filter(
        ({fires_at_ms}) => fires_at_ms <= nowMs && nowMs - fires_at_ms < FIRED_REMINDER_RETENTION_MS,
    );
    const firedIds = firedReminders.map(({id}) => id);
    return [...firedReminders, ...listLocalReminders(state, nowMs).filter(({id}) => !firedIds.includes(id))];
}
