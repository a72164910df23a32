import {DateTime, Settings} from 'luxon';
import {formatNextRelease, formatPastDay, formatWeekEnd, getNextCalendarChangeMs} from '../../../src/entities/release';

function parseLocalTime(isoTime) {
    return DateTime.fromISO(isoTime).toMillis();
}

beforeEach(() => {
    Settings.defaultZone = 'America/New_York';
});

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['2027-01-08T23:59', '2027-01-09T00:00-05:00'],
    ['2027-01-09T00:00', '2027-01-09T08:00-05:00'],
    ['2027-01-09T08:00', '2027-01-10T00:00-05:00'],
    ['2027-03-14T01:00', '2027-03-15T00:00-04:00'],
])('getNextCalendarChangeMs at %s in New York returns %s', (localTime, expectedTime) => {
    expect(getNextCalendarChangeMs(parseLocalTime(localTime))).toBe(Date.parse(expectedTime));
});

test.each([
    ['2027-01-02T08:00', 'Friday'],
    ['2027-01-07T23:59', 'tomorrow'],
    ['2027-01-08T00:00', 'tonight'],
    ['2027-01-09T00:00', 'Friday'],
])('formatWeekEnd at %s returns "%s"', (localTime, expectedText) => {
    expect(formatWeekEnd(parseLocalTime(localTime))).toBe(expectedText);
});

test.each([
    ['2027-03-13T08:00', 'Next challenge in 7 days'],
    ['2027-03-18T23:59', 'Next challenge in 2 days'],
    ['2027-03-19T00:00', 'Next challenge tomorrow'],
    ['2027-03-20T07:59', 'Next challenge this morning'],
])('formatNextRelease at %s, in a week in which the clocks change, returns "%s"', (localTime, expectedText) => {
    expect(formatNextRelease('2027-03-20', parseLocalTime(localTime))).toBe(expectedText);
});

test.each([
    ['2027-01-10T00:01', 'today'],
    ['2027-01-09T07:00', 'today'],
    ['2027-01-08T23:59', 'yesterday'],
    ['2027-01-03T12:00', 'on Sunday'],
    ['2027-01-02T12:00', 'on 2 January'],
])('formatPastDay of %s on Saturday 9 January returns "%s"', (localTime, expectedText) => {
    expect(formatPastDay(parseLocalTime(localTime), parseLocalTime('2027-01-09T00:00'))).toBe(expectedText);
});
