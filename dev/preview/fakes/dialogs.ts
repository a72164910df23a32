import {type Dialogs} from '../../../src/platform/dialogs';
import {showPrompt} from './showPrompt';

export const dialogs: Dialogs = {
    showMessage: dialog => showPrompt(dialog, [{label: 'OK', value: undefined}]),
    requestConfirmation: dialog =>
        showPrompt(dialog, [
            {label: dialog.cancelLabel, value: false},
            {label: dialog.confirmLabel, value: true, isDestructive: dialog.isDestructive},
        ]),
};
