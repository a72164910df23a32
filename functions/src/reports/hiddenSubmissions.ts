import {createHash} from 'node:crypto';
import {type DocumentReference, type Firestore, Timestamp, type Transaction} from 'firebase-admin/firestore';
import {type NotificationContent} from '../../../src/entities/notification';
import {type Submission} from '../../../src/entities/submission';

/**
 * The marker exists after a hidden submission is deleted, so that the next submission of the same cook is hidden too.
 */
export function getHiddenMarkerReference(firestore: Firestore, userId: string, cookId: string): DocumentReference {
    return firestore.doc(`accounts/${userId}/hidden_submissions/${cookId}`);
}

function getEntryReference(firestore: Firestore, {id, user_id}: Submission): DocumentReference {
    const entryId = createHash('sha256').update(`submission_hidden/${id}`).digest('hex');
    return firestore.doc(`accounts/${user_id}/notifications/${entryId}`);
}

/** Tells the author, in Activity, that `submission` is hidden. No toggle turns it off. */
export function createHiddenNotification(firestore: Firestore, transaction: Transaction, submission: Submission): void {
    const {id: submission_id, challenge_title} = submission;
    const content: NotificationContent = {kind: 'submission_hidden', submission_id, challenge_title};
    transaction.set(getEntryReference(firestore, submission), {...content, created_at: Timestamp.now(), read_at: null});
}

export function deleteHiddenNotification(firestore: Firestore, transaction: Transaction, submission: Submission): void {
    transaction.delete(getEntryReference(firestore, submission));
}
