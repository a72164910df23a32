import {getDocumentFields} from './builders';

export const INVITE_CODE = 'K7QM4XWD';

/** Returns `${prefix}-1` to `${prefix}-${count}`. */
export function buildIds(prefix, count) {
    return Array.from({length: count}, (_, index) => `${prefix}-${index + 1}`);
}

export function buildGroup(overrides = {}) {
    return {
        id: 'group-1',
        name: 'Saturday Bakers',
        tags: [],
        is_discoverable: (overrides.tags ?? []).length > 0,
        owner_id: 'user-1',
        owner_name: 'Maya',
        member_count: 1,
        created_at: Date.UTC(2026, 5, 1),
        ...overrides,
    };
}

export function buildMember({user_id = 'user-1', ...overrides} = {}) {
    return {
        id: user_id,
        user_id,
        display_name: 'Maya',
        avatar_url: null,
        current_streak: 0,
        best_streak: 0,
        last_streak_week: null,
        role: 'member',
        joined_at: Date.UTC(2026, 5, 1),
        ...overrides,
    };
}

export function buildGroupSummary(overrides = {}) {
    return {
        last_streak_weeks_by_user_id: {'user-1': null},
        latest_submissions: [],
        cook_at_ms: null,
        cook_time_revision: 0,
        ...overrides,
    };
}

export function buildJoinRequest(overrides = {}) {
    return {
        user_id: 'user-2',
        display_name: 'Sam',
        avatar_url: null,
        group_id: 'group-1',
        group_name: 'Saturday Bakers',
        status: 'pending',
        created_at: Date.UTC(2026, 5, 2),
        ...overrides,
    };
}

/**
 * Returns the fields of a group's documents, keyed by path. `memberIds` is in order of joining, and its first element
 * is the owner. The caller writes `group_ids` in the members' accounts.
 */
export function buildGroupDocuments(groupId, memberIds, {inviteCode = INVITE_CODE, ...groupOverrides} = {}) {
    const group = buildGroup({owner_id: memberIds[0], member_count: memberIds.length, ...groupOverrides});
    const memberEntries = memberIds.map((userId, index) => [
        `groups/${groupId}/members/${userId}`,
        getDocumentFields(
            buildMember({user_id: userId, role: index === 0 ? 'owner' : 'member', joined_at: group.created_at + index}),
        ),
    ]);
    return {
        [`groups/${groupId}`]: getDocumentFields(group),
        [`groups/${groupId}/private/invite`]: {invite_code: inviteCode},
        [`groups/${groupId}/private/summary`]: buildGroupSummary({
            last_streak_weeks_by_user_id: Object.fromEntries(memberIds.map(userId => [userId, null])),
        }),
        [`invite_codes/${inviteCode}`]: {group_id: groupId},
        ...Object.fromEntries(memberEntries),
    };
}
