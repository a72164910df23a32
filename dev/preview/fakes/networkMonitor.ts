import {type NetworkMonitor} from '../../../src/platform/system';
import {getDeviceSettings, subscribeToDeviceSetting} from '../deviceSettings';

export const networkMonitor: NetworkMonitor = {
    subscribeToNetwork(listener) {
        if (getDeviceSettings().isOffline) {
            listener(false);
        }
        return subscribeToDeviceSetting('isOffline', isOffline => listener(!isOffline));
    },
};
