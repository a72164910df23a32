import {
    collection,
    doc,
    type DocumentReference,
    limit,
    orderBy,
    query,
    runTransaction,
    setDoc,
    where,
} from 'firebase/firestore';
import {type Cook, cookSchema, mergeCooks} from '../entities/cook';
import {parseDocument} from '../entities/document';
import {type Unsubscribe} from '../platform/subscription';
import {isPermissionDenied} from './errors';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, fetchDocument} from './firestoreRequests';

const MAX_RECENT_COOK_COUNT = 50;

function getDocumentFields({id: _id, started_at, updated_at, completed_at, ...fields}: Cook): object {
    return {
        ...fields,
        started_at: new Date(started_at),
        updated_at: new Date(updated_at),
        completed_at: completed_at === null ? null : new Date(completed_at),
    };
}

async function writeCook(reference: DocumentReference, cook: Cook): Promise<Cook> {
    // A completion replaces any copy that the rules let it replace, so it needs no read.
    if (cook.status === 'completed') {
        await setDoc(reference, getDocumentFields(cook));
        return cook;
    }
    return runTransaction(reference.firestore, async transaction => {
        const snapshot = await transaction.get(reference);
        const mergedCook = snapshot.exists() ? mergeCooks(parseDocument(cookSchema, snapshot), cook) : cook;
        transaction.set(reference, getDocumentFields(mergedCook));
        return mergedCook;
    });
}

/**
 * Resolves to the cook that the server holds afterwards. The rules refuse any change to a completed cook, so when
 * another phone has completed it, that copy is the result.
 */
export async function saveCook({firestore}: FirebaseClient, cook: Cook): Promise<Cook> {
    const reference = doc(firestore, `cooks/${cook.id}`);
    try {
        return await awaitRequest(firestore, writeCook(reference, cook));
    } catch (error) {
        const serverCook = isPermissionDenied(error) ? await fetchDocument(reference, cookSchema) : null;
        if (serverCook?.status === 'completed') {
            return serverCook;
        }
        throw error;
    }
}

export function fetchCook({firestore}: FirebaseClient, cookId: string): Promise<Cook | null> {
    return fetchDocument(doc(firestore, `cooks/${cookId}`), cookSchema);
}

/** Watches the user's cooks of any status whose `updated_at` is `sinceMs` or later. */
export function watchRecentCooks(
    {firestore}: FirebaseClient,
    userId: string,
    sinceMs: number,
    observer: Observer<Cook[]>,
): Unsubscribe {
    const cooksQuery = query(
        collection(firestore, 'cooks'),
        where('user_id', '==', userId),
        where('updated_at', '>=', new Date(sinceMs)),
        orderBy('updated_at', 'desc'),
        limit(MAX_RECENT_COOK_COUNT),
    );
    return watchDocuments(cooksQuery, cookSchema, observer);
}
