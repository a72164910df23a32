import {
    getExpiryMs,
    getLiveEntries,
    getOverflow,
    HEARTBEAT_INTERVAL_MS,
    NO_OVERFLOW,
    type Presence,
    PRESENCE_PAGE_SIZE,
    type PresencePage,
    type PresenceSnapshot,
    type PresenceViewer,
} from '../entities/presence';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchRequest} from './firestoreListeners';
import {fetchPresencePage, watchNewestEntries} from './presence';

/**
 * Reports who else is cooking a challenge, at a cost that does not grow with their number. It listens to one page of
 * the people who joined last. A listener is billed for every join and heartbeat, so while live entries fill that page,
 * it polls the server's cached page instead.
 */
export function watchPresence(
    firebase: FirebaseClient,
    challengeId: string,
    getViewer: () => PresenceViewer,
    {onData, onError}: Observer<PresenceSnapshot>,
): Unsubscribe {
    let entries: Presence[] = [];
    let overflow = NO_OVERFLOW;
    let pollTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let expiryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    /** Stops the listener or the request, whichever is running. */
    let stopSource: Unsubscribe;

    function getServerNowMs(): number {
        return Date.now() + getViewer().serverClockOffsetMs;
    }

    function emitSnapshot(): void {
        const liveEntries = getLiveEntries(entries, getViewer(), Date.now());
        clearTimeout(expiryTimeoutId);
        if (liveEntries.length > 0) {
            // A killed app leaves its entry unchanged, so no listener reports the expiry.
            expiryTimeoutId = setTimeout(emitSnapshot, Math.min(...liveEntries.map(getExpiryMs)) - getServerNowMs());
        }
        onData({entries: liveEntries, overflow});
    }

    function startListener(): void {
        stopSource = watchNewestEntries(firebase, challengeId, getServerNowMs(), {onData: handleEntries, onError});
    }

    function requestPage(): void {
        stopSource = watchRequest(() => fetchPresencePage(firebase, challengeId), {onData: handlePage, onError});
    }

    function handleEntries(newestEntries: Presence[]): void {
        entries = newestEntries;
        if (entries.length < PRESENCE_PAGE_SIZE) {
            overflow = NO_OVERFLOW;
        } else if (entries.some(entry => getExpiryMs(entry) < getServerNowMs())) {
            // A new listener leaves out the entries that have expired since this one started.
            stopSource();
            startListener();
        } else {
            stopSource();
            requestPage();
        }
        emitSnapshot();
    }

    function handlePage(page: PresencePage): void {
        entries = page.entries;
        overflow = getOverflow(page, getViewer());
        // The listener waits too: the cached page may be older than the full one that the listener has just reported.
        const isFull = entries.length === PRESENCE_PAGE_SIZE;
        pollTimeoutId = setTimeout(isFull ? requestPage : startListener, HEARTBEAT_INTERVAL_MS);
        emitSnapshot();
    }

    startListener();
    return () => {
        clearTimeout(pollTimeoutId);
        clearTimeout(expiryTimeoutId);
        stopSource();
    };
}
