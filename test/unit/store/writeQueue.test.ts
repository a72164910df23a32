import {FirebaseError} from 'firebase/app';
import {saveCook} from '../../../src/services/cooks';
import {NetworkError} from '../../../src/services/errors';
import {saveProfile} from '../../../src/services/users';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {startPersistence} from '../../../src/store/persistence';
import {startQueueProcessor} from '../../../src/store/writeQueue/queueProcessor';
import {selectJobs, writeEnqueued, writeRetried} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildCook} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';

jest.mock('../../../src/services/cooks');
jest.mock('../../../src/services/users');

const REFUSAL = new FirebaseError('permission-denied', 'The rules denied the write');

function startQueue(storage = new FakeStorage()) {
    const context = {storage, userId: 'user-1'};
    const store = createStore(context);
    startPersistence(store, context);
    const stop = startQueueProcessor(store);
    registerCleanup(stop);

    return {
        stop,
        storage,
        getJobs: () => selectJobs(store.getState()),
        async dispatch(...actions) {
            actions.forEach(action => store.dispatch(action));
            await jest.advanceTimersByTimeAsync(0);
        },
    };
}

function changeProfile(changes = {units: 'imperial'}) {
    return writeEnqueued({kind: 'profile', changes});
}

function setConnected(isNetworkConnected) {
    return connectionChanged({isNetworkConnected});
}

function getSentChanges() {
    return saveProfile.mock.calls.map(([, , changes]) => changes);
}

beforeEach(() => {
    jest.useFakeTimers({now: 0});
    saveProfile.mockReset().mockResolvedValue();
    saveCook.mockReset().mockImplementation(async (_firebase, cook) => cook);
});

afterEach(() => jest.useRealTimers());

test('the write queue sends nothing while offline', async () => {
    await startQueue().dispatch(setConnected(false), changeProfile());

    expect(getSentChanges()).toEqual([]);
});

test('the write queue sends offline changes as one write on reconnect', async () => {
    const changes = [changeProfile({units: 'imperial'}), changeProfile({display_name: 'Jo'})];

    await startQueue().dispatch(setConnected(false), ...changes, setConnected(true));

    expect(getSentChanges()).toEqual([{units: 'imperial', display_name: 'Jo'}]);
});

test('the write queue sends a change that was merged into a job in flight', async () => {
    await startQueue().dispatch(changeProfile({units: 'imperial'}), changeProfile({units: 'metric'}));

    expect(getSentChanges()).toEqual([{units: 'imperial'}, {units: 'metric'}]);
});

test('the write queue doubles the retry delay from 1 s up to 8 s', async () => {
    const attemptSeconds = [];
    saveProfile.mockImplementation(async () => {
        attemptSeconds.push(Date.now() / 1000);
        throw new NetworkError();
    });
    await startQueue().dispatch(changeProfile());

    await jest.advanceTimersByTimeAsync(35_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 23, 31]);
});

test.each(['functions/unavailable', 'functions/internal'])(
    'the write queue sends a job within 30 s of the end of 10 minutes of %s',
    async code => {
        saveProfile.mockRejectedValue(new FirebaseError(code, 'Status 503'));
        const queue = startQueue();
        await queue.dispatch(changeProfile());
        await jest.advanceTimersByTimeAsync(600_000);

        saveProfile.mockResolvedValue();
        await jest.advanceTimersByTimeAsync(30_000);

        expect(queue.getJobs()).toEqual([]);
    },
);

test('the write queue keeps a refused job with its error', async () => {
    saveProfile.mockRejectedValue(REFUSAL);
    const queue = startQueue();

    await queue.dispatch(changeProfile());

    expect(queue.getJobs()).toMatchObject([
        {write: {changes: {units: 'imperial'}}, error: {code: 'permission-denied'}},
    ]);
});

test('the write queue completes a refused job after Retry', async () => {
    saveProfile.mockRejectedValueOnce(REFUSAL);
    const queue = startQueue();
    await queue.dispatch(changeProfile());

    await queue.dispatch(writeRetried(queue.getJobs()[0].id));

    expect(queue.getJobs()).toEqual([]);
});

test('a refused job blocks no job that has another ordering key', async () => {
    saveProfile.mockRejectedValue(REFUSAL);
    const queue = startQueue();
    await queue.dispatch(changeProfile());

    await queue.dispatch(writeEnqueued({kind: 'cook', cook: buildCook()}));

    expect(queue.getJobs().map(job => job.write.kind)).toEqual(['profile']);
});

test('the write queue sends a stored job after a restart', async () => {
    const queue = startQueue();
    await queue.dispatch(setConnected(false), changeProfile());
    queue.stop();

    await startQueue(queue.storage).dispatch();

    expect(getSentChanges()).toEqual([{units: 'imperial'}]);
});

test('a stopped write queue schedules no retry', async () => {
    saveProfile.mockRejectedValue(new NetworkError());
    const queue = startQueue();
    await queue.dispatch(changeProfile());

    queue.stop();

    expect(jest.getTimerCount()).toBe(0);
});
