import {DateTime} from 'luxon';

/** Returns today's counter of `usageKind` after `actionCount` actions, by its path. */
export function buildUsageDocuments(userId, usageKind, actionCount) {
    const action_ids = Array.from({length: actionCount}, (_, index) => `earlier-${index}`);
    return {[`accounts/${userId}/usage_counters/${DateTime.utc().toISODate()}_${usageKind}`]: {action_ids}};
}
