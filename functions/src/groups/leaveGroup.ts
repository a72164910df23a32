import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {groupRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {runCleanupJob} from './cleanupJobs';
import {removeUserFromGroup} from './memberships';
import {readGroup, runCallerTransaction} from './transaction';

/** Takes the caller and their submissions out of the group. It succeeds when the caller is not a member. */
export function defineLeaveGroup(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, groupRequestSchema, async ({id: callerId}, {group_id}) => {
        await runCallerTransaction(firestore, callerId, async (context, caller) => {
            const group = await readGroup(context, group_id);
            if (group === null || !caller.group_ids.includes(group_id)) {
                return;
            }
            if (group.owner_id === callerId) {
                throw new HttpsError('failed-precondition', `user_id ${callerId} is the owner of group_id ${group_id}`);
            }
            removeUserFromGroup(context, group, callerId);
        });
        await runCleanupJob(firestore, {group_id, user_id: callerId});
    });
}
