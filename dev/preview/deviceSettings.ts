import {type PermissionName, type PermissionStatus} from '../../src/platform/permissions';
import {type Unsubscribe} from '../../src/platform/subscription';

/** The state of the previewed phone that is outside the app. Both pages share it through localStorage. */
interface DeviceSettings extends Record<PermissionName, PermissionStatus> {
    isOffline: boolean;
    isInBackground: boolean;
    hasLargeText: boolean;
}

/** What phone.html exposes as `window.device` to the switches and to the browser tests. */
interface Device {
    updateSettings(changes: Partial<DeviceSettings>): void;
    openLink(url: string): void;
    pressBackButton(): void;
}

declare global {
    interface Window {
        device: Device;
    }
}

export const DEVICE_SETTINGS_KEY = 'preview_device_settings';

const DEFAULT_SETTINGS: DeviceSettings = {
    isOffline: false,
    isInBackground: false,
    hasLargeText: false,
    camera: 'requestable',
    notifications: 'requestable',
};

export function getDeviceSettings(): DeviceSettings {
    return {...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}')};
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
    localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify({...getDeviceSettings(), ...changes}));
    // The browser sends this event only to the other pages.
    window.dispatchEvent(new StorageEvent('storage', {key: DEVICE_SETTINGS_KEY}));
}

export function subscribeToDeviceSetting<Name extends keyof DeviceSettings>(
    name: Name,
    listener: (value: DeviceSettings[Name]) => void,
): Unsubscribe {
    let previousValue = getDeviceSettings()[name];

    function handleStorageEvent(): void {
        const value = getDeviceSettings()[name];
        if (value !== previousValue) {
            previousValue = value;
            listener(value);
        }
    }

    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
}
