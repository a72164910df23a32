import {collectionGroup, deleteDoc, doc, query, where} from 'firebase/firestore';
import {getReactionId, type Reaction, type ReactionChange, reactionSchema} from '../entities/reaction';
import {type FirebaseClient} from './firebase';
import {awaitRequest, createDocument, fetchDocuments} from './firestoreRequests';

export function saveReaction(
    {firestore}: FirebaseClient,
    userId: string,
    {submission_id, kind, is_active}: ReactionChange,
): Promise<void> {
    const reference = doc(firestore, `submissions/${submission_id}/reactions/${getReactionId(userId, kind)}`);
    return is_active
        ? createDocument(reference, {user_id: userId, submission_id, kind})
        : awaitRequest(firestore, deleteDoc(reference));
}

/** Fetches the user's reactions to 1–30 submissions with one query. */
export function fetchOwnReactions(
    {firestore}: FirebaseClient,
    userId: string,
    submissionIds: string[],
): Promise<Reaction[]> {
    const reactionsQuery = query(
        collectionGroup(firestore, 'reactions'),
        where('user_id', '==', userId),
        where('submission_id', 'in', submissionIds),
    );
    return fetchDocuments(reactionsQuery, reactionSchema);
}
