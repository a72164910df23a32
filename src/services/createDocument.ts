import {type DocumentReference, getDocFromServer, serverTimestamp, setDoc} from 'firebase/firestore';
import {isPermissionDenied} from './errors';
import {awaitRequest} from './firestoreRequests';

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
