import {createHash} from 'node:crypto';
import {type Firestore} from 'firebase-admin/firestore';
import {parseDocument} from '../../../src/entities/document';
import {type SocialContent, type SocialFields, TOGGLE_BY_KIND} from '../../../src/entities/notification';
import {notificationPrefsSchema} from '../../../src/entities/notificationPrefs';
import {profileSchema} from '../../../src/entities/profile';
import {type Submission, submissionSchema} from '../../../src/entities/submission';
import {deleteQueryResults} from '../common/queryWrites';
import {type PushMessage} from './PushSender';

interface SocialContext {
    submission: Submission;
    fields: SocialFields;
}

/** Returns the values that tell apart two notifications of one kind about one post. */
function getDistinguishingValues(content: SocialContent): string[] {
    switch (content.kind) {
        case 'reaction':
            return [content.actor_id, content.reaction_kind];
        case 'comment':
            return [content.comment_id];
        case 'group_post':
            return [];
    }
}

/** Hashes the values, because joined they can exceed the length that `idSchema` accepts. */
function getNotificationId(content: SocialContent): string {
    const values = [content.kind, content.submission_id, ...getDistinguishingValues(content)];
    return createHash('sha256').update(values.join('/')).digest('hex');
}

/**
 * Reads the current post and actor, because an event can be delivered late. Resolves to null when the post is deleted
 * or hidden, or the account of `actorId` is deleted.
 */
export async function readSocialContext(
    firestore: Firestore,
    submissionId: string,
    actorId: string,
): Promise<SocialContext | null> {
    const [submissionSnapshot, profileSnapshot] = await Promise.all([
        firestore.doc(`submissions/${submissionId}`).get(),
        firestore.doc(`profiles/${actorId}`).get(),
    ]);
    if (!submissionSnapshot.exists || submissionSnapshot.get('hidden') || !profileSnapshot.exists) {
        return null;
    }
    const submission = parseDocument(submissionSchema, submissionSnapshot);
    const actor = parseDocument(profileSchema, profileSnapshot);
    return {
        submission,
        fields: {
            actor_id: actor.id,
            actor_name: actor.display_name,
            actor_avatar_url: actor.avatar_url,
            submission_id: submission.id,
            challenge_title: submission.challenge_title,
        },
    };
}

async function buildSocialMessage(
    firestore: Firestore,
    recipientId: string,
    content: SocialContent,
    timeMs: number,
): Promise<PushMessage | null> {
    const [prefsSnapshot, blockSnapshot] = await Promise.all([
        firestore.doc(`notification_prefs/${recipientId}`).get(),
        firestore.doc(`accounts/${recipientId}/blocked_users/${content.actor_id}`).get(),
    ]);
    if (!prefsSnapshot.exists || blockSnapshot.exists) {
        return null;
    }
    const prefs = parseDocument(notificationPrefsSchema, prefsSnapshot);
    if (!prefs[TOGGLE_BY_KIND[content.kind]]) {
        return null;
    }
    return {
        recipientId,
        pushToken: prefs.push_token,
        notification: {...content, id: getNotificationId(content), created_at: timeMs, read_at: null},
    };
}

/** Omits the actor, and each recipient who has blocked the actor, turned the toggle off or deleted their account. */
export async function buildSocialMessages(
    firestore: Firestore,
    recipientIds: string[],
    content: SocialContent,
    timeMs: number,
): Promise<PushMessage[]> {
    const messages = await Promise.all(
        recipientIds
            .filter(recipientId => recipientId !== content.actor_id)
            .map(recipientId => buildSocialMessage(firestore, recipientId, content, timeMs)),
    );
    return messages.filter(message => message !== null);
}

/**
 * Deletes every inbox entry about `submissionId`, unless that post exists. A trigger also calls it after sending,
 * because the post can be deleted between `readSocialContext` and the send.
 */
export async function deleteOrphanedNotifications(firestore: Firestore, submissionId: string): Promise<void> {
    const submissionSnapshot = await firestore.doc(`submissions/${submissionId}`).get();
    if (!submissionSnapshot.exists) {
        await deleteQueryResults(firestore.collectionGroup('notifications').where('submission_id', '==', submissionId));
    }
}
