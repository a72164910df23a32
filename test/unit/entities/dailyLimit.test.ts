import {formatReachedLimit, getReachedLimit} from '../../../src/entities/dailyLimit';
import {HOUR_MS} from '../../../src/entities/time';
import {buildAccount} from '../../support/builders';

const reachedLimit = {reason: 'daily_limit', usage_kind: 'upload', limited_until: 5 * HOUR_MS};

test.each([
    ['upload', 5 * HOUR_MS - 1, reachedLimit],
    ['upload', 5 * HOUR_MS, null],
    ['comment', 0, null],
])('getReachedLimit of %s at %d returns %j', (usageKind, nowMs, expected) => {
    const account = buildAccount({limited_until: {upload: 5 * HOUR_MS}});

    expect(getReachedLimit(account, usageKind, nowMs)).toEqual(expected);
});

test.each([
    [1, 'in 5 hours'],
    [5 * HOUR_MS - 1, 'in 1 hour'],
    [5 * HOUR_MS, 'now'],
])('formatReachedLimit at %d says to try again %s', (nowMs, expectedTime) => {
    expect(formatReachedLimit(reachedLimit, nowMs)).toBe(`You can upload 250 photos a day. Try again ${expectedTime}.`);
});
