import {type Firestore} from 'firebase-admin/firestore';
import {type Group} from '../../../src/entities/group';
import {type CleanupJob, runCleanupJob} from './cleanupJobs';
import {changeOwner, deleteGroupDocuments, isActiveMember, removeUserFromGroup} from './memberships';
import {getJoinAttemptsReference, getMembersReference} from './references';
import {readGroup, type TransactionContext} from './transaction';

/** Returns the member with the earliest `joined_at`, other than the owner, whose account is active. */
async function findNextOwnerId(context: TransactionContext, group: Group): Promise<string | null> {
    const query = getMembersReference(context.firestore, group.id).orderBy('joined_at').select();
    for (const member of (await context.transaction.get(query)).docs) {
        if (member.id !== group.owner_id && (await isActiveMember(context, group.id, member.id))) {
            return member.id;
        }
    }
    return null;
}

/** Returns the cleanup job that it enqueued, or null when `userId` is no longer a member. */
async function endMembership(context: TransactionContext, groupId: string, userId: string): Promise<CleanupJob | null> {
    const group = await readGroup(context, groupId);
    const member = await context.transaction.get(getMembersReference(context.firestore, groupId).doc(userId));
    if (group === null || !member.exists) {
        return null;
    }
    if (group.owner_id === userId) {
        const nextOwnerId = await findNextOwnerId(context, group);
        if (nextOwnerId === null) {
            await deleteGroupDocuments(context, groupId);
            return {group_id: groupId, user_id: null};
        }
        await changeOwner(context, group, nextOwnerId);
    }
    removeUserFromGroup(context, group, userId);
    return {group_id: groupId, user_id: userId};
}

/**
 * Takes `userId` out of every group and deletes their join attempts. Each group that they own passes to its
 * longest-standing member, or is deleted when it has none. Set the account's `deleted_at` first, so that no membership
 * can start during the call. It is safe to repeat.
 */
export async function endMemberships(firestore: Firestore, userId: string): Promise<void> {
    const account = await firestore.doc(`accounts/${userId}`).get();
    const groupIds: string[] = account.get('group_ids') ?? [];
    for (const groupId of groupIds) {
        const job = await firestore.runTransaction(transaction =>
            endMembership({firestore, transaction}, groupId, userId),
        );
        if (job !== null) {
            await runCleanupJob(firestore, job);
        }
    }
    await getJoinAttemptsReference(firestore, userId).delete();
}
