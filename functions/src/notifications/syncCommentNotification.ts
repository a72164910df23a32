import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {PUBLIC_AUDIENCE_ID} from '../../../src/entities/audience';
import {type Comment, commentSchema, getCommentAudienceIds} from '../../../src/entities/comment';
import {parseDocument} from '../../../src/entities/document';
import {type SocialContent} from '../../../src/entities/notification';
import {type Submission} from '../../../src/entities/submission';
import {isRestoredDocument} from '../accounts/quarantine';
import {deleteUnreadableNotifications} from './deleteUnreadableNotifications';
import {type PushMessage, type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, readSubmissionContext} from './socialMessages';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}/comments/{comment_id}', retry: true} as const;

/** A comment notifies the writers of this many comments before it, so its cost does not grow with the thread. */
const EARLIER_COMMENT_COUNT = 50;

interface ReplyRecipient {
    userId: string;
    /** An audience through which the user reads both the submission and the comment. */
    audienceId: string;
}

/** Lists the earlier commenters who can read `comment`, other than its writer and the submission's author. */
async function listReplyRecipients(
    firestore: Firestore,
    submission: Submission,
    comment: Comment,
): Promise<ReplyRecipient[]> {
    const {docs} = await firestore
        .collection(`submissions/${submission.id}/comments`)
        .where('created_at', '<=', new Date(comment.created_at))
        .orderBy('created_at', 'desc')
        .limit(EARLIER_COMMENT_COUNT)
        .select('user_id')
        .get();
    const userIds = new Set<string>(docs.map(snapshot => snapshot.get('user_id')));
    userIds.delete(comment.user_id);
    userIds.delete(submission.user_id);

    const audienceIds = comment.audience_ids.filter(audienceId => submission.audience_ids.includes(audienceId));
    const accounts = await Promise.all([...userIds].map(userId => firestore.doc(`accounts/${userId}`).get()));
    return accounts.flatMap(account => {
        const [audienceId] = getCommentAudienceIds(audienceIds, account.get('group_ids') ?? []);
        return audienceId === undefined ? [] : [{userId: account.id, audienceId}];
    });
}

async function buildCommentMessages(
    firestore: Firestore,
    submissionId: string,
    comment: Comment,
): Promise<PushMessage[]> {
    const context = await readSubmissionContext(firestore, submissionId, comment.user_id);
    if (context === null) {
        return [];
    }
    const {submission} = context;
    const fields = {...context.fields, comment_id: comment.id, comment_body: comment.body};
    const contentsByUserId = new Map<string, SocialContent>([[submission.user_id, {...fields, kind: 'comment'}]]);
    for (const {userId, audienceId} of await listReplyRecipients(firestore, submission, comment)) {
        const group_id = audienceId === PUBLIC_AUDIENCE_ID ? null : audienceId;
        contentsByUserId.set(userId, {...fields, kind: 'reply', group_id});
    }
    const messages = await Promise.all(
        [...contentsByUserId].map(([userId, content]) =>
            buildSocialMessages(firestore, [userId], content, comment.created_at),
        ),
    );
    return messages.flat();
}

/**
 * Notifies a submission's author and its earlier commenters of a new comment. Deletes the entries of those who can no
 * longer read a comment when it is deleted or its audience narrows.
 */
export function defineSyncCommentNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({data, params}) => {
        if (data === undefined) {
            return;
        }
        if (data.before.exists) {
            await deleteUnreadableNotifications(firestore, params, data.before.get('audience_ids'));
            return;
        }
        // The stored comment decides, because its creation and its deletion can be delivered in either order.
        const snapshot = await firestore.doc(data.after.ref.path).get();
        if (snapshot.exists && !isRestoredDocument(snapshot)) {
            const comment = parseDocument(commentSchema, snapshot);
            await sendMessages(pushSender, [await buildCommentMessages(firestore, params.submission_id, comment)]);
        }
        await deleteUnreadableNotifications(firestore, params, data.after.get('audience_ids'));
    });
}
