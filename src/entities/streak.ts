import {z} from 'zod';
import {DAY_MS} from './time';
import {addWeeks, getWeekDate, type WeekDate, weekDateSchema} from './week';

/** A completion that reaches the server later than this stays in the history but counts no week. */
const MAX_COMPLETION_DELAY_MS = 30 * DAY_MS;

export const streakSchema = z.object({
    current_streak: z.int().nonnegative(),
    best_streak: z.int().nonnegative(),
    last_streak_week: weekDateSchema.nullable(),
});

export type Streak = z.infer<typeof streakSchema>;

export const EMPTY_STREAK: Streak = {current_streak: 0, best_streak: 0, last_streak_week: null};

export interface StreakRecord extends Streak {
    /** Ascending, without duplicates. */
    counted_weeks: WeekDate[];
}

interface Completion {
    completed_at: number;
    utc_offset_minutes: number;
}

/**
 * Returns the week that `completion` counts when it is received at `receivedAtMs`, or null when it counts none.
 * `earliestMs` is the later of the account's creation and the challenge's release.
 */
export function getCountedWeek(completion: Completion, receivedAtMs: number, earliestMs: number): WeekDate | null {
    const completedAtMs = Math.min(completion.completed_at, receivedAtMs);
    if (completedAtMs < earliestMs || receivedAtMs - completedAtMs > MAX_COMPLETION_DELAY_MS) {
        return null;
    }
    return getWeekDate(completedAtMs, completion.utc_offset_minutes);
}

function getImpliedWeeks({current_streak, last_streak_week}: Streak): WeekDate[] {
    if (last_streak_week === null) {
        return [];
    }
    return Array.from({length: current_streak}, (_, index) => addWeeks(last_streak_week, -index));
}

/**
 * Derives the streak from the set of `weekDates` and the weeks that `storedStreak` implies. Because the input is a
 * set, a late, repeated or out-of-order completion gives the same result as completions applied in order.
 */
export function computeStreak(storedStreak: Streak, weekDates: WeekDate[]): StreakRecord {
    const countedWeeks = [...new Set([...getImpliedWeeks(storedStreak), ...weekDates])].sort();
    let currentStreak = 0;
    let bestStreak = storedStreak.best_streak;
    let lastWeek: WeekDate | null = null;
    for (const weekDate of countedWeeks) {
        currentStreak = lastWeek === addWeeks(weekDate, -1) ? currentStreak + 1 : 1;
        bestStreak = Math.max(bestStreak, currentStreak);
        lastWeek = weekDate;
    }
    return {
        current_streak: currentStreak,
        best_streak: bestStreak,
        last_streak_week: lastWeek,
        counted_weeks: countedWeeks,
    };
}

/** Returns 0 once a whole week has passed since `streak.last_streak_week`. */
export function getDisplayedStreak(streak: Streak, currentWeekDate: WeekDate): number {
    const isActive = streak.last_streak_week !== null && streak.last_streak_week >= addWeeks(currentWeekDate, -1);
    return isActive ? streak.current_streak : 0;
}

export function formatStreakTitle(weekCount: number): string {
    return weekCount === 0 ? 'Start a streak' : `${weekCount}-week streak`;
}
