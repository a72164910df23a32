import {collection, doc, query, setDoc, where} from 'firebase/firestore';
import {type Cook, cookSchema} from '../entities/cook';
import {type Unsubscribe} from '../platform/subscription';
import {toRequestError} from './errors';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, fetchDocument} from './firestoreRequests';

/**
 * Resolves to the cook that the server holds afterwards. The rules refuse any change to a completed cook, so when
 * another phone has completed it, that copy is the result.
 */
export async function saveCook({firestore}: FirebaseClient, cook: Cook): Promise<Cook> {
    const {id, started_at, updated_at, completed_at, ...fields} = cook;
    const reference = doc(firestore, `cooks/${id}`);
    const timestamps = {
        started_at: new Date(started_at),
        updated_at: new Date(updated_at),
        completed_at: completed_at === null ? null : new Date(completed_at),
    };
    try {
        await awaitRequest(firestore, setDoc(reference, {...fields, ...timestamps}));
        return cook;
    } catch (error) {
        const isRefused = toRequestError(error).code === 'permission-denied';
        const serverCook = isRefused ? await fetchDocument(reference, cookSchema) : null;
        if (serverCook?.status === 'completed') {
            return serverCook;
        }
        throw error;
    }
}

export function watchCooksInProgress(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<Cook[]>,
): Unsubscribe {
    const cooksQuery = query(
        collection(firestore, 'cooks'),
        where('user_id', '==', userId),
        where('status', '==', 'in_progress'),
    );
    return watchDocuments(cooksQuery, cookSchema, observer);
}
