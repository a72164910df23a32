import {BACKEND_HOST} from '../backend';
import {MEDIA_FAULTS_PATH, mediaFaultsSchema} from '../media/faults';
import {getDeviceSettings, updateDeviceSettings} from './deviceSettings';
import {getElement} from './dom';

const MEDIA_FAULTS_URL = `http://${BACKEND_HOST}:${BACKEND_PORTS.media}${MEDIA_FAULTS_PATH}`;

const phoneFrame = getElement<HTMLIFrameElement>('iframe');
const mediaFailureSwitch = getElement<HTMLInputElement>('#media-failure');

function getValueProperty(control: HTMLInputElement): 'checked' | 'value' {
    return control.type === 'checkbox' ? 'checked' : 'value';
}

function showDeviceSettings(): void {
    for (const [name, value] of Object.entries(getDeviceSettings())) {
        const control = getElement<HTMLInputElement>(`[name=${name}]`);
        Object.assign(control, {[getValueProperty(control)]: value});
    }
}

async function showMediaFaults(): Promise<void> {
    const response = await fetch(MEDIA_FAULTS_URL);
    mediaFailureSwitch.checked = mediaFaultsSchema.parse(await response.json()).isFailing;
}

getElement('#settings').addEventListener('change', event => {
    const control = event.target as HTMLInputElement;
    updateDeviceSettings({[control.name]: control[getValueProperty(control)]});
});
getElement('#link').addEventListener('submit', event => {
    event.preventDefault();
    phoneFrame.contentWindow?.device.openLink(getElement<HTMLInputElement>('[name=url]').value);
});
getElement('#back').addEventListener('click', () => phoneFrame.contentWindow?.device.pressBackButton());
mediaFailureSwitch.addEventListener('change', () =>
    fetch(MEDIA_FAULTS_URL, {method: 'PUT', body: JSON.stringify({isFailing: mediaFailureSwitch.checked})}),
);
window.addEventListener('storage', showDeviceSettings);

showDeviceSettings();
showMediaFaults();
