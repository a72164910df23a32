import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentCreated, onDocumentWritten} from 'firebase-functions/firestore';
import {parseDocument} from '../../../src/entities/document';
import {groupSchema, type JoinMethod} from '../../../src/entities/group';
import {groupSummarySchema} from '../../../src/entities/groupSummary';
import {type GroupFields, type SocialContent} from '../../../src/entities/notification';
import {deleteQueryResults} from '../common/writes';
import {
    getGroupReference,
    getJoinRequestsReference,
    getMembersReference,
    getSummaryReference,
} from '../groups/references';
import {type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';
import {buildSocialMessages, readActorFields, readMemberIds} from './socialMessages';

const MEMBER_TRIGGER_OPTIONS = {document: 'groups/{group_id}/members/{user_id}', retry: true} as const;
const JOIN_REQUEST_TRIGGER_OPTIONS = {document: 'groups/{group_id}/join_requests/{user_id}', retry: true} as const;
const SUMMARY_TRIGGER_OPTIONS = {document: 'groups/{group_id}/private/summary', retry: true} as const;

interface GroupContext {
    ownerId: string;
    fields: GroupFields;
}

/** `actorId` defaults to the group's owner. Resolves to null when the group or the actor's account is deleted. */
async function readGroupContext(firestore: Firestore, groupId: string, actorId?: string): Promise<GroupContext | null> {
    const snapshot = await getGroupReference(firestore, groupId).get();
    if (!snapshot.exists) {
        return null;
    }
    const {name, owner_id} = parseDocument(groupSchema, snapshot);
    const actorFields = await readActorFields(firestore, actorId ?? owner_id);
    return actorFields && {ownerId: owner_id, fields: {...actorFields, group_id: groupId, group_name: name}};
}

/** Tells the owner that someone joined with the code, or tells a requester that the owner approved them. */
export function defineSendJoinNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentCreated<typeof MEMBER_TRIGGER_OPTIONS.document>> {
    return onDocumentCreated(MEMBER_TRIGGER_OPTIONS, async ({params: {group_id, user_id}, time}) => {
        const member = await getMembersReference(firestore, group_id).doc(user_id).get();
        const joinMethod: JoinMethod | undefined = member.get('join_method');
        if (joinMethod === undefined) {
            return;
        }
        const isApproval = joinMethod === 'join_request';
        const context = await readGroupContext(firestore, group_id, isApproval ? undefined : user_id);
        if (context !== null) {
            const content: SocialContent = {...context.fields, kind: isApproval ? 'join_approved' : 'member_joined'};
            const recipientId = isApproval ? user_id : context.ownerId;
            const messages = await buildSocialMessages(firestore, [recipientId], content, Date.parse(time));
            await sendMessages(pushSender, [messages]);
        }
    });
}

/** Tells the owner of a pending request. The entry outlives the request, so withdrawing and asking again is silent. */
export function defineSendJoinRequestNotification(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentCreated<typeof JOIN_REQUEST_TRIGGER_OPTIONS.document>> {
    return onDocumentCreated(JOIN_REQUEST_TRIGGER_OPTIONS, async ({params, time}) => {
        const request = await getJoinRequestsReference(firestore, params.group_id).doc(params.user_id).get();
        if (request.get('status') !== 'pending') {
            return;
        }
        const context = await readGroupContext(firestore, params.group_id, params.user_id);
        if (context !== null) {
            const content: SocialContent = {...context.fields, kind: 'join_request'};
            const messages = await buildSocialMessages(firestore, [context.ownerId], content, Date.parse(time));
            await sendMessages(pushSender, [messages]);
        }
    });
}

async function readCookTimeRevision(firestore: Firestore, groupId: string): Promise<number> {
    return parseDocument(groupSummarySchema, await getSummaryReference(firestore, groupId).get()).cook_time_revision;
}

/** Tells the members that the cook time was set, changed or cancelled, and deletes their entries about earlier ones. */
export function defineSyncCookTimeNotifications(
    firestore: Firestore,
    pushSender: PushSender,
): ReturnType<typeof onDocumentWritten<typeof SUMMARY_TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(SUMMARY_TRIGGER_OPTIONS, async ({data, params: {group_id}, time}) => {
        if (!data?.after.exists) {
            return;
        }
        const previousSummary = parseDocument(groupSummarySchema, data.before);
        const {cook_at_ms, cook_time_revision} = parseDocument(groupSummarySchema, data.after);
        if (cook_time_revision === previousSummary.cook_time_revision) {
            return;
        }
        const timeMs = Date.parse(time);
        const is_change = (previousSummary.cook_at_ms ?? 0) > timeMs;
        const isLatest = cook_time_revision === (await readCookTimeRevision(firestore, group_id));
        const context = await readGroupContext(firestore, group_id);
        if (context !== null && isLatest && (cook_at_ms !== null || is_change)) {
            const content: SocialContent = {
                ...context.fields,
                kind: 'cook_time',
                cook_at_ms,
                cook_time_revision,
                is_change,
            };
            const memberIds = await readMemberIds(firestore, group_id);
            await sendMessages(pushSender, [await buildSocialMessages(firestore, memberIds, content, timeMs)]);
        }
        // The second read of the revision detects a change during the send.
        await deleteQueryResults(
            firestore
                .collectionGroup('notifications')
                .where('group_id', '==', group_id)
                .where('cook_time_revision', '<', await readCookTimeRevision(firestore, group_id)),
        );
    });
}
