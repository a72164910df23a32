import {canRecipientRead} from '../../functions/src/notifications/deleteUnreadableNotifications';
import {getCommentAudienceIds} from '../../src/entities/comment';
import {type MigrationStep} from './runMigration';

/** Version 1 gave a comment its submission's whole audience, and kept it when the writer left a group. */
export const commentAudienceStep: MigrationStep = {
    description: "Limit comments to their writers' groups",
    buildQuery: firestore => firestore.collectionGroup('comments'),
    async planChange(comment, transaction) {
        const account = await transaction.get(comment.ref.firestore.doc(`accounts/${comment.get('user_id')}`));
        const storedIds: string[] = comment.get('audience_ids');
        const audience_ids = getCommentAudienceIds(storedIds, account.get('group_ids') ?? []);
        return audience_ids.length === storedIds.length ? null : () => transaction.update(comment.ref, {audience_ids});
    },
};

/** Version 1 kept the entry about a group submission when the submission or the recipient left the group. */
export const inboxEntryStep: MigrationStep = {
    description: 'Delete Activity entries about unreadable posts',
    buildQuery: firestore => firestore.collectionGroup('notifications').orderBy('group_id'),
    async planChange(entry, transaction) {
        const accountReference = entry.ref.parent.parent;
        if (entry.get('kind') !== 'group_post' || accountReference === null) {
            return null;
        }
        const account = await transaction.get(accountReference);
        const submission = await transaction.get(entry.ref.firestore.doc(`submissions/${entry.get('submission_id')}`));
        const isReadable =
            account.get('group_ids')?.includes(entry.get('group_id')) &&
            canRecipientRead(entry, submission.get('audience_ids') ?? []);
        return isReadable ? null : () => transaction.delete(entry.ref);
    },
};
