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
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchRequest} from './firestoreListeners';
import {countNewestEntries, fetchPresencePage, watchNewestEntries, watchUserEntries} from './presence';

interface ExpiryFilter {
    setEntries(entries: Presence[]): void;
    dispose(): void;
}

/** Calls `onChange` with the live ones of the entries that were last set, and again whenever one of them expires. */
function createExpiryFilter(
    getViewer: () => PresenceViewer,
    onChange: (liveEntries: Presence[]) => void,
): ExpiryFilter {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function setEntries(entries: Presence[]): void {
        const viewer = getViewer();
        const liveEntries = getLiveEntries(entries, viewer, Date.now());
        clearTimeout(timeoutId);
        if (liveEntries.length > 0) {
            // A killed app leaves its entry unchanged, so no listener reports the expiry.
            const delayMs = Math.min(...liveEntries.map(getExpiryMs)) - Date.now() - viewer.serverClockOffsetMs;
            timeoutId = setTimeout(() => setEntries(entries), delayMs);
        }
        onChange(liveEntries);
    }

    return {setEntries, dispose: () => clearTimeout(timeoutId)};
}

/** Reports which of 1–30 `userIds` are cooking a challenge. */
export function watchUserPresence(
    firebase: FirebaseClient,
    {challengeId, userIds}: {challengeId: string; userIds: string[]},
    getViewer: () => PresenceViewer,
    {onData, onError}: Observer<Presence[]>,
): Unsubscribe {
    const {setEntries, dispose} = createExpiryFilter(getViewer, onData);
    return combineUnsubscribes(
        watchUserEntries(firebase, challengeId, userIds, {onData: setEntries, onError}),
        dispose,
    );
}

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
    let overflow = NO_OVERFLOW;
    let pollTimeoutId: ReturnType<typeof setTimeout> | undefined;
    /** Stops the listener or the request, whichever is running. */
    let stopSource: Unsubscribe;
    const expiryFilter = createExpiryFilter(getViewer, entries => onData({entries, overflow}));

    function getServerNowMs(): number {
        return Date.now() + getViewer().serverClockOffsetMs;
    }

    function startListener(): void {
        stopSource = watchNewestEntries(firebase, challengeId, getServerNowMs(), {onData: handleEntries, onError});
    }

    function requestPage(): void {
        stopSource = watchRequest(() => fetchPresencePage(firebase, challengeId), {onData: handlePage, onError});
    }

    function handleEntries(entries: Presence[]): void {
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
        expiryFilter.setEntries(entries);
    }

    function handlePage(page: PresencePage): void {
        overflow = getOverflow(page, getViewer());
        // The listener waits too: the cached page may be older than the full one that the listener has just reported.
        const isFull = page.entries.length === PRESENCE_PAGE_SIZE;
        pollTimeoutId = setTimeout(isFull ? requestPage : startListener, HEARTBEAT_INTERVAL_MS);
        expiryFilter.setEntries(page.entries);
    }

    // A count costs one read, whereas a listener would read a whole page only to find it full.
    stopSource = watchRequest(() => countNewestEntries(firebase, challengeId, getServerNowMs()), {
        onData: entryCount => (entryCount < PRESENCE_PAGE_SIZE ? startListener() : requestPage()),
        onError,
    });
    return () => {
        clearTimeout(pollTimeoutId);
        expiryFilter.dispose();
        stopSource();
    };
}
