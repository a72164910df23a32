import {type Group} from '../../../src/entities/group';
import {getRecentFailureTimes, getRetryAfterMs, type InviteCodeRefusal} from '../../../src/entities/groupJoin';
import {parseInviteCode} from '../../../src/entities/inviteCode';
import {getInviteCodeReference, getJoinAttemptsReference} from './references';
import {readGroup, type TransactionContext} from './transaction';

async function findGroup(context: TransactionContext, inviteCode: string | null): Promise<Group | null> {
    if (inviteCode === null) {
        return null;
    }
    const snapshot = await context.transaction.get(getInviteCodeReference(context.firestore, inviteCode));
    return snapshot.exists ? readGroup(context, snapshot.get('group_id')) : null;
}

/**
 * Finds the group of `codeText`, subject to the rate limit of `userId`. It returns a refusal instead of throwing,
 * because the transaction must commit to record the failed attempt. A valid code does not reset the count: anyone can
 * obtain one by creating a group. A repeated wrong code counts once, because it is no new guess.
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

    const inviteCode = parseInviteCode(codeText);
    const group = await findGroup(context, inviteCode);
    if (group !== null) {
        return {status: 'found', group};
    }
    const recentTimesMs = getRecentFailureTimes(failureTimesMs, nowMs);
    const recentCodes: (string | null)[] = (attempts.get('failed_codes') ?? []).slice(0, recentTimesMs.length);
    if (!recentCodes.includes(inviteCode)) {
        context.transaction.set(attempts.ref, {
            failed_codes: [inviteCode, ...recentCodes],
            failure_times_ms: [nowMs, ...recentTimesMs],
        });
    }
    return {status: 'invalid_code'};
}
