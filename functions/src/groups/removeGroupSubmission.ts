import {type Firestore} from 'firebase-admin/firestore';
import {groupSubmissionRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {unlinkSubmission} from './cleanupJobs';
import {readOwnedGroup, runCallerTransaction} from './transaction';

/**
 * Takes a submission out of the caller's group. It succeeds without a change when the submission is not in that group.
 */
export function defineRemoveGroupSubmission(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, groupSubmissionRequestSchema, (caller, {group_id, submission_id}) =>
        runCallerTransaction(firestore, caller.id, async context => {
            await readOwnedGroup(context, group_id, caller.id);
            const submission = await context.transaction.get(firestore.doc(`submissions/${submission_id}`));
            if (submission.get('group_ids')?.includes(group_id)) {
                unlinkSubmission(context.transaction, submission, group_id);
            }
        }),
    );
}
