import {
    collection,
    type CollectionReference,
    deleteDoc,
    doc,
    limit,
    orderBy,
    query,
    type Query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import {type CookingPosition, type Presence, PRESENCE_TIMEOUT_MS, presenceSchema} from '../entities/presence';
import {type Author} from '../entities/profile';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, fetchCount, fetchDocuments} from './firestoreRequests';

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

/** Includes expired entries. Ordered by `lastBeat`, a listener would read everyone's heartbeats despite its limit. */
function buildNewestEntriesQuery(firebase: FirebaseClient, challengeId: string, maxCount: number): Query {
    return query(getPresenceCollection(firebase, challengeId), orderBy('joined_at', 'desc'), limit(maxCount));
}

export function watchNewestEntries(
    firebase: FirebaseClient,
    challengeId: string,
    maxCount: number,
    observer: Observer<Presence[]>,
): Unsubscribe {
    return watchDocuments(buildNewestEntriesQuery(firebase, challengeId, maxCount), presenceSchema, observer);
}

export function fetchNewestEntries(
    firebase: FirebaseClient,
    challengeId: string,
    maxCount: number,
): Promise<Presence[]> {
    return fetchDocuments(buildNewestEntriesQuery(firebase, challengeId, maxCount), presenceSchema);
}

/**
 * Counts the entries that have not expired at `serverNowMs`, on `stepIndex` or, when that is omitted, on every step.
 * Costs one read for each 1,000 entries.
 */
export function countLiveEntries(
    firebase: FirebaseClient,
    challengeId: string,
    serverNowMs: number,
    stepIndex?: number,
): Promise<number> {
    const cutoff = new Date(serverNowMs - PRESENCE_TIMEOUT_MS);
    const liveEntries = query(getPresenceCollection(firebase, challengeId), where('lastBeat', '>', cutoff));
    return fetchCount(stepIndex === undefined ? liveEntries : query(liveEntries, where('step', '==', stepIndex)));
}
