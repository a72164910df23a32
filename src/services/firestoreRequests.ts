import {
    disableNetwork,
    type DocumentReference,
    enableNetwork,
    type Firestore,
    getCountFromServer,
    getDocFromServer,
    getDocsFromServer,
    type Query,
    type QueryDocumentSnapshot,
    serverTimestamp,
    setDoc,
} from 'firebase/firestore';
import {type z} from 'zod';
import {parseValidDocuments} from '../entities/document';
import {InvalidDocumentError, isPermissionDenied, NetworkError, toRequestError} from './errors';
import {applyTimeout} from './timeout';

const restartCounts = new WeakMap<Firestore, number>();

/** Firestore takes about 90 s to notice a silently dropped connection. This opens a new one at once. */
export async function restartConnection(firestore: Firestore): Promise<void> {
    restartCounts.set(firestore, (restartCounts.get(firestore) ?? 0) + 1);
    // The SDK runs its operations in call order, so no request can start between these two and fail as offline.
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Awaits a Firestore read or write with a timeout. Without one, a write stays pending for as long as it is offline. */
export async function awaitRequest<Result>(firestore: Firestore, request: Promise<Result>): Promise<Result> {
    try {
        return await applyTimeout(request);
    } catch (error) {
        if (error instanceof NetworkError) {
            await restartConnection(firestore);
        }
        throw error;
    }
}

/** `restartConnection` makes a pending read fail as offline, so a read that a restart interrupted is sent again. */
async function sendRead<Result>(firestore: Firestore, startRead: () => Promise<Result>): Promise<Result> {
    const restartCount = restartCounts.get(firestore);
    try {
        return await startRead();
    } catch (error) {
        if (restartCounts.get(firestore) !== restartCount && toRequestError(error).code === 'unavailable') {
            return sendRead(firestore, startRead);
        }
        throw error;
    }
}

/** Reads from the server, never from the cache. Resolves to null when the document does not exist. */
export async function fetchDocument<Entity>(
    reference: DocumentReference,
    schema: z.ZodType<Entity>,
): Promise<Entity | null> {
    const request = sendRead(reference.firestore, () => getDocFromServer(reference));
    const snapshot = await awaitRequest(reference.firestore, request);
    const [entity] = snapshot.exists() ? parseValidDocuments(schema, [snapshot]) : [null];
    if (entity === undefined) {
        throw new InvalidDocumentError(reference.path);
    }
    return entity;
}

/** Reads from the server. Offline, `getDocs` would resolve with an empty result from the cache. */
export async function fetchSnapshots(query: Query): Promise<QueryDocumentSnapshot[]> {
    const request = sendRead(query.firestore, () => getDocsFromServer(query));
    return (await awaitRequest(query.firestore, request)).docs;
}

export async function fetchDocuments<Entity>(query: Query, schema: z.ZodType<Entity>): Promise<Entity[]> {
    return parseValidDocuments(schema, await fetchSnapshots(query));
}

export async function fetchCount(query: Query): Promise<number> {
    const snapshot = await awaitRequest(query.firestore, getCountFromServer(query));
    return snapshot.data().count;
}

/**
 * Creates a document that the rules let nobody update, with the server's time as `created_at`. It is safe to repeat:
 * the rules refuse a second create as an update, so a refusal counts as success when the document exists.
 */
export async function createDocument(reference: DocumentReference, fields: object): Promise<void> {
    const {firestore} = reference;
    try {
        await awaitRequest(firestore, setDoc(reference, {...fields, created_at: serverTimestamp()}));
    } catch (error) {
        const snapshot = isPermissionDenied(error) ? await awaitRequest(firestore, getDocFromServer(reference)) : null;
        if (!snapshot?.exists()) {
            throw error;
        }
    }
}
