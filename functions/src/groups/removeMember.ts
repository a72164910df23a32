import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {memberRequestSchema, type RemoveMemberResult} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {runCleanupJob} from './cleanupJobs';
import {replaceInviteCode} from './inviteCodes';
import {closeJoinRequest} from './joinRequests';
import {removeUserFromGroup} from './memberships';
import {getMembersReference} from './references';
import {readOwnedGroup, runCallerTransaction} from './transaction';

/**
 * Takes `user_id` and their submissions and comments out of the group, replaces the invite code that they know, and
 * stops them from asking to join. When `user_id` has already left, it does only the last.
 */
export function defineRemoveMember(firestore: Firestore): Callable<RemoveMemberResult> {
    return defineCallable(firestore, memberRequestSchema, async (caller, {group_id, user_id}) => {
        const was_member = await runCallerTransaction(firestore, caller.id, async context => {
            const group = await readOwnedGroup(context, group_id, caller.id);
            if (user_id === group.owner_id) {
                throw new HttpsError('failed-precondition', `user_id ${user_id} is the owner of group_id ${group_id}`);
            }
            const member = await context.transaction.get(getMembersReference(firestore, group_id).doc(user_id));
            const account = await context.transaction.get(firestore.doc(`accounts/${user_id}`));
            if (member.exists) {
                await replaceInviteCode(context, group_id);
                removeUserFromGroup(context, group, user_id);
            }
            if (account.get('deleted_at') === null) {
                closeJoinRequest(context, {group_id, user_id}, 'removed');
            }
            return member.exists;
        });
        await runCleanupJob(firestore, {group_id, user_id});
        return {was_member};
    });
}
