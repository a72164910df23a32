import {DateTime, Settings} from 'luxon';
import {getNextCalendarChangeMs} from '../../../src/entities/release';

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['2027-01-08T23:59', '2027-01-09T00:00-05:00'],
    ['2027-01-09T00:00', '2027-01-09T08:00-05:00'],
    ['2027-01-09T08:00', '2027-01-16T00:00-05:00'],
    ['2027-03-13T12:00', '2027-03-20T00:00-04:00'],
])('getNextCalendarChangeMs at %s in New York returns %s', (localTime, expectedTime) => {
    Settings.defaultZone = 'America/New_York';

    expect(getNextCalendarChangeMs(DateTime.fromISO(localTime).toMillis())).toBe(Date.parse(expectedTime));
});
