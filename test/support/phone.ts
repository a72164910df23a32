import {randomUUID} from 'node:crypto';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {GoogleAuthProvider, inMemoryPersistence, signInWithCredential} from 'firebase/auth';
import {DEV_APP_SETTINGS, TEST_PORTS} from '../../dev/backend';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../../dev/connectEmulators';
import {buildGoogleIdToken} from '../../dev/testLogins/testLogins';
import {createSharedResource} from '../../src/platform/sharedResource';
import {createFirebaseClient} from '../../src/services/firebase';
import {FakeAppLifecycle} from '../fakes/FakeAppLifecycle';
import {FakeDateTimePicker} from '../fakes/FakeDateTimePicker';
import {FakeFileStore} from '../fakes/FakeFileStore';
import {FakeImageResizer} from '../fakes/FakeImageResizer';
import {FakeLinks} from '../fakes/FakeLinks';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakePager} from '../fakes/FakePager';
import {FakePermissions} from '../fakes/FakePermissions';
import {FakePhotoPicker} from '../fakes/FakePhotoPicker';
import {FakePushService} from '../fakes/FakePushService';
import {FakeStorage} from '../fakes/FakeStorage';
import {registerCleanup} from './cleanup';

function createFakeResource() {
    const setEnabled = jest.fn();
    return {...createSharedResource(setEnabled), setEnabled};
}

/** Returns the fakes of one device. They outlast the app's process, so a test can kill and relaunch the app. */
export function createPhone() {
    const networkMonitor = new FakeNetwork();
    const permissions = new FakePermissions();
    const temporaryFiles = new Map();
    registerCleanup(() => networkMonitor.close());
    return {
        appLifecycle: new FakeAppLifecycle(),
        clipboard: {copyText: jest.fn()},
        clockSettings: {uses24HourClock: jest.fn(() => true)},
        config: {...DEV_APP_SETTINGS, appVersion: '1.0.0 (1)'},
        DateTimePicker: FakeDateTimePicker,
        dialogs: {requestConfirmation: jest.fn(async () => true), showMessage: jest.fn(async () => {})},
        fileStore: new FakeFileStore(temporaryFiles, networkMonitor),
        googleSignIn: {requestIdToken: jest.fn(async () => buildGoogleIdToken(randomUUID()))},
        imageResizer: new FakeImageResizer(temporaryFiles),
        keepAwake: createFakeResource(),
        links: new FakeLinks(),
        networkMonitor,
        Pager: FakePager,
        permissions,
        photoPicker: new FakePhotoPicker(temporaryFiles),
        pushService: new FakePushService(permissions),
        sharing: {shareText: jest.fn(async () => {})},
        storage: new FakeStorage(),
        timerSound: createFakeResource(),
        vibration: createFakeResource(),
    };
}

/** Returns a client whose Firestore and Functions traffic passes through `network`. */
export async function connectFirebase(network) {
    const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
    const firebase = createFirebaseClient(app, inMemoryPersistence);
    connectEmulators(firebase, {
        ...TEST_PORTS,
        firestore: await network.startProxy(TEST_PORTS.firestore),
        functions: await network.startProxy(TEST_PORTS.functions),
    });
    // A test that kills the app has already deleted it.
    registerCleanup(() => getApps().includes(app) && deleteApp(app));
    return firebase;
}

/** Resolves to the user id. */
export async function signInToFirebase({auth}, googleId) {
    const {user} = await signInWithCredential(auth, GoogleAuthProvider.credential(buildGoogleIdToken(googleId)));
    return user.uid;
}
