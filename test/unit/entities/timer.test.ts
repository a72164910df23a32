import fc from 'fast-check';
import {
    defineStepTimer,
    endTimerIfDue,
    extendTimer,
    findExceededLimit,
    getRemainingFraction,
    getRemainingMs,
    pauseTimer,
    resumeTimer,
    startTimer,
} from '../../../src/entities/timer';
import {buildStep} from '../../support/builders';
import {buildTimerDefinition} from '../../support/timerBuilders';

const runningTimer = startTimer(buildTimerDefinition({duration_seconds: 420}), 0);

test.each([
    [0, 420_000],
    [300_000, 120_000],
    [420_000, 0],
    [900_000, 0],
])('getRemainingMs of a 420 s timer after %i ms returns %i', (nowMs, expected) => {
    expect(getRemainingMs(runningTimer, nowMs)).toBe(expected);
});

test('getRemainingFraction stays at 1 when the clock is set back', () => {
    expect(getRemainingFraction(runningTimer, -60_000)).toBe(1);
});

test('resumeTimer restores the remaining time after a pause of any length', () => {
    fc.assert(
        fc.property(fc.nat(419_999), fc.nat(), (pausedAtMs, pauseMs) => {
            const resumedAtMs = pausedAtMs + pauseMs;
            const timer = resumeTimer(pauseTimer(runningTimer, pausedAtMs), resumedAtMs);

            expect(getRemainingMs(timer, resumedAtMs)).toBe(420_000 - pausedAtMs);
        }),
    );
});

test('pauseTimer does not pause a timer that is due', () => {
    expect(pauseTimer(runningTimer, 420_000).status).toBe('running');
});

test.each([
    ['running', runningTimer, 100_000, {status: 'running', ends_at_ms: 480_000}],
    ['paused', pauseTimer(runningTimer, 20_000), 100_000, {status: 'paused', remaining_ms: 460_000}],
    ['ended', endTimerIfDue(runningTimer, 600_000), 600_000, {status: 'running', ends_at_ms: 660_000}],
])('extendTimer adds a full minute to a timer that is %s', (_status, timer, nowMs, expected) => {
    expect(extendTimer(timer, nowMs)).toMatchObject(expected);
});

test('defineStepTimer labels a timer with its step number when the step has no timer_label', () => {
    expect(defineStepTimer('cook-1', 3, buildStep({timer_seconds: 60})).label).toBe('Step 4');
});

describe('findExceededLimit', () => {
    const tenTimers = Array.from({length: 10}, (_, index) => ({...runningTimer, id: `timer-${index}`}));
    const dayTimer = startTimer(buildTimerDefinition({duration_seconds: 86_400}), 0);

    test.each([
        ['a tenth running timer', null, runningTimer, tenTimers.slice(1)],
        ['an eleventh running timer', 'running_count', runningTimer, tenTimers],
        ['an extension of one of ten timers', null, extendTimer(tenTimers[0], 0), tenTimers],
        ['a timer beside ten paused ones', null, runningTimer, tenTimers.map(timer => pauseTimer(timer, 0))],
        ['24 hours', null, dayTimer, []],
        ['24 hours and a minute', 'duration', extendTimer(dayTimer, 0), []],
    ])('for %s returns %s', (_description, expected, timer, storedTimers) => {
        expect(findExceededLimit(timer, storedTimers, 0)).toBe(expected);
    });
});
