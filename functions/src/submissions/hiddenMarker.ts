import {type DocumentReference, type Firestore} from 'firebase-admin/firestore';

/**
 * The marker exists after a hidden submission is deleted, so that the next submission of the same cook is hidden too.
 */
export function getHiddenMarkerReference(firestore: Firestore, userId: string, cookId: string): DocumentReference {
    return firestore.doc(`accounts/${userId}/hidden_submissions/${cookId}`);
}
