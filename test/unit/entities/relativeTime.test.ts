import {formatRelativeTime} from '../../../src/entities/relativeTime';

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
