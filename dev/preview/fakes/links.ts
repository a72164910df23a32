import {createEmitter} from '../../../src/platform/subscription';
import {type Links} from '../../../src/platform/system';
import {dialogs} from './dialogs';

export const incomingUrls = createEmitter<string>();

/** `phone.html?link=URL` launches the app from a link. */
export const links: Links = {
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribeToUrls: incomingUrls.subscribe,
    openUrl: url => dialogs.showMessage({title: 'A phone opens this in another app', message: url}),
};
