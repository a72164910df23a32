import {Settings} from 'luxon';
import {getRemainingMs, startTimer} from '../../../src/entities/timer';
import {formatCountdown, formatTimerStatus} from '../../../src/entities/timerText';
import {buildTimerDefinition} from '../../support/timerBuilders';

const FRIDAY_EVENING_MS = Date.parse('2027-01-08T21:00:00Z');

function startOnFridayEvening(durationSeconds) {
    return startTimer(buildTimerDefinition({duration_seconds: durationSeconds}), FRIDAY_EVENING_MS);
}

beforeEach(() => {
    Settings.defaultZone = 'Europe/London';
});

test.each([
    [0, '0:00'],
    [1, '0:01'],
    [59_001, '1:00'],
    [408_000, '6:48'],
    [3_599_500, '1:00:00'],
    [86_400_000, '24:00:00'],
])('formatCountdown(%i) returns %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
    [420, 0, 'Ends at 9:07 pm'],
    [43_200, 0, 'Ends tomorrow 9:00 am'],
    [43_200, 10_800, 'Ends at 9:00 am'],
    [90, 149, 'Ended just now'],
    [90, 359, 'Ended 4 min ago'],
    [90, 4290, 'Ended 1 h 10 min ago'],
    [90, 200_000, 'Ended 2 days ago'],
])('formatTimerStatus of a %i s timer, %i s after 21:00, returns "%s"', (durationSeconds, elapsedSeconds, expected) => {
    const timer = startOnFridayEvening(durationSeconds);

    expect(formatTimerStatus(timer, FRIDAY_EVENING_MS + elapsedSeconds * 1000, false)).toBe(expected);
});

describe('after the time zone changes from London to Tokyo', () => {
    let timer;

    beforeEach(() => {
        timer = startOnFridayEvening(420);
        Settings.defaultZone = 'Asia/Tokyo';
    });

    test('the countdown is unchanged', () => {
        expect(formatCountdown(getRemainingMs(timer, FRIDAY_EVENING_MS))).toBe('7:00');
    });

    test('formatTimerStatus shows the end time in the new zone', () => {
        expect(formatTimerStatus(timer, FRIDAY_EVENING_MS, true)).toBe('Ends at 06:07');
    });
});
