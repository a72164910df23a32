import {createAuthPersistence} from '../../../src/services/authPersistence';
import {FakeStorage} from '../../fakes/FakeStorage';

// Only the SDK's React Native build exports this function, and Jest loads its Node build.
jest.mock('firebase/auth', () => ({getReactNativePersistence: asyncStorage => asyncStorage}));

afterEach(() => jest.restoreAllMocks());

test('createAuthPersistence reports no failed save to Firebase Auth', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const storage = new FakeStorage();
    storage.isFailing = true;

    await expect(createAuthPersistence(storage).setItem('user', '{}')).resolves.toBeUndefined();
});
