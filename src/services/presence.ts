import {
    collection,
    type CollectionReference,
    deleteDoc,
    doc,
    documentId,
    limit,
    orderBy,
    type Query,
    query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import {
    type CookingPosition,
    type Presence,
    PRESENCE_PAGE_SIZE,
    PRESENCE_TIMEOUT_MS,
    type PresencePage,
    presenceSchema,
} from '../entities/presence';
import {type Author} from '../entities/profile';
import {type Unsubscribe} from '../platform/subscription';
import {callFunction} from './callable';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, fetchCount} from './firestoreRequests';

function getPresenceCollection({firestore}: FirebaseClient, challengeId: string): CollectionReference {
    return collection(firestore, `challenges/${challengeId}/presence`);
}

/**
 * Settles only when the server has answered. A timeout restarts the connection but leaves `write` in Firestore's own
 * queue, so a caller that treated it as a failure would add another write at each heartbeat.
 */
function awaitAcknowledgement({firestore}: FirebaseClient, write: Promise<void>): Promise<void> {
    return awaitRequest(firestore, write).catch(() => write);
}

export function createPresence(firebase: FirebaseClient, author: Author, position: CookingPosition): Promise<void> {
    const reference = doc(getPresenceCollection(firebase, position.challengeId), author.user_id);
    const fields = {...author, step: position.stepIndex, joined_at: serverTimestamp(), lastBeat: serverTimestamp()};
    return awaitAcknowledgement(firebase, setDoc(reference, fields));
}

/** Rejects when the user has no entry. */
export function sendHeartbeat(firebase: FirebaseClient, userId: string, position: CookingPosition): Promise<void> {
    const reference = doc(getPresenceCollection(firebase, position.challengeId), userId);
    const changes = {step: position.stepIndex, lastBeat: serverTimestamp()};
    return awaitAcknowledgement(firebase, updateDoc(reference, changes));
}

export function deletePresence(firebase: FirebaseClient, userId: string, challengeId: string): Promise<void> {
    return awaitAcknowledgement(firebase, deleteDoc(doc(getPresenceCollection(firebase, challengeId), userId)));
}

/**
 * Selects the people who joined last, of those whose entries are live at `serverNowMs`. Ordered by `lastBeat`, its
 * listener would read everyone's heartbeats despite the limit.
 */
function buildNewestEntriesQuery(firebase: FirebaseClient, challengeId: string, serverNowMs: number): Query {
    return query(
        getPresenceCollection(firebase, challengeId),
        where('lastBeat', '>', new Date(serverNowMs - PRESENCE_TIMEOUT_MS)),
        orderBy('joined_at', 'desc'),
        orderBy('lastBeat', 'desc'),
        limit(PRESENCE_PAGE_SIZE),
    );
}

/** Resolves to at most `PRESENCE_PAGE_SIZE`. */
export function countNewestEntries(
    firebase: FirebaseClient,
    challengeId: string,
    serverNowMs: number,
): Promise<number> {
    return fetchCount(buildNewestEntriesQuery(firebase, challengeId, serverNowMs));
}

export function watchNewestEntries(
    firebase: FirebaseClient,
    challengeId: string,
    serverNowMs: number,
    observer: Observer<Presence[]>,
): Unsubscribe {
    return watchDocuments(buildNewestEntriesQuery(firebase, challengeId, serverNowMs), presenceSchema, observer);
}

/** Listens to the entries of 1–30 `userIds`, expired ones included. */
export function watchUserEntries(
    firebase: FirebaseClient,
    challengeId: string,
    userIds: string[],
    observer: Observer<Presence[]>,
): Unsubscribe {
    const userEntries = query(getPresenceCollection(firebase, challengeId), where(documentId(), 'in', userIds));
    return watchDocuments(userEntries, presenceSchema, observer);
}

export function fetchPresencePage(firebase: FirebaseClient, challengeId: string): Promise<PresencePage> {
    return callFunction(firebase, 'getPresencePage', {challenge_id: challengeId});
}
