import fc from 'fast-check';
import {
    formatJoinRefusal,
    getJoinEligibility,
    getRecentFailureTimes,
    getRetryAfterMs,
} from '../../../src/entities/groupJoin';
import {buildGroup, buildIds} from '../../support/groupBuilders';

test.each([
    ['joinable', 99, buildIds('other', 24)],
    ['group_full', 100, []],
    ['too_many_groups', 1, buildIds('other', 25)],
    ['already_member', 100, ['group-1', ...buildIds('other', 24)]],
])('getJoinEligibility returns %s at its limit', (expectedStatus, memberCount, groupIds) => {
    expect(getJoinEligibility(buildGroup({member_count: memberCount}), groupIds)).toBe(expectedStatus);
});

test('getRecentFailureTimes omits a failure that is one hour old', () => {
    expect(getRecentFailureTimes([0, 1], 3_600_000)).toEqual([1]);
});

test.each([
    [0, 9, 0],
    [3_000_000, 10, 600_000],
    [0, 10, 3_600_000],
])('getRetryAfterMs returns %i for %i failures %i ms ago', (expectedMs, failureCount, nowMs) => {
    expect(getRetryAfterMs(Array(failureCount).fill(0), nowMs)).toBe(expectedMs);
});

test('getRetryAfterMs returns 0 once the time that it returned has elapsed', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(3_600_000), {minLength: 10, maxLength: 10}), failureTimesMs => {
            const retryTimeMs = 3_600_000 + getRetryAfterMs(failureTimesMs, 3_600_000);

            expect(getRetryAfterMs(failureTimesMs, retryTimeMs)).toBe(0);
        }),
    );
});

test.each([
    [{status: 'invalid_code'}, "That code doesn't match a group"],
    [{status: 'group_full'}, 'This group is full'],
    [{status: 'too_many_groups'}, 'You can be in up to 25 groups. Leave one to make room'],
    [{status: 'rate_limited', retry_after_ms: 1}, "That's 10 wrong codes in an hour. Try again in 1 minute"],
    [{status: 'rate_limited', retry_after_ms: 61_000}, "That's 10 wrong codes in an hour. Try again in 2 minutes"],
])('formatJoinRefusal formats %j as %j', (refusal, expectedText) => {
    expect(formatJoinRefusal(refusal)).toBe(expectedText);
});
