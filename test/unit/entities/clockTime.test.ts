import {Settings} from 'luxon';
import {formatClockTime, formatDateAndTime} from '../../../src/entities/clockTime';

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

test('formatDateAndTime returns the date in the local zone', () => {
    Settings.defaultZone = 'America/New_York';

    expect(formatDateAndTime(Date.parse('2027-01-10T01:30Z'), false)).toBe('Sat 9 Jan, 8:30 pm');
});
