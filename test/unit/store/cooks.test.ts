import {markCookAbandoned, markCookStopped, recordActivity} from '../../../src/entities/cook';
import {DAY_MS} from '../../../src/entities/time';
import {
    cookReceived,
    expiredCooksRemoved,
    selectCookById,
    selectCookEnding,
    selectCooks,
} from '../../../src/store/cooks/cooksSlice';
import {receiveCook} from '../../../src/store/cooks/cookSync';
import {
    abandonDuplicateCooks,
    finishCook,
    moveCookToStep,
    recordTimerActivity,
    resumeCook,
    resumeInactiveCook,
    startCook,
    stopCook,
} from '../../../src/store/cooks/cookThunks';
import {createStore} from '../../../src/store/createStore';
import {selectTimers, timerSaved} from '../../../src/store/timers/timersSlice';
import {selectSendableJobs} from '../../../src/store/writeQueue/jobOrder';
import {selectJobs, writeDiscarded} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildCompletedCook, buildCook} from '../../support/builders';
import {buildRunningTimer} from '../../support/timerBuilders';

const cook = buildCook();
const stoppedCook = markCookStopped(cook, Date.now());
const dialogs = {showMessage: jest.fn()};

beforeEach(() => dialogs.showMessage.mockClear());

function getStateAfter(...actions) {
    const store = createStore({dialogs, storage: new FakeStorage(), userId: 'user-1'});
    actions.forEach(action => store.dispatch(action));
    return store.getState();
}

function discardFirstJob() {
    return (dispatch, getState) => dispatch(writeDiscarded(selectJobs(getState())[0]));
}

test('startCook twice creates one cook', () => {
    const state = getStateAfter(startCook('flatbread', 4), startCook('flatbread', 4));

    expect(selectCooks(state)).toHaveLength(1);
});

test('several changes to a cook leave one job that holds them all', () => {
    const state = getStateAfter(cookReceived(cook), moveCookToStep(cook.id, 2), finishCook(cook));

    expect(selectJobs(state)).toMatchObject([{write: {cook: {status: 'completed', current_step: 2}}}]);
});

test('moveCookToStep queues nothing for a completed cook', () => {
    const state = getStateAfter(cookReceived(buildCompletedCook()), moveCookToStep(cook.id, 1));

    expect(selectJobs(state)).toEqual([]);
});

test('an older snapshot does not overwrite a queued step change', () => {
    const state = getStateAfter(cookReceived(cook), moveCookToStep(cook.id, 2), receiveCook(recordActivity(cook, 0)));

    expect(selectCookById(state, cook.id)).toMatchObject({status: 'in_progress', current_step: 2});
});

test("queued timer activity does not hide the other phone's earlier step change", () => {
    const state = getStateAfter(
        cookReceived(cook),
        recordTimerActivity(cook.id),
        receiveCook(recordActivity(cook, 0, {current_step: 6})),
    );

    expect(selectCookById(state, cook.id).current_step).toBe(6);
});

test('an older snapshot does not undo a step change whose reply has arrived', () => {
    const state = getStateAfter(receiveCook(recordActivity(cook, 0, {current_step: 2})), receiveCook(cook));

    expect(selectCookById(state, cook.id).current_step).toBe(2);
});

test('a snapshot does not reopen a completed cook', () => {
    const state = getStateAfter(cookReceived(buildCompletedCook()), receiveCook(cook));

    expect(selectCookById(state, cook.id).status).toBe('completed');
});

test.each([
    ['recordTimerActivity', 'abandoned', recordTimerActivity(cook.id)],
    ['moveCookToStep', 'abandoned', moveCookToStep(cook.id, 1)],
    ['resumeCook', 'in_progress', resumeCook(cook.id)],
    ['finishCook', 'completed', finishCook(cook)],
])('%s leaves an abandoned cook %s', (_name, expectedStatus, action) => {
    const state = getStateAfter(cookReceived(markCookAbandoned(cook)), action);

    expect(selectCookById(state, cook.id).status).toBe(expectedStatus);
});

test.each([
    [8, 'in_progress'],
    [6, 'abandoned'],
])(
    'resumeInactiveCook after %d days, and then an abandoned snapshot, leave the cook %s',
    (dayCount, expectedStatus) => {
        const timeMs = Date.now() - dayCount * DAY_MS;
        const oldCook = buildCook({started_at: timeMs, updated_at: timeMs});

        const state = getStateAfter(
            cookReceived(oldCook),
            resumeInactiveCook(cook.id),
            receiveCook(markCookAbandoned(oldCook)),
        );

        expect(selectCookById(state, cook.id).status).toBe(expectedStatus);
    },
);

