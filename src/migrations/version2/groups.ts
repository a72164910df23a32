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
