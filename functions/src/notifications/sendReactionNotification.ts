import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {parseDocument} from '../../../src/entities/document';
import {type SocialContent} from '../../../src/entities/notification';
import {reactionSchema} from '../../../src/entities/reaction';
import {type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, deleteOrphanedNotifications, readSocialContext} from './socialMessages';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}/reactions/{reaction_id}', retry: true} as const;

/** Notifies a post's author of a reaction. The entry outlives the reaction, so toggling it sends nothing more. */
export function defineSendReactionNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentCreated<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentCreated(TRIGGER_OPTIONS, async ({data, params, time}) => {
        if (data === undefined) {
            return;
        }
        const reaction = parseDocument(reactionSchema, data);
        const context = await readSocialContext(firestore, params.submission_id, reaction.user_id);
        if (context !== null) {
            const {submission, fields} = context;
            const content: SocialContent = {...fields, kind: 'reaction', reaction_kind: reaction.kind};
            const messages = await buildSocialMessages(firestore, [submission.user_id], content, Date.parse(time));
            await sendMessages(pushSender, [messages]);
        }
        await deleteOrphanedNotifications(firestore, params.submission_id);
    });
}
