import {type KeepAwake} from '../../../src/platform/keepAwake';

export const keepAwake: KeepAwake = {
    setEnabled: isEnabled => document.body.toggleAttribute('data-keep-awake', isEnabled),
};
