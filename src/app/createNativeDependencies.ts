import NativeClipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {type FirebaseOptions, initializeApp} from 'firebase/app';
import {Share} from 'react-native';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import {uses24HourClock} from 'react-native-localize';
import {createNativeNavigator} from '../navigation/nativeNavigator';
import {type GoogleSignIn} from '../platform/googleSignIn';
import {DateTimePicker} from '../platform/native/DateTimePicker';
import {dialogs} from '../platform/native/dialogs';
import {fileStore} from '../platform/native/fileStore';
import {imageResizer} from '../platform/native/imageResizer';
import {networkMonitor} from '../platform/native/networkMonitor';
import {Pager} from '../platform/native/Pager';
import {permissions} from '../platform/native/permissions';
import {photoPicker} from '../platform/native/photoPicker';
import {createPushService} from '../platform/native/pushService';
import {createAppStorage, createCredentialStorage} from '../platform/native/storage';
import {appLifecycle, links} from '../platform/native/system';
import {timerSound} from '../platform/native/timerSound';
import {vibration} from '../platform/native/vibration';
import {createSharedResource} from '../platform/sharedResource';
import {createAuthPersistence} from '../services/authPersistence';
import {type Dependencies} from '../services/dependencies';
import {createFirebaseClient} from '../services/firebase';

/** What differs between the release entry point and the debug one. */
interface NativeSettings {
    invitationUrl: string;
    contactEmail: string;
    firebaseOptions: FirebaseOptions;
    googleSignIn: GoogleSignIn;
}

export function createNativeDependencies({
    invitationUrl,
    contactEmail,
    firebaseOptions,
    googleSignIn,
}: NativeSettings): Dependencies {
    return {
        appLifecycle,
        clipboard: {copyText: text => NativeClipboard.setString(text)},
        clockSettings: {uses24HourClock},
        config: {invitationUrl, appVersion: `${getVersion()} (${getBuildNumber()})`, contactEmail},
        DateTimePicker,
        dialogs,
        fileStore,
        firebase: createFirebaseClient(
            initializeApp(firebaseOptions),
            createAuthPersistence(createCredentialStorage()),
        ),
        googleSignIn,
        imageResizer,
        keepAwake: createSharedResource(isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake())),
        links,
        navigator: createNativeNavigator(),
        networkMonitor,
        Pager,
        permissions,
        photoPicker,
        pushService: createPushService(),
        sharing: {
            async shareText(text) {
                await Share.share({message: text});
            },
        },
        storage: createAppStorage(),
        timerSound,
        vibration,
    };
}
