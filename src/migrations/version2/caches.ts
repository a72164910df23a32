interface Version1FeedCache {
    /** Null until the main feed had loaded once. */
    cards: {submission: {id: string; created_at: number}}[] | null;
}

/** Version 1 stored only the cards of the main feed, in order, and its submissions had no revision. */
export function migrateFeedCache(sliceState: unknown): unknown {
    const {cards} = sliceState as Version1FeedCache;
    if (cards === null) {
        return {feeds: [], cards: []};
    }
    return {
        feeds: [{key: 'main', items: cards.map(({submission: {id, created_at}}) => ({id, created_at}))}],
        cards: cards.map(card => ({...card, submission: {...card.submission, revision: 0}})),
    };
}

interface Version1Entry {
    group: {member_count: number};
    members: object[] | null;
}

const MEMBER_DEFAULTS = {current_streak: 0, best_streak: 0, last_streak_week: null};

/** Version 1 kept a list of members after the group had changed. Such a list is dropped. */
function migrateEntry(entry: Version1Entry): object {
    const members = entry.members?.length === entry.group.member_count ? entry.members : [];
    return {
        ...entry,
        summary: null,
        members: members.map(member => ({...MEMBER_DEFAULTS, ...member})),
        seen_until_ms: 0,
    };
}

export function migrateGroups(sliceState: unknown): unknown {
    const state = sliceState as {entries_by_id: Record<string, Version1Entry>};
    const entries = Object.entries(state.entries_by_id).map(([groupId, entry]) => [groupId, migrateEntry(entry)]);
    return {...state, entries_by_id: Object.fromEntries(entries)};
}

/** Drops `counted_at_ms` and adds `reflection_cooks`. */
export function migrateHistory(sliceState: unknown): unknown {
    const {cook_count, challenge_ids_by_cook_id} = sliceState as Record<string, unknown>;
    return {cook_count, challenge_ids_by_cook_id, reflection_cooks: []};
}

interface Version1Moderation {
    blocked_users: unknown[];
    reported_submission_ids: string[];
}

/** Replaces `reported_submission_ids` with `reported_targets`. */
export function migrateModeration(sliceState: unknown): unknown {
    const {blocked_users, reported_submission_ids} = sliceState as Version1Moderation;
    return {blocked_users, reported_targets: reported_submission_ids.map(submission_id => ({submission_id}))};
}
