import {
    disableNetwork,
    type DocumentReference,
    enableNetwork,
    type Firestore,
    getCountFromServer,
    getDocFromServer,
    getDocsFromServer,
    type Query,
} from 'firebase/firestore';
import {type z} from 'zod';
import {parseDocument} from '../entities/document';
import {NetworkError} from './errors';
import {applyTimeout} from './timeout';

/** Firestore takes about 90 s to notice a silently dropped connection. This opens a new one at once. */
export async function restartConnection(firestore: Firestore): Promise<void> {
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

/** Reads from the server, never from the cache. Resolves to null when the document does not exist. */
export async function fetchDocument<Entity>(
    reference: DocumentReference,
    schema: z.ZodType<Entity>,
): Promise<Entity | null> {
    const snapshot = await awaitRequest(reference.firestore, getDocFromServer(reference));
    return snapshot.exists() ? parseDocument(schema, snapshot) : null;
}

/** Reads from the server. Offline, `getDocs` would resolve with an empty result from the cache. */
export async function fetchDocuments<Entity>(query: Query, schema: z.ZodType<Entity>): Promise<Entity[]> {
    const {docs} = await awaitRequest(query.firestore, getDocsFromServer(query));
    return docs.map(snapshot => parseDocument(schema, snapshot));
}

export async function fetchCount(query: Query): Promise<number> {
    const snapshot = await awaitRequest(query.firestore, getCountFromServer(query));
    return snapshot.data().count;
}
