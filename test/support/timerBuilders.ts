import {startTimer} from '../../src/entities/timer';

/** The timer of the first step of `buildChallenge()`, in the cook of `buildCook()`. */
export function buildTimerDefinition(overrides = {}) {
    return {
        id: 'cook-1/knead',
        cook_id: 'cook-1',
        step_id: 'knead',
        step_index: 0,
        label: 'Knead',
        duration_seconds: 90,
        ...overrides,
    };
}

export function buildRunningTimer(overrides = {}) {
    return startTimer(buildTimerDefinition(overrides), Date.now());
}

export function buildCustomTimer(label, durationSeconds = 90) {
    return buildRunningTimer({id: label, label, step_id: null, duration_seconds: durationSeconds});
}
