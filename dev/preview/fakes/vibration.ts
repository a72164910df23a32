import {type Vibration} from '../../../src/platform/vibration';

export const vibration: Vibration = {
    setEnabled: isEnabled => document.body.toggleAttribute('data-vibrating', isEnabled),
};
