import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {type Comment, commentSchema} from '../../../src/entities/comment';
import {parseDocument} from '../../../src/entities/document';
import {type SocialContent} from '../../../src/entities/notification';
import {deleteQueryResults} from '../common/queryWrites';
import {type PushMessage, type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, readSocialContext} from './socialMessages';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}/comments/{comment_id}', retry: true} as const;

async function buildCommentMessages(
    firestore: Firestore,
    submissionId: string,
    comment: Comment,
): Promise<PushMessage[]> {
    const context = await readSocialContext(firestore, submissionId, comment.user_id);
    if (context === null) {
        return [];
    }
    const {submission, fields} = context;
    const content: SocialContent = {...fields, kind: 'comment', comment_id: comment.id, comment_body: comment.body};
    return buildSocialMessages(firestore, [submission.user_id], content, comment.created_at);
}

/** Notifies a post's author of a new comment, and deletes that entry when the comment is deleted. */
export function defineSyncCommentNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({data, params}) => {
        if (data === undefined || (data.before.exists && data.after.exists)) {
            return;
        }
        const {submission_id, comment_id} = params;
        // The stored comment decides, because its creation and its deletion can be delivered in either order.
        const commentReference = firestore.doc(`submissions/${submission_id}/comments/${comment_id}`);
        const snapshot = await commentReference.get();
        if (snapshot.exists) {
            const comment = parseDocument(commentSchema, snapshot);
            await sendMessages(pushSender, [await buildCommentMessages(firestore, submission_id, comment)]);
        }
        // The second read detects a deletion during the send.
        if (!(await commentReference.get()).exists) {
            await deleteQueryResults(
                firestore
                    .collectionGroup('notifications')
                    .where('submission_id', '==', submission_id)
                    .where('comment_id', '==', comment_id),
            );
        }
    });
}
