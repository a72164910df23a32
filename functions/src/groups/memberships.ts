import {FieldValue} from 'firebase-admin/firestore';
import {type Group, type Role} from '../../../src/entities/group';
import {type Author} from '../../../src/entities/profile';
import {enqueueCleanupJob} from './cleanupJobs';
import {readInviteCode} from './inviteCodes';
import {getGroupReference, getInviteCodeReference, getInviteReference, getMembersReference} from './references';
import {type TransactionContext} from './transaction';

/** Returns false for a deleted account whose memberships have not been ended yet. */
export async function isActiveMember(context: TransactionContext, groupId: string, userId: string): Promise<boolean> {
    const account = await context.transaction.get(context.firestore.doc(`accounts/${userId}`));
    return account.get('deleted_at') === null && account.get('group_ids').includes(groupId);
}

/** Writes the member document and the account's `group_ids`, but not the group's `member_count`. */
export function createMembership(context: TransactionContext, groupId: string, author: Author, role: Role): void {
    const {firestore, transaction} = context;
    const memberReference = getMembersReference(firestore, groupId).doc(author.user_id);
    transaction.create(memberReference, {...author, role, joined_at: FieldValue.serverTimestamp()});
    transaction.update(firestore.doc(`accounts/${author.user_id}`), {group_ids: FieldValue.arrayUnion(groupId)});
}

function deleteMembership({firestore, transaction}: TransactionContext, groupId: string, userId: string): void {
    transaction.delete(getMembersReference(firestore, groupId).doc(userId));
    transaction.update(firestore.doc(`accounts/${userId}`), {group_ids: FieldValue.arrayRemove(groupId)});
}

export function addUserToGroup(context: TransactionContext, group: Group, author: Author): void {
    createMembership(context, group.id, author, 'member');
    context.transaction.update(getGroupReference(context.firestore, group.id), {member_count: group.member_count + 1});
}

/** Ends the membership of `userId`, who must be a member other than the owner, and enqueues its cleanup job. */
export function removeUserFromGroup(context: TransactionContext, group: Group, userId: string): void {
    deleteMembership(context, group.id, userId);
    context.transaction.update(getGroupReference(context.firestore, group.id), {member_count: group.member_count - 1});
    enqueueCleanupJob(context, {group_id: group.id, user_id: userId});
}

/** `newOwner` must be a member. The previous owner stays in the group. */
export function changeOwner({firestore, transaction}: TransactionContext, group: Group, newOwner: Author): void {
    const membersReference = getMembersReference(firestore, group.id);
    transaction.update(membersReference.doc(group.owner_id), {role: 'member'});
    transaction.update(membersReference.doc(newOwner.user_id), {role: 'owner'});
    transaction.update(getGroupReference(firestore, group.id), {
        owner_id: newOwner.user_id,
        owner_name: newOwner.display_name,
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
    transaction.delete(getGroupReference(firestore, groupId));
    enqueueCleanupJob(context, {group_id: groupId, user_id: null});
}
