import {type AppLifecycle} from '../../../src/platform/system';
import {getDeviceSettings, subscribeToDeviceSetting} from '../deviceSettings';

export const appLifecycle: AppLifecycle = {
    isForeground: () => !getDeviceSettings().isInBackground,
    subscribeToForeground: listener =>
        subscribeToDeviceSetting('isInBackground', isInBackground => listener(!isInBackground)),
};
