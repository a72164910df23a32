import {type Sharing} from '../../../src/platform/system';
import {clipboard} from './clipboard';
import {showPrompt} from './showPrompt';

const CHOICES = [
    {label: 'Close', value: false},
    {label: 'Copy', value: true},
];

export const sharing: Sharing = {
    async shareText(text) {
        const shouldCopy = await showPrompt({title: 'Share', message: text}, CHOICES, 'share-sheet');
        if (shouldCopy) {
            clipboard.copyText(text);
        }
    },
};
