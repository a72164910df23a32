import {isDeepStrictEqual} from 'node:util';
import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {type SocialContent, type SubmissionFields} from '../../../src/entities/notification';
import {getGroupReference} from '../groups/references';
import {countAction} from '../limits/usageCounter';
import {deleteUnreadableNotifications} from './deleteUnreadableNotifications';
import {type PushMessage, type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, readMemberIds, readSubmissionContext} from './socialMessages';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}', retry: true} as const;

/** Yields one page a group. A member of several of `groupIds` gets one message, which names the first of them. */
async function* buildGroupSubmissionPages(
    firestore: Firestore,
    groupIds: string[],
    fields: SubmissionFields,
    timeMs: number,
): AsyncGenerator<PushMessage[]> {
    const visitedUserIds = new Set<string>();
    for (const groupId of groupIds) {
        const [group, memberIds] = await Promise.all([
            getGroupReference(firestore, groupId).get(),
            readMemberIds(firestore, groupId),
        ]);
        if (!group.exists) {
            continue;
        }
        const recipientIds = memberIds.filter(userId => !visitedUserIds.has(userId));
        recipientIds.forEach(userId => visitedUserIds.add(userId));
        const content: SocialContent = {
            ...fields,
            kind: 'group_post',
            group_id: groupId,
            group_name: group.get('name'),
        };
        yield buildSocialMessages(firestore, recipientIds, content, timeMs);
    }
}

/**
 * Counts a write that adds a group as a repost, unless it is the first revision. Resolves to false above the daily
 * limit, which `discardDraft` can exceed because it is never refused.
 */
async function countRepost(firestore: Firestore, snapshot: DocumentSnapshot, actionId: string): Promise<boolean> {
    const action = {userId: snapshot.get('user_id'), usageKind: 'repost', actionId} as const;
    return snapshot.get('revision') === 1 || (await countAction(firestore, action)) === null;
}

/**
 * Notifies the members of each group that a write adds to a submission, whether it creates, first shares or edits the
 * submission. Deletes the entries of those who can no longer read a submission when it is deleted or its audience
 * narrows.
 */
export function defineSyncSubmissionNotifications(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({data, id, params, time}) => {
        const previousAudienceIds: string[] | undefined = data?.before.get('audience_ids');
        const audienceIds: string[] | undefined = data?.after.get('audience_ids');
        if (data === undefined || isDeepStrictEqual(previousAudienceIds, audienceIds)) {
            return;
        }
        // A hidden submission keeps its `group_ids`, so restoring it adds no group.
        const previousGroupIds: string[] = data.before.get('group_ids') ?? [];
        const nextGroupIds: string[] = data.after.get('group_ids') ?? [];
        const addedGroupIds = nextGroupIds.filter(groupId => !previousGroupIds.includes(groupId));
        const context =
            addedGroupIds.length > 0 && (await countRepost(firestore, data.after, id))
                ? await readSubmissionContext(firestore, params.submission_id, data.after.get('user_id'))
                : null;
        if (context !== null) {
            const groupIds = addedGroupIds.filter(groupId => context.submission.audience_ids.includes(groupId));
            await sendMessages(
                pushSender,
                buildGroupSubmissionPages(firestore, groupIds, context.fields, Date.parse(time)),
            );
        }
        await deleteUnreadableNotifications(firestore, params, [...(previousAudienceIds ?? []), ...addedGroupIds]);
    });
}
