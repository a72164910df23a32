import {formatReadyTime, formatStreakOutcome, formatTimerSummary} from '../../../src/entities/cookText';
import {computeStreak} from '../../../src/entities/streak';
import {buildStep} from '../../support/builders';

const parseLocalTime = isoTime => new Date(isoTime).getTime();

test.each([
    [35, '2027-01-09T18:30', 'Start now, eat at about 7:05 pm'],
    [35, '2027-01-09T18:31', 'Start now, eat at about 7:10 pm'],
    [35, '2027-01-09T23:22', 'Start now, eat tomorrow at about 12:00 am'],
    [965, '2027-01-09T18:00', 'Start now, eat tomorrow at about 10:05 am'],
    [2880, '2027-01-09T18:00', 'Start now, eat in 2 days at about 6:00 pm'],
])('formatReadyTime for %d minutes from %s returns "%s"', (totalMinutes, now, expected) => {
    expect(formatReadyTime(totalMinutes, parseLocalTime(now), false)).toBe(expected);
});

test.each([
    [[null], 'No timers'],
    [[null, 90], '1 timer of 1 min 30 s'],
    [[600, null, 90], '2 timers, the longest 10 min'],
])('formatTimerSummary for timer_seconds %j returns "%s"', (durationsSeconds, expected) => {
    expect(formatTimerSummary(durationsSeconds.map(timer_seconds => buildStep({timer_seconds})))).toBe(expected);
});

describe('formatStreakOutcome for a cook that started on Friday 8 January at 23:00, with a streak of 3', () => {
    test.each([
        ['2026-12-26', '2027-01-08T23:59', 'This takes your streak to 4 weeks.'],
        ['2026-12-19', '2027-01-08T23:59', 'This starts a new streak.'],
        ['2027-01-02', '2027-01-08T23:59', "You've already cooked this week, so your streak stays at 3 weeks."],
        [
            '2026-12-26',
            '2027-01-09T00:01',
            'Last week ended on Friday at midnight. This counts for the new week and starts a new streak.',
        ],
        [
            '2027-01-02',
            '2027-01-09T00:01',
            'Last week ended on Friday at midnight. This counts for the new week and takes your streak to 4 weeks.',
        ],
    ])('as of the week of %s, completed at %s, returns "%s"', (last_streak_week, completedAt, expected) => {
        const streak = computeStreak({current_streak: 3, best_streak: 3, last_streak_week}, []);

        expect(formatStreakOutcome(streak, parseLocalTime('2027-01-08T23:00'), parseLocalTime(completedAt))).toBe(
            expected,
        );
    });
});
