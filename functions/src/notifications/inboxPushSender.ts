import {type Firestore, GrpcStatus, Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {hasStatusCode} from '../common/writes';
import {type PushMessage, type PushSender} from './PushSender';

/** Resolves to false when the inbox already holds the notification's id. */
async function createInboxEntry(firestore: Firestore, {recipientId, notification}: PushMessage): Promise<boolean> {
    const {id, created_at, ...fields} = notification;
    try {
        await firestore
            .doc(`accounts/${recipientId}/notifications/${id}`)
            .create({...fields, created_at: Timestamp.fromMillis(created_at)});
        return true;
    } catch (error) {
        if (hasStatusCode(error, GrpcStatus.ALREADY_EXISTS)) {
            return false;
        }
        throw error;
    }
}

/**
 * Creates the sender that writes each message to its recipient's inbox exactly once. `deviceSender`, which reaches a
 * closed app, receives each message at most once, and only if it has a `pushToken`.
 */
export function createInboxPushSender(firestore: Firestore, deviceSender?: PushSender): PushSender {
    return {
        async send(message) {
            const isCreated = await createInboxEntry(firestore, message);
            if (!isCreated || message.pushToken === null) {
                return;
            }
            try {
                await deviceSender?.send(message);
            } catch (error) {
                // Not rethrown: a retry would find the inbox entry and skip `deviceSender`.
                logger.error(`deviceSender failed for recipientId ${message.recipientId}`, error);
            }
        },
    };
}
