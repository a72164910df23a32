import {fireEvent, waitFor} from '@testing-library/react-native';
import {flushUpdates, getScreen, pressBarButton} from './screen';

export async function openSettings() {
    await pressBarButton('Profile tab');
    await pressBarButton('Settings');
}

export function getSwitch(name) {
    return getScreen().getByRole('switch', {name});
}

export async function setSwitch(name, isOn) {
    fireEvent(await waitFor(() => getSwitch(name)), 'valueChange', isOn);
    await flushUpdates();
}
