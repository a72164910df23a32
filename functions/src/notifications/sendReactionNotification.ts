import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {parseDocument} from '../../../src/entities/document';
import {type SocialContent} from '../../../src/entities/notification';
import {reactionSchema} from '../../../src/entities/reaction';
import {deleteUnreadableNotifications} from './deleteUnreadableNotifications';
import {type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, readSubmissionContext} from './socialMessages';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}/reactions/{reaction_id}', retry: true} as const;

/** Notifies a submission's author of a person's first reaction. The entry outlives it, so no later one sends more. */
export function defineSendReactionNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentCreated<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentCreated(TRIGGER_OPTIONS, async ({data, params, time}) => {
        if (data === undefined) {
            return;
        }
        const reaction = parseDocument(reactionSchema, data);
        const context = await readSubmissionContext(firestore, params.submission_id, reaction.user_id);
        if (context !== null) {
            const {submission, fields} = context;
            const content: SocialContent = {...fields, kind: 'reaction', reaction_kind: reaction.kind};
            const messages = await buildSocialMessages(firestore, [submission.user_id], content, Date.parse(time));
            await sendMessages(pushSender, [messages]);
        }
        await deleteUnreadableNotifications(firestore, params);
    });
}
