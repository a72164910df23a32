import {type PermissionName, type Permissions, type PermissionStatus} from '../../../src/platform/permissions';
import {getDeviceSettings, updateDeviceSettings} from '../deviceSettings';
import {dialogs} from './dialogs';
import {showPrompt} from './showPrompt';

const PROMPT_TITLES: Record<PermissionName, string> = {
    camera: '“Sautéday” would like to use the camera',
    notifications: '“Sautéday” would like to send you notifications',
};

export const permissions: Permissions = {
    checkPermission: async name => getDeviceSettings()[name],

    async requestPermission(name) {
        if (getDeviceSettings()[name] === 'requestable') {
            const prompt = {title: PROMPT_TITLES[name], message: 'You can change this in Settings.'};
            const status = await showPrompt<PermissionStatus>(prompt, [
                {label: "Don't allow", value: 'blocked'},
                {label: 'Allow', value: 'granted'},
            ]);
            updateDeviceSettings({[name]: status});
        }
        return getDeviceSettings()[name];
    },

    async openSettings() {
        updateDeviceSettings({isInBackground: true});
        await dialogs.showMessage({
            title: 'Settings',
            message: 'Change the permission beside the phone, then press OK.',
        });
        updateDeviceSettings({isInBackground: false});
    },
};
