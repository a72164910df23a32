// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import {createNativeDependencies} from '../src/app/createNativeDependencies';
import {startApp} from '../src/app/startApp';
import {DEV_APP_SETTINGS, DEV_PORTS} from './backend';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from './connectEmulators';
import {createNativeTestSignIn} from './testLogins/nativeTestSignIn';

const dependencies = createNativeDependencies({
    ...DEV_APP_SETTINGS,
    firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
    googleSignIn: createNativeTestSignIn(),
});
connectEmulators(dependencies.firebase, DEV_PORTS);
startApp(dependencies);
