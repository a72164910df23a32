import {getCookTimeRefusal} from '../../../src/entities/groupCookTime';
import {DAY_MS} from '../../../src/entities/time';

test.each([
    ['in_past', 0],
    [null, 1],
    [null, 60 * DAY_MS],
    ['too_far_ahead', 60 * DAY_MS + 1],
])('getCookTimeRefusal returns %s for a time %i ms ahead', (expectedRefusal, cookAtMs) => {
    expect(getCookTimeRefusal(cookAtMs, 0)).toBe(expectedRefusal);
});
