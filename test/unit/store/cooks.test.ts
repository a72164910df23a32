import {DAY_MS} from '../../../src/entities/time';
import {
    cookReceived,
    cooksInProgressReceived,
    expiredCooksRemoved,
    selectActiveCooks,
    selectCookById,
    selectCooks,
} from '../../../src/store/cooks/cooksSlice';
import {abandonDuplicateCooks, finishCook, moveCookToStep, startCook} from '../../../src/store/cooks/cookThunks';
import {createStore} from '../../../src/store/createStore';
import {selectJobs, writeDiscarded} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildCompletedCook, buildCook} from '../../support/builders';

const cook = buildCook();

function getStateAfter(...actions) {
    const store = createStore({storage: new FakeStorage(), userId: 'user-1'});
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

test.each([
    ['an older copy', [cook]],
    ['no copy', []],
])('a snapshot with %s does not overwrite a queued change', (_description, serverCooks) => {
    const state = getStateAfter(cookReceived(cook), moveCookToStep(cook.id, 2), cooksInProgressReceived(serverCooks));

    expect(selectCookById(state, cook.id)).toMatchObject({status: 'in_progress', current_step: 2});
});

test('a snapshot does not reopen a completed cook', () => {
    const state = getStateAfter(cookReceived(buildCompletedCook()), cooksInProgressReceived([cook]));

    expect(selectCookById(state, cook.id).status).toBe('completed');
});

test('a cook that the server no longer lists is not active', () => {
    const state = getStateAfter(cookReceived(cook), cooksInProgressReceived([]));

    expect(selectActiveCooks(state)).toEqual([]);
});

test.each([
    ['moveCookToStep', 'in_progress', moveCookToStep(cook.id, 1)],
    ['finishCook', 'completed', finishCook(cook)],
])('%s makes a cook that the server abandoned %s', (_name, expectedStatus, action) => {
    const state = getStateAfter(cookReceived(cook), cooksInProgressReceived([]), action);

    expect(selectCookById(state, cook.id).status).toBe(expectedStatus);
});

test('abandonDuplicateCooks abandons only the earlier of two cooks of one challenge', () => {
    const cooks = [
        buildCook({id: 'earlier', updated_at: 2000}),
        buildCook({id: 'later', updated_at: 3000}),
        buildCook({id: 'unrelated', challenge_id: 'soup', updated_at: 1000}),
    ];

    const state = getStateAfter(cooksInProgressReceived(cooks), abandonDuplicateCooks());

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
