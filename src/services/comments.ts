import {collection, type CollectionReference, deleteDoc, doc, query, where} from 'firebase/firestore';
import {type Comment, commentSchema, type UnsentComment} from '../entities/comment';
import {type Author} from '../entities/profile';
import {callFunction} from './callable';
import {type FirebaseClient} from './firebase';
import {type ListSource} from './firestorePages';
import {awaitRequest, createDocument} from './firestoreRequests';

const COMMENT_PAGE_SIZE = 30;

export interface CommentFilter {
    submissionId: string;
    /** The reader's audience ids. Null for the submission's author, who can read every comment. */
    audienceIds: string[] | null;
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

/** Deletes another user's comment from the caller's submission. */
export function removeComment(firebase: FirebaseClient, submissionId: string, commentId: string): Promise<void> {
    return callFunction(firebase, 'removeComment', {submission_id: submissionId, comment_id: commentId});
}

export function buildCommentList(firebase: FirebaseClient, filter: CommentFilter): ListSource<Comment> {
    const {submissionId, audienceIds} = filter;
    const audienceFilters = audienceIds === null ? [] : [where('audience_ids', 'array-contains-any', audienceIds)];
    return {
        documents: query(getCommentCollection(firebase, submissionId), ...audienceFilters),
        schema: commentSchema,
        sortField: 'created_at',
        sortDirection: 'desc',
        pageSize: COMMENT_PAGE_SIZE,
    };
}
