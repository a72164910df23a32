import fc from 'fast-check';
import {DateTime, Settings} from 'luxon';
import {DAY_MS, getUtcOffsetMinutes, MINUTE_MS} from '../../../src/entities/time';
import {
    addWeeks,
    formatWeekDate,
    getLocalReleaseMs,
    getLocalWeekDate,
    getReleasedWeekDate,
    getWeekDate,
    weekDateSchema,
} from '../../../src/entities/week';

const ZONES = [
    'UTC',
    'America/Los_Angeles',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Auckland',
    'Pacific/Kiritimati',
];
const timeArbitrary = fc.integer({min: Date.UTC(2026, 0, 1), max: Date.UTC(2036, 0, 1)});

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['2027-01-09', true],
    ['2027-01-08', false],
    ['2027-02-30', false],
    ['2027-01-09T00:00:00Z', false],
])('weekDateSchema reports the validity of %s as %s', (text, isValid) => {
    expect(weekDateSchema.safeParse(text).success).toBe(isValid);
});

test.each([
    ['2027-01-08T23:59:59.999Z', 0, '2027-01-02'],
    ['2027-01-09T00:00Z', 0, '2027-01-09'],
    ['2027-01-09T00:00+05:45', 345, '2027-01-09'],
    ['2027-01-08T23:30-10:00', -600, '2027-01-02'],
    ['2027-01-01T12:00Z', 0, '2026-12-26'],
])('getWeekDate puts %s at offset %d in the week of %s', (time, offsetMinutes, expectedWeek) => {
    expect(getWeekDate(Date.parse(time), offsetMinutes)).toBe(expectedWeek);
});

test.each([
    ['America/Los_Angeles', '2027-01-09T07:59-08:00', '2027-01-02'],
    ['America/Los_Angeles', '2027-01-09T08:00-08:00', '2027-01-09'],
    ['America/New_York', '2027-03-20T07:59-04:00', '2027-03-13'],
    ['America/New_York', '2027-03-20T08:00-04:00', '2027-03-20'],
    ['Pacific/Auckland', '2027-01-09T08:00+13:00', '2027-01-09'],
])('getReleasedWeekDate in %s at %s returns %s', (zone, time, expectedWeek) => {
    Settings.defaultZone = zone;

    expect(getReleasedWeekDate(Date.parse(time))).toBe(expectedWeek);
});

test.each([
    ['Europe/London', '2027-01-09', 0],
    ['Europe/London', '2027-07-10', 60],
    ['America/Los_Angeles', '2027-01-09', -480],
])('getUtcOffsetMinutes in %s on %s returns %d', (zone, date, expectedMinutes) => {
    Settings.defaultZone = zone;

    expect(getUtcOffsetMinutes(Date.parse(date))).toBe(expectedMinutes);
});

test.each([
    ['2026-12-26', 1, '2027-01-02'],
    ['2028-03-04', -1, '2028-02-26'],
])('addWeeks moves %s by %d to %s', (weekDate, weekCount, expectedWeek) => {
    expect(addWeeks(weekDate, weekCount)).toBe(expectedWeek);
});

test('getWeekDate returns a Saturday less than seven days before the local time', () => {
    fc.assert(
        fc.property(timeArbitrary, fc.integer({min: -720, max: 840}), (timeMs, offsetMinutes) => {
            const weekDate = weekDateSchema.parse(getWeekDate(timeMs, offsetMinutes));
            const elapsedMs = timeMs + offsetMinutes * MINUTE_MS - Date.parse(weekDate);

            expect(Math.floor(elapsedMs / (7 * DAY_MS))).toBe(0);
        }),
    );
});

describe.each(ZONES)('in %s', zone => {
    const weekArbitrary = timeArbitrary.map(timeMs => getWeekDate(timeMs, 0));

    beforeEach(() => {
        Settings.defaultZone = zone;
    });

    test('formatWeekDate returns the calendar date', () => {
        expect(formatWeekDate('2027-01-09')).toBe('9 January');
    });

    test.each([
        ['getLocalWeekDate', getLocalWeekDate, weekDate => DateTime.fromISO(weekDate).toMillis()],
        ['getReleasedWeekDate', getReleasedWeekDate, getLocalReleaseMs],
    ])('%s changes exactly at its boundary', (_, getWeek, getBoundaryMs) => {
        fc.assert(
            fc.property(weekArbitrary, weekDate => {
                const boundaryMs = getBoundaryMs(weekDate);

                expect([getWeek(boundaryMs - 1), getWeek(boundaryMs)]).toEqual([addWeeks(weekDate, -1), weekDate]);
            }),
        );
    });
});
