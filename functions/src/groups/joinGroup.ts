import {type Firestore} from 'firebase-admin/firestore';
import {getJoinEligibility, type JoinGroupResult, joinRequestSchema} from '../../../src/entities/groupJoin';
import {type Callable, defineCallable} from '../common/callable';
import {type CleanupJob, isCleanupJobPending, runCleanupJob} from './cleanupJobs';
import {addUserToGroup} from './memberships';
import {resolveInviteCode} from './resolveInviteCode';
import {readAuthor, runCallerTransaction} from './transaction';

type JoinAttemptResult = JoinGroupResult | {status: 'cleanup_pending'; job: CleanupJob};

function attemptJoin(firestore: Firestore, callerId: string, codeText: string): Promise<JoinAttemptResult> {
    return runCallerTransaction<JoinAttemptResult>(firestore, callerId, async (context, caller) => {
        const resolution = await resolveInviteCode(context, callerId, codeText);
        if (resolution.status !== 'found') {
            return resolution;
        }
        const {group} = resolution;
        const status = getJoinEligibility(group, caller.group_ids);
        if (status !== 'joinable') {
            return status === 'already_member' ? {status, group_id: group.id} : {status};
        }
        const job = {group_id: group.id, user_id: callerId};
        if (await isCleanupJobPending(context, job)) {
            return {status: 'cleanup_pending', job};
        }
        addUserToGroup(context, group, await readAuthor(context, callerId));
        return {status: 'joined', group_id: group.id};
    });
}

/** Adds the caller to the group of `invite_code`, after completing the cleanup of any earlier membership in it. */
export function defineJoinGroup(firestore: Firestore): Callable<JoinGroupResult> {
    return defineCallable(firestore, joinRequestSchema, async (caller, {invite_code}) => {
        while (true) {
            const result = await attemptJoin(firestore, caller.id, invite_code);
            if (result.status !== 'cleanup_pending') {
                return result;
            }
            await runCleanupJob(firestore, result.job);
        }
    });
}
