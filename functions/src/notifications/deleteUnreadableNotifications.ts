import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {PUBLIC_AUDIENCE_ID} from '../../../src/entities/audience';
import {readPages} from '../common/paging';
import {deleteQueryResults} from '../common/writes';

/** What an inbox entry announces: a submission or, with `comment_id`, one of its comments. */
interface Subject {
    submission_id: string;
    comment_id?: string;
}

/**
 * An entry without `group_id` belongs to the submission's author, who can read the submission and its comments in any
 * audience.
 */
export function canRecipientRead(entry: DocumentSnapshot, audienceIds: string[]): boolean {
    const groupId: string | null | undefined = entry.get('group_id');
    return groupId === undefined || audienceIds.some(id => id === PUBLIC_AUDIENCE_ID || id === groupId);
}

/**
 * Deletes the inbox entries about `subject` whose recipients can no longer read it. It reads no entry while the subject
 * exists and reaches all of `notifiedAudienceIds`. A trigger also calls it after sending, because the subject can change
 * during the send.
 */
export async function deleteUnreadableNotifications(
    firestore: Firestore,
    {submission_id, comment_id}: Subject,
    notifiedAudienceIds: string[] = [],
): Promise<void> {
    let reference = firestore.doc(`submissions/${submission_id}`);
    let query = firestore.collectionGroup('notifications').where('submission_id', '==', submission_id);
    if (comment_id !== undefined) {
        reference = reference.collection('comments').doc(comment_id);
        query = query.where('comment_id', '==', comment_id);
    }

    const audienceIds: string[] | undefined = (await reference.get()).get('audience_ids');
    if (audienceIds === undefined) {
        await deleteQueryResults(query);
    } else if (notifiedAudienceIds.some(audienceId => !audienceIds.includes(audienceId))) {
        for await (const entries of readPages(query)) {
            const unreadableEntries = entries.filter(entry => !canRecipientRead(entry, audienceIds));
            await Promise.all(unreadableEntries.map(entry => entry.ref.delete()));
        }
    }
}
