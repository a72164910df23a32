import {formatCookingTimes} from '../../../src/entities/challenge';
import {formatDuration} from '../../../src/entities/duration';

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
