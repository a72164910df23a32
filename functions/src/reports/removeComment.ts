import {type Firestore} from 'firebase-admin/firestore';
import {removeCommentRequestSchema} from '../../../src/entities/comment';
import {type Callable, defineCallable} from '../common/callable';
import {parseOwnSubmission} from '../submissions/preconditions';

/** Deletes a comment from the caller's submission. A missing one is not an error, so the request can be repeated. */
export function defineRemoveComment(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, removeCommentRequestSchema, async (caller, {submission_id, comment_id}) => {
        const reference = firestore.doc(`submissions/${submission_id}`);
        if (parseOwnSubmission(await reference.get(), caller.id) !== null) {
            await reference.collection('comments').doc(comment_id).delete();
        }
    });
}
