import {getRetryDelayMs} from '../../../src/entities/retry';
import {REQUEST_TIMEOUT_MS} from '../../../src/services/timeout';

test.each([
    [1, 1000],
    [2, 2000],
    [4, 8000],
    [5000, 8000],
])('getRetryDelayMs after %i failures returns %i', (failureCount, expectedDelayMs) => {
    expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

test('a request that times out is sent again within 25 s', () => {
    expect(REQUEST_TIMEOUT_MS + getRetryDelayMs(5000)).toBeLessThan(25_000);
});
