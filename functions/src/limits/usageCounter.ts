import {type DocumentReference, FieldValue, type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {DateTime} from 'luxon';
import {type Account} from '../../../src/entities/account';
import {DAILY_LIMITS, getReachedLimit, type ReachedLimit, type UsageKind} from '../../../src/entities/dailyLimit';

interface Action {
    userId: string;
    usageKind: UsageKind;
    /** An id counts once a day, so a repeated request or event uses up nothing. */
    actionId: string;
}

async function readActionIds(counterReference: DocumentReference): Promise<string[]> {
    return (await counterReference.get()).get('action_ids') ?? [];
}

/**
 * Counts an action in the current UTC day. Resolves to the limit that the action exceeds, or to null.
 *
 * The counter is a document of its own, because the user's listeners are billed for each change of the account. The
 * account changes only when the limit is reached: the rules and the app read its `limited_until`. `arrayUnion` orders
 * concurrent actions without a transaction, which would abort under the burst of a queue that comes online.
 */
export async function countAction(
    firestore: Firestore,
    {userId, usageKind, actionId}: Action,
): Promise<ReachedLimit | null> {
    const limit = DAILY_LIMITS[usageKind];
    const dayStart = DateTime.utc().startOf('day');
    const dayEnd = dayStart.plus({days: 1}).toJSDate();
    const counterReference = firestore.doc(`accounts/${userId}/usage_counters/${dayStart.toISODate()}_${usageKind}`);

    let actionIds = await readActionIds(counterReference);
    if (actionIds.length < limit) {
        // A TTL policy in firestore.indexes.json deletes the counter after `expires_at`.
        await counterReference.set({action_ids: FieldValue.arrayUnion(actionId), expires_at: dayEnd}, {merge: true});
        actionIds = await readActionIds(counterReference);
    }
    if (actionIds.length >= limit) {
        await firestore.doc(`accounts/${userId}`).update(`limited_until.${usageKind}`, dayEnd);
    }
    const isWithinLimit = actionIds.slice(0, limit).includes(actionId);
    return isWithinLimit ? null : {reason: 'daily_limit', usage_kind: usageKind, limited_until: dayEnd.getTime()};
}

export function createLimitError(userId: string, reachedLimit: ReachedLimit): HttpsError {
    const {usage_kind} = reachedLimit;
    // Not `resource-exhausted`, which the app takes for a transient failure and retries.
    return new HttpsError(
        'failed-precondition',
        `user_id ${userId} has reached the daily limit of ${DAILY_LIMITS[usage_kind]} for usage_kind ${usage_kind}`,
        reachedLimit,
    );
}

/** Refuses an action that a trigger counts, as `isWithinDailyLimit` in the rules does. */
export function assertWithinDailyLimit(account: Account, usageKind: UsageKind): void {
    const reachedLimit = getReachedLimit(account, usageKind, Date.now());
    if (reachedLimit !== null) {
        throw createLimitError(account.id, reachedLimit);
    }
}
