import {createStore} from '../../../src/store/createStore';
import {loadStoredState, saveSlice, startPersistence} from '../../../src/store/persistence';
import {PERSISTED_SLICE_NAMES} from '../../../src/store/rootReducer';
import {selectStorageStatus} from '../../../src/store/storageStatusSlice';
import {profileReceived} from '../../../src/store/user/userSlice';
import {selectJobs, writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildProfile} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';

let storage;

function startStore(...actions) {
    const context = {storage, userId: 'user-1'};
    const store = createStore(context);
    registerCleanup(startPersistence(store, context));
    actions.forEach(action => store.dispatch(action));
    return store;
}

function followTag(tag) {
    return writeEnqueued({kind: 'followed_tag', tag, is_followed: true});
}

function truncateItems(characterCount) {
    storage.items.forEach((json, key) => storage.items.set(key, json.slice(0, -characterCount)));
}

beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    installFakeClock('2027-01-09');
    storage = new FakeStorage();
});

test.each(PERSISTED_SLICE_NAMES)('a truncated %s slice is the only one that is reported as damaged', sliceName => {
    saveSlice(storage, 'user-1', sliceName, {});
    truncateItems(1);

    expect(selectStorageStatus(startStore().getState()).damagedSliceNames).toEqual([sliceName]);
});

test.each(['', 'null', '{}', '{"version":2,"state":null}'])('the stored timers %j load as none', json => {
    storage.setItem('users/user-1/timers', json);

    expect(startStore().getState().timers).toEqual([]);
});

test('a truncated queue keeps the jobs that precede the cut', () => {
    startStore(followTag('rice'), followTag('bread'), followTag('soup'));
    truncateItems(20);

    expect(selectJobs(startStore().getState()).map(job => job.write.tag)).toEqual(['rice', 'bread']);
});

test('a damaged slice is reported at one launch only', () => {
    storage.setItem('users/user-1/timers', '{');
    startStore();

    expect(selectStorageStatus(startStore().getState()).damagedSliceNames).toEqual([]);
});

test('a snapshot that equals the stored slice writes nothing', () => {
    startStore(profileReceived(buildProfile()));

    startStore(profileReceived(buildProfile()), profileReceived(buildProfile()));

    expect(storage.writeCount).toBe(1);
});

test('a change whose save failed is saved once the storage works, with no further change', () => {
    storage.isFailing = true;
    const store = startStore(followTag('rice'));
    jest.advanceTimersByTime(60_000);

    storage.isFailing = false;
    jest.advanceTimersByTime(8000);

    expect(loadStoredState(storage, 'user-1').writeQueue.jobs).toHaveLength(1);
    expect(selectStorageStatus(store.getState()).hasUnsavedChanges).toBe(false);
});
