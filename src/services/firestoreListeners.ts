import {
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    type FirestoreError,
    onSnapshot,
    type Query,
} from 'firebase/firestore';
import {type z} from 'zod';
import {parseDocument} from '../entities/document';
import {type Unsubscribe} from '../platform/subscription';
import {type RequestError, toRequestError} from './errors';
import {restartConnection} from './firestoreRequests';

export interface Observer<Data> {
    /** Never called with a snapshot from Firestore's cache, which is empty after each launch. */
    onData: (data: Data) => void;
    /** Called when the server refuses the listener, which ends it. Losing the connection is not an error. */
    onError?: (error: RequestError) => void;
}

/** Without metadata changes, Firestore omits the server's snapshot when it equals the cached one. */
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function logListenerError(error: RequestError): void {
    console.warn(`A Firestore listener ended with code ${error.code}`);
}

/**
 * After refusing one listener, the server may not mark the same commit's changes to the others as consistent, and the
 * SDK withholds them until it does. A new connection delivers them at once.
 */
function createErrorHandler(
    firestore: Firestore,
    onError: (error: RequestError) => void,
): (error: FirestoreError) => void {
    return error => {
        restartConnection(firestore);
        onError(toRequestError(error));
    };
}

/** A pending local write has no server timestamps yet, so the phone's time is used for them. */
function parseSnapshot<Entity>(schema: z.ZodType<Entity>, snapshot: DocumentSnapshot): Entity {
    return parseDocument(schema, {id: snapshot.id, data: () => snapshot.data({serverTimestamps: 'estimate'})});
}

/** Passes null to `onData` when the document does not exist. */
export function watchDocument<Entity>(
    reference: DocumentReference,
    schema: z.ZodType<Entity>,
    {onData, onError = logListenerError}: Observer<Entity | null>,
): Unsubscribe {
    return onSnapshot(reference, LISTEN_OPTIONS, {
        next(snapshot) {
            if (!snapshot.metadata.fromCache) {
                onData(snapshot.exists() ? parseSnapshot(schema, snapshot) : null);
            }
        },
        error: createErrorHandler(reference.firestore, onError),
    });
}

export function watchDocuments<Entity>(
    query: Query,
    schema: z.ZodType<Entity>,
    {onData, onError = logListenerError}: Observer<Entity[]>,
): Unsubscribe {
    return onSnapshot(query, LISTEN_OPTIONS, {
        next({docs, metadata}) {
            if (!metadata.fromCache) {
                onData(docs.map(snapshot => parseSnapshot(schema, snapshot)));
            }
        },
        error: createErrorHandler(query.firestore, onError),
    });
}

/** Reports whether the listener on `reference` is in sync with the server. */
export function watchSyncState(reference: DocumentReference, listener: (isInSync: boolean) => void): Unsubscribe {
    return onSnapshot(reference, LISTEN_OPTIONS, {
        next: snapshot => listener(!snapshot.metadata.fromCache),
        error: error => logListenerError(toRequestError(error)),
    });
}
