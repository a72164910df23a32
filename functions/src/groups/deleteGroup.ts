import {type Firestore} from 'firebase-admin/firestore';
import {groupRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {runCleanupJob} from './cleanupJobs';
import {deleteGroupDocuments} from './memberships';
import {readGroup, requireOwner, runCallerTransaction} from './transaction';

/** Deletes the group and every reference to it. It succeeds when the group does not exist. */
export function defineDeleteGroup(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, groupRequestSchema, async (caller, {group_id}) => {
        await runCallerTransaction(firestore, caller.id, async context => {
            const group = await readGroup(context, group_id);
            if (group !== null) {
                requireOwner(group, caller.id);
                await deleteGroupDocuments(context, group_id);
            }
        });
        await runCleanupJob(firestore, {group_id, user_id: null});
    });
}
