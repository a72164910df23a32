import {initializeApp} from 'firebase/app';
import {browserLocalPersistence} from 'firebase/auth';
import {version} from '../../package.json';
import {startApp} from '../../src/app/startApp';
import {createFirebaseClient} from '../../src/services/firebase';
import {type ColorName, DARK_PALETTE, LIGHT_PALETTE} from '../../src/styles/colors';
import {DEV_APP_SETTINGS} from '../backend';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {updateDeviceSettings} from './deviceSettings';
import {getElement} from './dom';
import {DateTimePicker} from './fakes/DateTimePicker';
import {dialogs} from './fakes/dialogs';
import {loadFileStore} from './fakes/fileStore';
import {googleSignIn} from './fakes/googleSignIn';
import {imageResizer} from './fakes/imageResizer';
import {Pager} from './fakes/Pager';
import {permissions} from './fakes/permissions';
import {photoPicker} from './fakes/photoPicker';
import {createPushService} from './fakes/pushService';
import {keepAwake, timerSound, vibration} from './fakes/sharedResources';
import {appLifecycle, clipboard, incomingUrls, links, networkMonitor, sharing} from './fakes/system';
import {installLargeText} from './largeText';
import {createPreviewNavigator} from './navigator/previewNavigator';
import {installOfflineMode} from './offlineMode';

for (const name of Object.keys(LIGHT_PALETTE) as ColorName[]) {
    document.documentElement.style.setProperty(
        `--${name}`,
        `light-dark(${LIGHT_PALETTE[name]}, ${DARK_PALETTE[name]})`,
    );
}
installOfflineMode();
installLargeText();

const firebase = createFirebaseClient(initializeApp(EMULATOR_FIREBASE_OPTIONS), browserLocalPersistence);
connectEmulators(firebase, BACKEND_PORTS);
const navigator = createPreviewNavigator(getElement('#root'));

window.device = {
    updateSettings: updateDeviceSettings,
    openLink: incomingUrls.emit,
    pressBackButton: navigator.pressBackButton,
};

loadFileStore().then(fileStore =>
    startApp({
        appLifecycle,
        clipboard,
        clockSettings: {
            uses24HourClock: () => !new Intl.DateTimeFormat([], {hour: 'numeric'}).resolvedOptions().hour12,
        },
        config: {...DEV_APP_SETTINGS, appVersion: version},
        DateTimePicker,
        dialogs,
        fileStore,
        firebase,
        googleSignIn,
        imageResizer,
        keepAwake,
        links,
        navigator,
        networkMonitor,
        Pager,
        permissions,
        photoPicker,
        pushService: createPushService(permissions),
        sharing,
        storage: localStorage,
        timerSound,
        vibration,
    }),
);
