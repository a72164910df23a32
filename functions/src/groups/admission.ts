import {type Firestore} from 'firebase-admin/firestore';
import {type Account} from '../../../src/entities/account';
import {type Group, type JoinMethod} from '../../../src/entities/group';
import {getJoinEligibility, type JoinEligibility} from '../../../src/entities/groupJoin';
import {type CleanupJob, isCleanupJobPending, runCleanupJob} from './cleanupJobs';
import {addUserToGroup} from './memberships';
import {readProfile, runCallerTransaction, type TransactionContext} from './transaction';

class CleanupPendingError extends Error {
    readonly job: CleanupJob;

    constructor(job: CleanupJob) {
        super(`The cleanup job of user_id ${job.user_id} in group_id ${job.group_id} is pending`);
        this.job = job;
    }
}

/** Adds `account` to `group` if it is eligible. Call it in `runAdmissionTransaction`, before any other write. */
export async function admitUser(
    context: TransactionContext,
    group: Group,
    account: Account,
    joinMethod: JoinMethod,
): Promise<'joined' | Exclude<JoinEligibility, 'joinable'>> {
    const eligibility = getJoinEligibility(group, account.group_ids);
    if (eligibility !== 'joinable') {
        return eligibility;
    }
    const job = {group_id: group.id, user_id: account.id};
    if (await isCleanupJobPending(context, job)) {
        throw new CleanupPendingError(job);
    }
    addUserToGroup(context, group, await readProfile(context, account.id), joinMethod);
    return 'joined';
}

/** Like `runCallerTransaction`. When `admitUser` meets the cleanup of an earlier membership, completes it and retries. */
export async function runAdmissionTransaction<Result>(
    firestore: Firestore,
    callerId: string,
    handler: (context: TransactionContext, caller: Account) => Promise<Result>,
): Promise<Result> {
    while (true) {
        try {
            return await runCallerTransaction(firestore, callerId, handler);
        } catch (error) {
            if (!(error instanceof CleanupPendingError)) {
                throw error;
            }
            await runCleanupJob(firestore, error.job);
        }
    }
}
