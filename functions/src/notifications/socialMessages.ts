import {createHash} from 'node:crypto';
import {type Firestore} from 'firebase-admin/firestore';
import {parseDocument} from '../../../src/entities/document';
import {
    type ActorFields,
    type SocialContent,
    type SubmissionFields,
    TOGGLE_BY_KIND,
} from '../../../src/entities/notification';
import {notificationPrefsSchema} from '../../../src/entities/notificationPrefs';
import {profileSchema} from '../../../src/entities/profile';
import {type Submission, submissionSchema} from '../../../src/entities/submission';
import {DAY_MS} from '../../../src/entities/time';
import {getMembersReference} from '../groups/references';
import {type PushMessage} from './PushSender';

interface SubmissionContext {
    submission: Submission;
    fields: SubmissionFields;
}

/** Returns the values that tell apart two notifications of one kind. A recipient gets one for each set of values. */
function getDistinguishingValues(content: SocialContent, timeMs: number): (string | number)[] {
    switch (content.kind) {
        case 'reaction':
            return [content.submission_id, content.actor_id];
        case 'comment':
        case 'reply':
            return [content.submission_id, content.comment_id];
        case 'group_post':
            return [content.submission_id];
        case 'cook_time':
            return [content.group_id, content.cook_time_revision];
        // A user can undo and repeat these, so each notifies once a day.
        case 'member_joined':
        case 'join_request':
        case 'join_approved':
            return [content.group_id, content.actor_id, Math.floor(timeMs / DAY_MS)];
    }
}

/** Hashes the values, because joined they can exceed the length that `idSchema` accepts. */
function getNotificationId(content: SocialContent, timeMs: number): string {
    const values = [content.kind, ...getDistinguishingValues(content, timeMs)];
    return createHash('sha256').update(values.join('/')).digest('hex');
}

/** Reads the current members, because someone can leave before an event is delivered. */
export async function readMemberIds(firestore: Firestore, groupId: string): Promise<string[]> {
    return (await getMembersReference(firestore, groupId).select().get()).docs.map(member => member.id);
}

/** Resolves to null when the account of `actorId` is deleted. */
export async function readActorFields(firestore: Firestore, actorId: string): Promise<ActorFields | null> {
    const snapshot = await firestore.doc(`profiles/${actorId}`).get();
    if (!snapshot.exists) {
        return null;
    }
    const {display_name, avatar_url} = parseDocument(profileSchema, snapshot);
    return {actor_id: actorId, actor_name: display_name, actor_avatar_url: avatar_url};
}

/**
 * Reads the current submission and actor, because an event can be delivered late. Resolves to null when the submission
 * is deleted or hidden, or the account of `actorId` is deleted.
 */
export async function readSubmissionContext(
    firestore: Firestore,
    submissionId: string,
    actorId: string,
): Promise<SubmissionContext | null> {
    const [snapshot, actorFields] = await Promise.all([
        firestore.doc(`submissions/${submissionId}`).get(),
        readActorFields(firestore, actorId),
    ]);
    if (!snapshot.exists || snapshot.get('hidden') || actorFields === null) {
        return null;
    }
    const submission = parseDocument(submissionSchema, snapshot);
    return {
        submission,
        fields: {...actorFields, submission_id: submission.id, challenge_title: submission.challenge_title},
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
        notification: {...content, id: getNotificationId(content, timeMs), created_at: timeMs, read_at: null},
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
