import {Settings} from 'luxon';
import {formatCookingTimes} from '../../../src/entities/challenge';
import {
    formatClockHour,
    formatClockTime,
    formatDateAndTime,
    formatDuration,
    formatRelativeTime,
} from '../../../src/entities/timeText';

beforeEach(() => {
    Settings.defaultZone = 'utc';
});

test.each([
    ['00:05', false, '12:05 am'],
    ['12:00', false, '12:00 pm'],
    ['17:00', false, '5:00 pm'],
    ['05:00', true, '05:00'],
    ['17:00', true, '17:00'],
])('formatClockTime of %s with is24HourClock %s returns "%s"', (time, is24HourClock, expected) => {
    expect(formatClockTime(Date.parse(`2027-01-09T${time}Z`), is24HourClock)).toBe(expected);
});

test.each([
    [8, false, '8 am'],
    [18, false, '6 pm'],
    [8, true, '08:00'],
])('formatClockHour of %i with is24HourClock %s returns "%s"', (hour, is24HourClock, expected) => {
    expect(formatClockHour(hour, is24HourClock)).toBe(expected);
});

test('formatDateAndTime returns the date in the local zone', () => {
    Settings.defaultZone = 'America/New_York';

    expect(formatDateAndTime(Date.parse('2027-01-10T01:30Z'), false)).toBe('Sat 9 Jan, 8:30 pm');
});

test.each([
    [0, '0 s'],
    [45, '45 s'],
    [90, '1 min 30 s'],
    [3600, '1 h'],
    [93_600, '26 h'],
])('formatDuration of %d seconds returns "%s"', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
});

test('formatCookingTimes of 25 and 70 minutes names both', () => {
    expect(formatCookingTimes({active_minutes: 25, total_minutes: 70})).toBe('Active 25 min · Total 1 h 10 min');
});

test.each([
    ['2027-01-20T12:05', 'Just now'],
    ['2027-01-20T11:42', '18 min'],
    ['2027-01-20T09:30', '2 h'],
    ['2027-01-17T11:00', '3 d'],
    ['2027-01-02T12:00', '2 Jan'],
    ['2026-12-26T12:00', '26 Dec 2026'],
])('formatRelativeTime of %s at noon on 20 January 2027 is "%s"', (isoTime, expected) => {
    expect(formatRelativeTime(Date.parse(isoTime), Date.parse('2027-01-20T12:00'))).toBe(expected);
});
