import {createEmitter} from '../../../src/platform/subscription';
import {
    type AppLifecycle,
    type Clipboard,
    type Links,
    type NetworkMonitor,
    type Sharing,
} from '../../../src/platform/system';
import {getDeviceSettings, subscribeToDeviceSetting} from '../deviceSettings';
import {dialogs} from './dialogs';
import {showPrompt} from './showPrompt';

export const appLifecycle: AppLifecycle = {
    isForeground: () => !getDeviceSettings().isInBackground,
    subscribeToForeground: listener =>
        subscribeToDeviceSetting('isInBackground', isInBackground => listener(!isInBackground)),
};

export const networkMonitor: NetworkMonitor = {
    subscribeToNetwork(listener) {
        if (getDeviceSettings().isOffline) {
            listener(false);
        }
        return subscribeToDeviceSetting('isOffline', isOffline => listener(!isOffline));
    },
};

export const incomingUrls = createEmitter<string>();

/** `phone.html?link=URL` launches the app from a link. */
export const links: Links = {
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribeToUrls: incomingUrls.subscribe,
    openUrl: url => dialogs.showMessage({title: 'A phone opens this in another app', message: url}),
};

export const clipboard: Clipboard = {
    copyText: text => navigator.clipboard.writeText(text),
};

const SHARE_CHOICES = [
    {label: 'Close', value: false},
    {label: 'Copy', value: true},
];

export const sharing: Sharing = {
    async shareText(text) {
        const shouldCopy = await showPrompt({title: 'Share', message: text}, SHARE_CHOICES, 'share-sheet');
        if (shouldCopy) {
            clipboard.copyText(text);
        }
    },
};
