import fc from 'fast-check';
import {Settings} from 'luxon';
import {
    formatCookTime,
    getCookTimeRefusal,
    isAroundCookTime,
    suggestCookTimeMs,
} from '../../../src/entities/groupCookTime';
import {DAY_MS, HOUR_MS} from '../../../src/entities/time';

/** A Thursday. New York's clocks change on the Sunday that follows. */
const NOW_MS = Date.parse('2027-03-11T12:00-05:00');

beforeAll(() => {
    Settings.defaultZone = 'America/New_York';
});

test.each([
    ['in_past', 0],
    [null, 1],
    [null, 60 * DAY_MS],
    ['too_far_ahead', 60 * DAY_MS + 1],
])('getCookTimeRefusal returns %s for a time %i ms ahead', (expectedRefusal, cookAtMs) => {
    expect(getCookTimeRefusal(cookAtMs, 0)).toBe(expectedRefusal);
});

test.each([
    ['2027-03-11T12:00-05:00', 'now'],
    ['2027-03-11T23:30-05:00', 'today, 11:30 pm'],
    ['2027-03-12T00:00-05:00', 'tomorrow, 12 am'],
    ['2027-03-14T21:00Z', 'Sunday, 5 pm'],
    ['2027-03-17T17:00-04:00', 'Wednesday, 5 pm'],
    ['2027-03-18T09:00-04:00', 'Thu 18 Mar, 9 am'],
])('formatCookTime shows %s as "%s"', (isoTime, expectedText) => {
    expect(formatCookTime(Date.parse(isoTime), NOW_MS, false)).toBe(`Cooking together ${expectedText}`);
});

test.each([
    [null, '2027-03-14T17:00-04:00'],
    ['2027-03-04T18:30-05:00', '2027-03-11T18:30-05:00'],
    ['2027-02-16T19:00-05:00', '2027-03-16T19:00-04:00'],
])('suggestCookTimeMs follows %s with %s', (previousIsoTime, expectedIsoTime) => {
    expect(suggestCookTimeMs(previousIsoTime && Date.parse(previousIsoTime), NOW_MS)).toBe(Date.parse(expectedIsoTime));
});

test('suggestCookTimeMs returns a time that can be set', () => {
    const timeArbitrary = fc.integer({min: NOW_MS, max: NOW_MS + 365 * DAY_MS});

    fc.assert(
        fc.property(fc.option(timeArbitrary), timeArbitrary, (previousCookAtMs, nowMs) => {
            expect(getCookTimeRefusal(suggestCookTimeMs(previousCookAtMs, nowMs), nowMs)).toBeNull();
        }),
    );
});

test.each([
    [false, -HOUR_MS - 1],
    [true, -HOUR_MS],
    [true, 3 * HOUR_MS - 1],
    [false, 3 * HOUR_MS],
])('isAroundCookTime is %s at %i ms from the start', (expected, elapsedMs) => {
    expect(isAroundCookTime(NOW_MS, NOW_MS + elapsedMs)).toBe(expected);
});
