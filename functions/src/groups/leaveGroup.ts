import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {leaveGroupRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {runCleanupJob} from './cleanupJobs';
import {changeOwner, removeUserFromGroup} from './memberships';
import {readGroup, runCallerTransaction} from './transaction';

/**
 * Takes the caller and their submissions and comments out of the group. An owner must name `new_owner_id`, who takes
 * over in the same transaction. It succeeds when the caller is not a member.
 */
export function defineLeaveGroup(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, leaveGroupRequestSchema, async ({id: callerId}, {group_id, new_owner_id}) => {
        await runCallerTransaction(firestore, callerId, async (context, caller) => {
            const group = await readGroup(context, group_id);
            if (group === null || !caller.group_ids.includes(group_id)) {
                return;
            }
            if (group.owner_id === callerId) {
                if (!new_owner_id || new_owner_id === callerId) {
                    throw new HttpsError(
                        'failed-precondition',
                        `user_id ${callerId} is the owner of group_id ${group_id}`,
                    );
                }
                await changeOwner(context, group, new_owner_id);
            }
            removeUserFromGroup(context, group, callerId);
        });
        await runCleanupJob(firestore, {group_id, user_id: callerId});
    });
}
