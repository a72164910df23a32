import fc from 'fast-check';
import {
    markCookAbandoned,
    markCookCompleted,
    markCookResumed,
    markCookStopped,
    mergeCooks,
    recordActivity,
} from '../../../src/entities/cook';
import {buildCook} from '../../support/builders';

const cook = buildCook({current_step: 3, started_at: 0, updated_at: 0});

function moveToStep(current_step, nowMs) {
    return recordActivity(cook, nowMs, {current_step});
}

test.each([
    ['later timer activity', moveToStep(6, 10), recordActivity(cook, 20), {current_step: 6}],
    ['an earlier step change', moveToStep(6, 20), moveToStep(4, 10), {current_step: 6}],
    ['a later step back', moveToStep(6, 10), moveToStep(2, 20), {current_step: 2}],
    ['later servings', moveToStep(6, 10), recordActivity(cook, 20, {servings: 2}), {current_step: 6, servings: 2}],
    ['a step change after a stop', markCookStopped(cook, 10), moveToStep(4, 20), {status: 'abandoned'}],
    ['a Resume after a stop', markCookStopped(cook, 10), markCookResumed(cook, 20), {status: 'in_progress'}],
    ['a stop after a Finish', markCookCompleted(cook, 10), markCookStopped(cook, 20), {status: 'completed'}],
    ['a second Finish', markCookCompleted(cook, 10), markCookCompleted(cook, 20), {completed_at: 10}],
    ["a duplicate's abandonment", cook, markCookAbandoned(cook), {status: 'abandoned'}],
])('mergeCooks of the server copy and %s', (_name, serverCook, localCook, expectedFields) => {
    expect(mergeCooks(serverCook, localCook)).toMatchObject(expectedFields);
});

test('recordActivity with a clock that is behind replaces the step that the phone had seen', () => {
    const serverCook = moveToStep(6, 5000);

    expect(mergeCooks(serverCook, recordActivity(serverCook, 10, {current_step: 5})).current_step).toBe(5);
});

test('mergeCooks keeps the latest step change in any order of arrival', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({min: 1, max: 50}), {minLength: 1}), timesMs => {
            const mergedCook = timesMs.map(timeMs => moveToStep(timeMs, timeMs)).reduce(mergeCooks, cook);

            expect(mergedCook.current_step).toBe(Math.max(...timesMs));
        }),
    );
});
