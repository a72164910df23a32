import {type NetworkMonitor} from '../../../src/platform/networkMonitor';
import {getDeviceSettings, onDeviceSettingChange} from '../deviceSettings';

export const networkMonitor: NetworkMonitor = {
    onChange(listener) {
        if (getDeviceSettings().isOffline) {
            listener(false);
        }
        return onDeviceSettingChange('isOffline', isOffline => listener(!isOffline));
    },
};
