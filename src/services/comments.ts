import {collection, type CollectionReference, deleteDoc, doc, limit, orderBy, query, where} from 'firebase/firestore';
import {type Comment, commentSchema, type UnsentComment} from '../entities/comment';
import {type Author} from '../entities/profile';
import {type Unsubscribe} from '../platform/subscription';
import {createDocument} from './createDocument';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest} from './firestoreRequests';

interface CommentsRequest {
    submissionId: string;
    /** The reader's audience ids. Null for the post's author, who can read every comment. */
    audienceIds: string[] | null;
    maxCommentCount: number;
}

function getCommentCollection({firestore}: FirebaseClient, submissionId: string): CollectionReference {
    return collection(firestore, `submissions/${submissionId}/comments`);
}

export function createComment(
    firebase: FirebaseClient,
    submissionId: string,
    {id, ...fields}: UnsentComment,
    author: Author,
): Promise<void> {
    return createDocument(doc(getCommentCollection(firebase, submissionId), id), {...fields, ...author});
}

export function deleteComment(firebase: FirebaseClient, submissionId: string, commentId: string): Promise<void> {
    return awaitRequest(firebase.firestore, deleteDoc(doc(getCommentCollection(firebase, submissionId), commentId)));
}

/** Watches the latest `maxCommentCount` comments, newest first. */
export function watchComments(
    firebase: FirebaseClient,
    {submissionId, audienceIds, maxCommentCount}: CommentsRequest,
    observer: Observer<Comment[]>,
): Unsubscribe {
    const commentsQuery = query(
        getCommentCollection(firebase, submissionId),
        ...(audienceIds === null ? [] : [where('audience_ids', 'array-contains-any', audienceIds)]),
        orderBy('created_at', 'desc'),
        limit(maxCommentCount),
    );
    return watchDocuments(commentsQuery, commentSchema, observer);
}
