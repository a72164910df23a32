// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import {Platform} from 'react-native';
import {createNativeDependencies} from './src/app/createNativeDependencies';
import {startApp} from './src/app/startApp';
import {createGoogleSignIn} from './src/platform/native/googleSignIn';
import {readSetting} from './src/platform/native/settings';

const googleClientId = readSetting(Platform.OS === 'ios' ? 'GOOGLE_IOS_CLIENT_ID' : 'GOOGLE_ANDROID_CLIENT_ID');

startApp(
    createNativeDependencies({
        invitationUrl: readSetting('INVITATION_URL'),
        contactEmail: readSetting('CONTACT_EMAIL'),
        firebaseOptions: {
            apiKey: readSetting('FIREBASE_API_KEY'),
            appId: readSetting('FIREBASE_APP_ID'),
            projectId: readSetting('FIREBASE_PROJECT_ID'),
        },
        googleSignIn: createGoogleSignIn(googleClientId),
    }),
);
