import {isJoinUrl, parseJoinLink} from '../entities/inviteCode';
import {type Router} from '../navigation/router';
import {type Links} from '../platform/system';

interface LinkHandler {
    /** Call at every launch event: Android can start a new activity with a link while JavaScript keeps running. */
    openInitialUrl(): Promise<void>;
    dispose(): void;
}

/** Opens join links. The router holds one back until the user has signed in. */
export function createLinkHandler(links: Links, router: Router): LinkHandler {
    function openUrl(url: string): void {
        if (isJoinUrl(url)) {
            router.push({name: 'Groups/Invitation', inviteCode: parseJoinLink(url)});
        }
    }

    return {
        async openInitialUrl() {
            // Null on iOS, which reports the URL that launched the app as an event.
            const url = await links.getInitialUrl();
            if (url !== null) {
                openUrl(url);
            }
        },
        dispose: links.subscribeToUrls(openUrl),
    };
}
