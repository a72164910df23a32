import fc from 'fast-check';
import {computeStreak, getCountedWeek, getDisplayedStreak} from '../../../src/entities/streak';
import {addWeeks} from '../../../src/entities/week';

const NO_STREAK = {current_streak: 0, best_streak: 0, last_streak_week: null, counted_weeks: []};
const streakOfFive = {current_streak: 5, best_streak: 5, last_streak_week: '2027-01-02'};
const weekListArbitrary = fc.array(
    fc.nat(15).map(weekCount => addWeeks('2026-11-07', weekCount)),
    {maxLength: 20},
);

/** The reference model: the rule for one completion, which holds only when completions arrive in order. */
function applyCompletionInOrder(streak, weekDate) {
    if (streak.last_streak_week === weekDate) {
        return streak;
    }
    const current_streak = streak.last_streak_week === addWeeks(weekDate, -1) ? streak.current_streak + 1 : 1;
    return {
        current_streak,
        best_streak: Math.max(streak.best_streak, current_streak),
        last_streak_week: weekDate,
        counted_weeks: [...streak.counted_weeks, weekDate],
    };
}

test.each([
    ['2026-12-19', 5, 5],
    ['2027-01-02', 5, 5],
    ['2027-01-09', 6, 6],
    ['2027-01-16', 1, 5],
])('computeStreak from 5 as of 2 January with %s returns %d and best %d', (weekDate, current_streak, best_streak) => {
    expect(computeStreak(streakOfFive, [weekDate])).toMatchObject({current_streak, best_streak});
});

test('computeStreak over repeated, unordered completions equals the reference model in order', () => {
    fc.assert(
        fc.property(weekListArbitrary, weekDates => {
            const streak = weekDates.reduce(
                (record, weekDate) => computeStreak(record, [...record.counted_weeks, weekDate]),
                NO_STREAK,
            );

            expect(streak).toEqual([...weekDates].sort().reduce(applyCompletionInOrder, NO_STREAK));
        }),
    );
});

test('computeStreak never lowers best_streak', () => {
    fc.assert(
        fc.property(weekListArbitrary, fc.nat(20), (weekDates, best_streak) => {
            expect(computeStreak({...NO_STREAK, best_streak}, weekDates).best_streak).toBeGreaterThanOrEqual(
                best_streak,
            );
        }),
    );
});

test.each([
    ['2027-01-08T23:50Z', '2027-01-02'],
    ['2027-06-01T12:00Z', '2027-01-09'],
    ['2026-12-11T12:00Z', '2026-12-05'],
    ['2026-12-11T11:59Z', null],
])('getCountedWeek for %s, received on 10 January at 12:00, returns %s', (time, expectedWeek) => {
    const completion = {completed_at: Date.parse(time), utc_offset_minutes: 0};

    expect(getCountedWeek(completion, Date.parse('2027-01-10T12:00Z'), 0)).toBe(expectedWeek);
});

test.each([
    ['2027-01-05T12:00Z', '2027-01-02'],
    ['2027-01-05T12:01Z', null],
])('getCountedWeek for 5 January at 12:00, with earliestMs %s, returns %s', (earliestTime, expectedWeek) => {
    const completion = {completed_at: Date.parse('2027-01-05T12:00Z'), utc_offset_minutes: 0};

    expect(getCountedWeek(completion, Date.parse('2027-01-10T12:00Z'), Date.parse(earliestTime))).toBe(expectedWeek);
});

test.each([
    ['2026-12-26', 5],
    ['2027-01-02', 5],
    ['2027-01-09', 5],
    ['2027-01-16', 0],
])('getDisplayedStreak for 5 as of 2 January in the week of %s returns %d', (weekDate, expectedStreak) => {
    expect(getDisplayedStreak(streakOfFive, weekDate)).toBe(expectedStreak);
});
