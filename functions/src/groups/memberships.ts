import {FieldValue} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {type Group, isDiscoverable, type JoinMethod, type Member} from '../../../src/entities/group';
import {getAuthor, type Profile} from '../../../src/entities/profile';
import {streakSchema} from '../../../src/entities/streak';
import {isActiveAccount} from '../common/callable';
import {enqueueCleanupJob} from './cleanupJobs';
import {readInviteCode, replaceInviteCode} from './inviteCodes';
import {
    getGroupReference,
    getInviteCodeReference,
    getInviteReference,
    getJoinRequestsReference,
    getMembersReference,
    getSummaryReference,
} from './references';
import {deleteSummaryMember, setSummaryMember} from './summary';
import {readProfile, type TransactionContext} from './transaction';

/** Returns false for a suspended account, and for a deleted one whose memberships have not been ended yet. */
export async function isActiveMember(context: TransactionContext, groupId: string, userId: string): Promise<boolean> {
    const account = await context.transaction.get(context.firestore.doc(`accounts/${userId}`));
    return isActiveAccount(account) && account.get('group_ids').includes(groupId);
}

/** Writes the member document, the summary and the account's `group_ids`, but not the group's `member_count`. */
export function createMembership(
    context: TransactionContext,
    groupId: string,
    profile: Profile,
    fields: Pick<Member, 'role' | 'join_method'>,
): void {
    const {firestore, transaction} = context;
    transaction.create(getMembersReference(firestore, groupId).doc(profile.id), {
        ...getAuthor(profile),
        ...streakSchema.parse(profile),
        ...fields,
        joined_at: FieldValue.serverTimestamp(),
    });
    setSummaryMember(context, groupId, profile.id, profile.last_streak_week);
    transaction.update(firestore.doc(`accounts/${profile.id}`), {group_ids: FieldValue.arrayUnion(groupId)});
}

function deleteMembership({firestore, transaction}: TransactionContext, groupId: string, userId: string): void {
    transaction.delete(getMembersReference(firestore, groupId).doc(userId));
    transaction.update(firestore.doc(`accounts/${userId}`), {group_ids: FieldValue.arrayRemove(groupId)});
}

export function addUserToGroup(
    context: TransactionContext,
    group: Group,
    profile: Profile,
    joinMethod: JoinMethod,
): void {
    createMembership(context, group.id, profile, {role: 'member', join_method: joinMethod});
    context.transaction.delete(getJoinRequestsReference(context.firestore, group.id).doc(profile.id));
    context.transaction.update(getGroupReference(context.firestore, group.id), {member_count: group.member_count + 1});
}

/** Ends the membership of `userId`, who must be a member other than the owner, and enqueues its cleanup job. */
export function removeUserFromGroup(context: TransactionContext, group: Group, userId: string): void {
    deleteMembership(context, group.id, userId);
    deleteSummaryMember(context, group.id, userId);
    context.transaction.update(getGroupReference(context.firestore, group.id), {member_count: group.member_count - 1});
    enqueueCleanupJob(context, {group_id: group.id, user_id: userId});
}

/**
 * Makes the member `userId` the owner, and replaces the code that the previous owner knows. The previous owner stays in
 * the group. Call it before any other write.
 */
export async function changeOwner(context: TransactionContext, group: Group, userId: string): Promise<void> {
    const {firestore, transaction} = context;
    if (!(await isActiveMember(context, group.id, userId))) {
        throw new HttpsError('failed-precondition', `user_id ${userId} is not in group_id ${group.id}`);
    }
    const {display_name} = await readProfile(context, userId);
    await replaceInviteCode(context, group.id);

    const membersReference = getMembersReference(firestore, group.id);
    transaction.update(membersReference.doc(group.owner_id), {role: 'member'});
    transaction.update(membersReference.doc(userId), {role: 'owner'});
    transaction.update(getGroupReference(firestore, group.id), {
        owner_id: userId,
        owner_name: display_name,
        // It is false while the previous owner is suspended.
        is_discoverable: isDiscoverable(group.tags),
    });
}

/** Deletes the group, its memberships and its code, and enqueues its cleanup job. Call it before any other write. */
export async function deleteGroupDocuments(context: TransactionContext, groupId: string): Promise<void> {
    const {firestore, transaction} = context;
    const members = await transaction.get(getMembersReference(firestore, groupId).select());
    const inviteCode = await readInviteCode(context, groupId);

    members.forEach(member => deleteMembership(context, groupId, member.id));
    transaction.delete(getInviteCodeReference(firestore, inviteCode));
    transaction.delete(getInviteReference(firestore, groupId));
    transaction.delete(getSummaryReference(firestore, groupId));
    transaction.delete(getGroupReference(firestore, groupId));
    enqueueCleanupJob(context, {group_id: groupId, user_id: null});
}
