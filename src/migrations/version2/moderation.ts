interface Version1Moderation {
    blocked_users: unknown[];
    reported_submission_ids: string[];
}

/** Replaces `reported_submission_ids` with `reported_targets`. */
export function migrateModeration(sliceState: unknown): unknown {
    const {blocked_users, reported_submission_ids} = sliceState as Version1Moderation;
    return {blocked_users, reported_targets: reported_submission_ids.map(submission_id => ({submission_id}))};
}