test('stopCook twice queues one abandonment', () => {
    const state = getStateAfter(cookReceived(cook), stopCook(cook.id), stopCook(cook.id));

    expect(selectJobs(state)).toMatchObject([{write: {cook: {status: 'abandoned', is_stopped: true}}}]);
});

test('stopCook does not undo a completion', () => {
    const state = getStateAfter(cookReceived(buildCompletedCook()), stopCook(cook.id));

    expect(selectCookById(state, cook.id).status).toBe('completed');
});

test('the new cook of a Start over is not sendable before the stopped one is sent', () => {
    const state = getStateAfter(cookReceived(cook), stopCook(cook.id), startCook('flatbread', 4));

    expect(selectSendableJobs(state)).toMatchObject([{write: {cook: {id: 'cook-1'}}}]);
});

describe('with a timer in each of two cooks', () => {
    const setUpActions = [
        cookReceived(cook),
        timerSaved(buildRunningTimer({id: 'own', cook_id: cook.id})),
        timerSaved(buildRunningTimer({id: 'unrelated', cook_id: 'cook-2'})),
    ];

    test.each([
        ['stopCook', stopCook(cook.id), ['unrelated']],
        ['a stop on the other phone', receiveCook(stoppedCook), ['unrelated']],
        ['a Finish on the other phone', receiveCook(buildCompletedCook()), ['unrelated']],
        ['an abandonment for inactivity', receiveCook(markCookAbandoned(cook)), ['own', 'unrelated']],
    ])('%s leaves the expected timers', (_name, action, expectedIds) => {
        const state = getStateAfter(...setUpActions, action);

        expect(
            selectTimers(state)
                .map(timer => timer.id)
                .sort(),
        ).toEqual(expectedIds);
    });

    test('a stop that the other phone reports twice shows one message', () => {
        getStateAfter(...setUpActions, receiveCook(stoppedCook), receiveCook(stoppedCook));

        expect(dialogs.showMessage.mock.calls).toEqual([
            [{title: '1 timer stopped', message: 'You stopped or restarted this recipe on your other phone.'}],
        ]);
    });
});

test.each([
    ['a Finish on this phone', null, [finishCook(cook), receiveCook(buildCompletedCook())]],
    ['an abandonment for inactivity', null, [receiveCook(markCookAbandoned(cook))]],
    ['a stop on this phone', 'ended', [stopCook(cook.id)]],
    ['a Finish on the other phone', 'finished_remotely', [receiveCook(buildCompletedCook())]],
    ['a stop on the other phone', 'stopped_remotely', [receiveCook(stoppedCook)]],
    ['a stop on the other phone and Resume', null, [receiveCook(stoppedCook), resumeCook(cook.id)]],
    [
        'a Start over on the other phone',
        'restarted_remotely',
        [receiveCook(stoppedCook), receiveCook(buildCook({id: 'cook-2'}))],
    ],
])('selectCookEnding after %s returns %s', (_name, expectedEnding, actions) => {
    expect(selectCookEnding(getStateAfter(cookReceived(cook), ...actions), cook.id)).toBe(expectedEnding);
});

test('abandonDuplicateCooks abandons only the earlier of two cooks of one challenge', () => {
    const cooks = [
        buildCook({id: 'earlier', updated_at: 2000}),
        buildCook({id: 'later', updated_at: 3000}),
        buildCook({id: 'unrelated', challenge_id: 'soup', updated_at: 1000}),
    ];

    const state = getStateAfter(...cooks.map(receiveCook), abandonDuplicateCooks());

    expect(selectJobs(state)).toMatchObject([{write: {cook: {id: 'earlier', status: 'abandoned'}}}]);
});

test("discarding a job restores the server's copy of its cook", () => {
    const state = getStateAfter(cookReceived(cook), moveCookToStep(cook.id, 2), discardFirstJob());

    expect(selectCookById(state, cook.id).current_step).toBe(0);
});

test('discarding the job of a cook that was never saved keeps the cook as abandoned', () => {
    const state = getStateAfter(startCook('flatbread', 4), discardFirstJob());

    expect(selectCooks(state)).toMatchObject([{status: 'abandoned'}]);
});

test.each([
    ['completed', 30, 1],
    ['completed', 31, 0],
    ['abandoned', 31, 0],
    ['in_progress', 31, 1],
])('expiredCooksRemoved of one %s cook after %d days leaves %d', (status, dayCount, expectedCount) => {
    const state = getStateAfter(
        cookReceived(buildCook({status, updated_at: 0})),
        expiredCooksRemoved(dayCount * DAY_MS),
    );

    expect(selectCooks(state)).toHaveLength(expectedCount);
});
