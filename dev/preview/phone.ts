import {initializeApp} from 'firebase/app';
import {browserLocalPersistence} from 'firebase/auth';
import {version} from '../../package.json';
import {startApp} from '../../src/app/startApp';
import {createFirebaseClient} from '../../src/services/firebase';
import {type ColorName, DARK_PALETTE, LIGHT_PALETTE} from '../../src/styles/colors';
import {DEV_APP_SETTINGS} from '../appSettings';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {updateDeviceSettings} from './deviceSettings';
import {getElement} from './dom';
import {installLargeText} from './largeText';
import {createPreviewNavigator} from './navigator/previewNavigator';
import {installOfflineMode} from './offlineMode';
import {appLifecycle} from './standIns/appLifecycle';
import {clipboard} from './standIns/clipboard';
import {dialogs} from './standIns/dialogs';
import {loadFileStore} from './standIns/fileStore';
import {googleSignIn} from './standIns/googleSignIn';
import {imageResizer} from './standIns/imageResizer';
import {keepAwake} from './standIns/keepAwake';
import {incomingUrls, links} from './standIns/links';
import {networkMonitor} from './standIns/networkMonitor';
import {Pager} from './standIns/Pager';
import {permissions} from './standIns/permissions';
import {photoPicker} from './standIns/photoPicker';
import {createPushService} from './standIns/pushService';
import {sharing} from './standIns/sharing';
import {vibration} from './standIns/vibration';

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
        config: {...DEV_APP_SETTINGS, appVersion: version},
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
        vibration,
    }),
);
