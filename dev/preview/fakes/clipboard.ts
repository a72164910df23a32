import {type Clipboard} from '../../../src/platform/clipboard';

export const clipboard: Clipboard = {
    copyText: text => navigator.clipboard.writeText(text),
};
