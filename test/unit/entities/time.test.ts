import {isExpired} from '../../../src/entities/time';

test.each([
    ['a time that was never stored', null, true],
    ['a time exactly maxAgeMs old', 4000, false],
    ['a time older than maxAgeMs', 3999, true],
    ['a time slightly ahead of the clock', 5500, false],
    ['a time more than maxAgeMs ahead of the clock', 6001, true],
])('isExpired for %s', (_description, timeMs, expected) => {
    expect(isExpired(timeMs, 1000, 5000)).toBe(expected);
});
