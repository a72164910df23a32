import {type Clipboard} from '../../../src/platform/system';

export const clipboard: Clipboard = {
    copyText: text => navigator.clipboard.writeText(text),
};
