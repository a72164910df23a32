import {
    getExpiryMs,
    getLiveEntries,
    HEARTBEAT_INTERVAL_MS,
    MAX_LISTED_PERSON_COUNT,
    type Presence,
    type PresenceOverflow,
    type PresenceSnapshot,
    type PresenceViewer,
} from '../entities/presence';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer} from './firestoreListeners';
import {countLiveEntries, fetchNewestEntries, watchNewestEntries} from './presence';

/** One of the entries may be the viewer's. */
const PAGE_SIZE = MAX_LISTED_PERSON_COUNT + 1;

const NO_OVERFLOW: PresenceOverflow = {totalCount: 0, stepIndex: null, sameStepCount: 0};

/** Counts the people who are cooking but are not on `page`, with at most two count queries. */
async function fetchOverflow(
    firebase: FirebaseClient,
    challengeId: string,
    viewer: PresenceViewer,
    page: Presence[],
): Promise<PresenceOverflow> {
    const {stepIndex} = viewer;
    const nowMs = Date.now();
    const serverNowMs = nowMs + viewer.serverClockOffsetMs;
    const [serverTotalCount, serverStepCount] = await Promise.all([
        countLiveEntries(firebase, challengeId, serverNowMs),
        stepIndex === null ? 0 : countLiveEntries(firebase, challengeId, serverNowMs, stepIndex),
    ]);
    const viewerCount = viewer.hasEntry ? 1 : 0;
    const entries = getLiveEntries(page, viewer, nowMs);
    const sameStepEntries = entries.filter(({step}) => step === stepIndex);
    const totalCount = Math.max(0, serverTotalCount - viewerCount - entries.length);
    const sameStepCount = Math.max(0, serverStepCount - viewerCount - sameStepEntries.length);
    return {totalCount, stepIndex, sameStepCount: Math.min(sameStepCount, totalCount)};
}

/**
 * Reports who else is cooking a challenge, at a cost that does not grow with their number. It listens to one page of
 * the people who joined last. A listener is billed for every join, so while that page is full, it is fetched once a
 * heartbeat interval instead, and the other people are counted.
 */
export function watchPresence(
    firebase: FirebaseClient,
    challengeId: string,
    getViewer: () => PresenceViewer,
    {onData, onError}: Observer<PresenceSnapshot>,
): Unsubscribe {
    let page: Presence[] = [];
    let overflow = NO_OVERFLOW;
    let isStopped = false;
    let pollTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let expiryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let stopListener: Unsubscribe | undefined;

    function emitSnapshot(): void {
        const viewer = getViewer();
        const entries = getLiveEntries(page, viewer, Date.now());
        clearTimeout(expiryTimeoutId);
        if (entries.length > 0) {
            // A killed app leaves its entry unchanged, so no listener reports the expiry.
            const nextExpiryMs = Math.min(...entries.map(getExpiryMs)) - viewer.serverClockOffsetMs;
            expiryTimeoutId = setTimeout(emitSnapshot, nextExpiryMs - Date.now());
        }
        onData({entries, overflow});
    }

    function startListener(): void {
        stopListener ??= watchNewestEntries(firebase, challengeId, PAGE_SIZE, {onData: handlePage, onError});
    }

    async function pollPage(): Promise<void> {
        const entries = await fetchNewestEntries(firebase, challengeId, PAGE_SIZE).catch(() => page);
        if (!isStopped) {
            handlePage(entries);
        }
    }

    async function updateOverflow(): Promise<void> {
        overflow = await fetchOverflow(firebase, challengeId, getViewer(), page).catch(() => overflow);
        if (!isStopped) {
            emitSnapshot();
        }
    }

    function handlePage(entries: Presence[]): void {
        page = entries;
        if (page.length < PAGE_SIZE) {
            overflow = NO_OVERFLOW;
            startListener();
        } else {
            stopListener?.();
            stopListener = undefined;
            pollTimeoutId = setTimeout(pollPage, HEARTBEAT_INTERVAL_MS);
            updateOverflow();
        }
        emitSnapshot();
    }

    startListener();
    return () => {
        isStopped = true;
        clearTimeout(pollTimeoutId);
        clearTimeout(expiryTimeoutId);
        stopListener?.();
    };
}
