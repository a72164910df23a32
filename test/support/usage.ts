import {DateTime} from 'luxon';

/** Stores today's counter of `usageKind` as `actionCount` earlier actions leave it, without changing the account. */
export function storeUsage(firestore, userId, usageKind, actionCount) {
    const action_ids = Array.from({length: actionCount}, (_, index) => `earlier-${index}`);
    return firestore
        .doc(`accounts/${userId}/usage_counters/${DateTime.utc().toISODate()}_${usageKind}`)
        .set({action_ids});
}
