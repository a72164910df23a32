import {MINUTE_MS} from '../../../src/entities/time';
import {createAuthPersistence} from '../../../src/services/authPersistence';
import {FakeStorage} from '../../fakes/FakeStorage';
import {installFakeClock} from '../../support/clock';

// Only the SDK's React Native build exports this function, and Jest loads its Node build.
jest.mock('firebase/auth', () => ({getReactNativePersistence: asyncStorage => asyncStorage}));

let persistence;
let storage;

beforeEach(() => {
    installFakeClock(0);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    storage = new FakeStorage();
    storage.isFailing = true;
    persistence = createAuthPersistence(storage);
});

afterEach(() => jest.restoreAllMocks());

test('createAuthPersistence reports no failed save to Firebase Auth', async () => {
    await expect(persistence.setItem('user', 'first')).resolves.toBeUndefined();
});

test.each([
    ['first', 'nothing else', () => {}],
    ['second', 'another save', () => persistence.setItem('user', 'second')],
    [null, 'a removal', () => persistence.removeItem('user')],
])('a storage that has recovered holds %s after a failed save and %s', async (expected, _name, changeItem) => {
    await persistence.setItem('user', 'first');
    jest.advanceTimersByTime(MINUTE_MS);
    storage.isFailing = false;

    await changeItem();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(storage.getItem('user')).toBe(expected);
});
