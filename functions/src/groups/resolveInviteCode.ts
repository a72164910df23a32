import {type Group} from '../../../src/entities/group';
import {getRecentFailureTimes, getRetryAfterMs, type InviteCodeRefusal} from '../../../src/entities/groupJoin';
import {parseInviteCode} from '../../../src/entities/inviteCode';
import {getInviteCodeReference, getJoinAttemptsReference} from './references';
import {readGroup, type TransactionContext} from './transaction';

async function findGroup(context: TransactionContext, codeText: string): Promise<Group | null> {
    const inviteCode = parseInviteCode(codeText);
    if (inviteCode === null) {
        return null;
    }
    const snapshot = await context.transaction.get(getInviteCodeReference(context.firestore, inviteCode));
    return snapshot.exists ? readGroup(context, snapshot.get('group_id')) : null;
}

/**
 * Finds the group of `codeText`, subject to the rate limit of `userId`. It returns a refusal instead of throwing,
 * because the transaction must commit to record the failed attempt. A valid code does not reset the count: anyone can
 * obtain one by creating a group.
 */
export async function resolveInviteCode(
    context: TransactionContext,
    userId: string,
    codeText: string,
): Promise<InviteCodeRefusal | {status: 'found'; group: Group}> {
    const attempts = await context.transaction.get(getJoinAttemptsReference(context.firestore, userId));
    const failureTimesMs: number[] = attempts.get('failure_times_ms') ?? [];
    const nowMs = Date.now();
    const retryAfterMs = getRetryAfterMs(failureTimesMs, nowMs);
    if (retryAfterMs > 0) {
        return {status: 'rate_limited', retry_after_ms: retryAfterMs};
    }

    const group = await findGroup(context, codeText);
    if (group === null) {
        const recentTimesMs = getRecentFailureTimes(failureTimesMs, nowMs);
        context.transaction.set(attempts.ref, {failure_times_ms: [...recentTimesMs, nowMs]});
        return {status: 'invalid_code'};
    }
    return {status: 'found', group};
}
