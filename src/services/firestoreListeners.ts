import {
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    type FirestoreError,
    onSnapshot,
    type Query,
    type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {type z} from 'zod';
import {parseValidDocuments} from '../entities/document';
import {getRetryDelayMs} from '../entities/retry';
import {type Unsubscribe} from '../platform/subscription';
import {InvalidDocumentError, type RequestError, toRequestError} from './errors';
import {restartConnection} from './firestoreRequests';

export interface Observer<Data> {
    /** Never called with a snapshot from Firestore's cache, which is empty after each launch. */
    onData: (data: Data) => void;
    /** Called when the server refuses the listener, which ends it. A transient failure is retried instead. */
    onError?: (error: RequestError) => void;
}

/** Without metadata changes, Firestore omits the server's snapshot when it equals the cached one. */
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function logListenerError(error: RequestError): void {
    console.warn(`A listener failed with code ${error.code}`);
}

/** Calls `startListener` again, with backoff, whenever its listener ends with a transient failure. */
function retryListener<Data>(
    startListener: (observer: Required<Observer<Data>>) => Unsubscribe,
    {onData, onError = logListenerError}: Observer<Data>,
): Unsubscribe {
    let failureCount = 0;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let stopListener: Unsubscribe;

    function startAttempt(): void {
        stopListener = startListener({
            onData(data) {
                failureCount = 0;
                onData(data);
            },
            onError(error) {
                if (error.isTransient) {
                    failureCount += 1;
                    retryTimeoutId = setTimeout(startAttempt, getRetryDelayMs(failureCount));
                } else {
                    onError(error);
                }
            },
        });
    }

    startAttempt();
    return () => {
        clearTimeout(retryTimeoutId);
        stopListener();
    };
}

/** A listener with one result, for data that Firestore cannot watch, such as a count or a callable's reply. */
export function watchRequest<Data>(sendRequest: () => Promise<Data>, observer: Observer<Data>): Unsubscribe {
    return retryListener(({onData, onError}) => {
        let isSubscribed = true;
        sendRequest().then(
            data => isSubscribed && onData(data),
            error => isSubscribed && onError(toRequestError(error)),
        );
        return () => {
            isSubscribed = false;
        };
    }, observer);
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
export function parseSnapshots<Entity>(schema: z.ZodType<Entity>, snapshots: DocumentSnapshot[]): Entity[] {
    return parseValidDocuments(
        schema,
        snapshots.map(snapshot => ({id: snapshot.id, data: () => snapshot.data({serverTimestamps: 'estimate'})})),
    );
}

/** Passes null to `onData` when the document does not exist. One that does not parse is reported to `onError`. */
export function watchDocument<Entity>(
    reference: DocumentReference,
    schema: z.ZodType<Entity>,
    observer: Observer<Entity | null>,
): Unsubscribe {
    return retryListener(({onData, onError}) => {
        function handleSnapshot(snapshot: DocumentSnapshot): void {
            const [entity] = snapshot.exists() ? parseSnapshots(schema, [snapshot]) : [null];
            if (entity === undefined) {
                onError(toRequestError(new InvalidDocumentError(reference.path)));
            } else {
                onData(entity);
            }
        }

        return onSnapshot(reference, LISTEN_OPTIONS, {
            next: snapshot => !snapshot.metadata.fromCache && handleSnapshot(snapshot),
            error: createErrorHandler(reference.firestore, onError),
        });
    }, observer);
}

export function watchSnapshots(query: Query, observer: Observer<QueryDocumentSnapshot[]>): Unsubscribe {
    return retryListener(
        ({onData, onError}) =>
            onSnapshot(query, LISTEN_OPTIONS, {
                next: ({docs, metadata}) => !metadata.fromCache && onData(docs),
                error: createErrorHandler(query.firestore, onError),
            }),
        observer,
    );
}

export function watchDocuments<Entity>(
    query: Query,
    schema: z.ZodType<Entity>,
    {onData, onError}: Observer<Entity[]>,
): Unsubscribe {
    return watchSnapshots(query, {onData: snapshots => onData(parseSnapshots(schema, snapshots)), onError});
}

/** Reports whether the listener on `reference` is in sync with the server. */
export function watchSyncState(reference: DocumentReference, listener: (isInSync: boolean) => void): Unsubscribe {
    return onSnapshot(reference, LISTEN_OPTIONS, {
        next: snapshot => listener(!snapshot.metadata.fromCache),
        error: error => logListenerError(toRequestError(error)),
    });
}
