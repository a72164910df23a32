import './setUpScreens';
import {render} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {ApplicationMock} from 'react-native-navigation/Mock';
import {SIGNED_IN_USER_KEY} from '../../src/app/sessionManager';
import {startApp} from '../../src/app/startApp';
import {createNativeNavigator} from '../../src/navigation/nativeNavigator';
import {saveSlice} from '../../src/store/persistence';
import {PERSISTED_SLICE_NAMES, rootReducer} from '../../src/store/rootReducer';
import {accountReceived, profileReceived} from '../../src/store/user/userSlice';
import {buildAccount, buildProfile} from './builders';
import {registerCleanup} from './cleanup';
import {connectFirebase, createPhone, signInToFirebase} from './phone';
import {flushUpdates} from './screen';

/** Runs the phone's own `startApp` and navigator. Resolves to the fakes of `phone`, with `kill` and `relaunch`. */
async function runApp(phone, createFirebase) {
    const firebase = await createFirebase();
    const stopApp = startApp({...phone, firebase, navigator: createNativeNavigator()});
    const view = render(<ApplicationMock entryPoint={() => {}} />);
    registerCleanup(stopApp);
    registerCleanup(view.unmount);
    await flushUpdates();

    async function killApp() {
        stopApp();
        view.unmount();
        await deleteApp(firebase.firestore.app);
    }

    async function relaunchApp() {
        await killApp();
        return runApp(phone, createFirebase);
    }

    return {...phone, firebase, kill: killApp, relaunch: relaunchApp};
}

/** Launches the app against the emulators, signed in as `user` (from `createUser`), or signed out when it is null. */
export function launchApp(user, phone = createPhone()) {
    if (user !== null) {
        phone.storage.setItem(SIGNED_IN_USER_KEY, user.id);
    }
    return runApp(phone, async () => {
        const firebase = await connectFirebase(phone.networkMonitor);
        if (user !== null) {
            await signInToFirebase(firebase, user.googleId);
        }
        return firebase;
    });
}

/** Like `launchStalledApp`, with the stored state that results from the user's profile, their account and `actions`. */
export function launchCachedApp(actions = [], phone = createPhone()) {
    const state = [profileReceived(buildProfile()), accountReceived(buildAccount()), ...actions].reduce(
        rootReducer,
        undefined,
    );
    PERSISTED_SLICE_NAMES.forEach(sliceName => saveSlice(phone.storage, 'user-1', sliceName, state[sliceName]));
    return launchStalledApp(phone);
}

/** Launches the app as `user-1` on a stalled network, so no emulator is needed. */
export function launchStalledApp(phone) {
    phone.storage.setItem(SIGNED_IN_USER_KEY, 'user-1');
    phone.networkMonitor.setMode('stalled');
    // On a stalled network, Firebase Auth never reports its user.
    const auth = {currentUser: null, onAuthStateChanged: jest.fn(() => () => {}), signOut: async () => {}};
    return runApp(phone, async () => ({...(await connectFirebase(phone.networkMonitor)), auth}));
}
