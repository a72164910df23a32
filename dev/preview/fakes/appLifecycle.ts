import {type AppLifecycle} from '../../../src/platform/appLifecycle';
import {getDeviceSettings, onDeviceSettingChange} from '../deviceSettings';

export const appLifecycle: AppLifecycle = {
    isForeground: () => !getDeviceSettings().isInBackground,
    onChange: listener => onDeviceSettingChange('isInBackground', isInBackground => listener(!isInBackground)),
};
