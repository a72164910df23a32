const created_at = new Date('2027-01-02T12:00Z');
const MAYA = {user_id: 'maya', display_name: 'Maya', avatar_url: null};
const TOM = {user_id: 'tom', display_name: 'Tom', avatar_url: null};
const profile = {avatar_url: null, units: 'metric', followed_tags: [], is_presence_visible: true, created_at};
const group = {tags: [], is_discoverable: false, owner_id: 'maya', owner_name: 'Maya', created_at};
const inboxEntry = {
    kind: 'group_post',
    actor_id: 'maya',
    actor_name: 'Maya',
    actor_avatar_url: null,
    submission_id: 'soup',
    challenge_title: 'Roasted squash soup',
    created_at,
    read_at: null,
};

/**
 * Documents in the form that version 1 wrote, so no builder is used. Maya shared a submission with `bakers` and
 * `family`. Tom is only in `bakers`, and Ana has left `family`.
 */
export const VERSION_1_DOCUMENTS = {
    'profiles/maya': {
        ...profile,
        display_name: 'Maya',
        current_streak: 1,
        best_streak: 1,
        last_streak_week: '2027-01-02',
    },
    'profiles/tom': {...profile, display_name: 'Tom', current_streak: 0, best_streak: 0, last_streak_week: null},
    'profiles/ana': {...profile, display_name: 'Ana', current_streak: 0, best_streak: 0, last_streak_week: null},
    'accounts/maya': {group_ids: ['bakers', 'family'], counted_weeks: ['2027-01-02'], deleted_at: null},
    'accounts/tom': {group_ids: ['bakers'], counted_weeks: [], deleted_at: null},
    'accounts/ana': {group_ids: [], counted_weeks: [], deleted_at: null},
    'accounts/tom/notifications/entry-1': {...inboxEntry, group_id: 'bakers', group_name: 'Bakers'},
    'accounts/ana/notifications/entry-1': {...inboxEntry, group_id: 'family', group_name: 'Family'},
    'groups/bakers': {...group, request_id: 'request-1', name: 'Bakers', member_count: 2},
    'groups/bakers/members/maya': {...MAYA, role: 'owner', joined_at: created_at},
    'groups/bakers/members/tom': {...TOM, role: 'member', joined_at: created_at},
    'groups/family': {...group, request_id: 'request-2', name: 'Family', member_count: 1},
    'groups/family/members/maya': {...MAYA, role: 'owner', joined_at: created_at},
    'submissions/soup': {
        ...MAYA,
        challenge_id: 'roasted-squash-soup',
        challenge_title: 'Roasted squash soup',
        reflection: 'More sage next time.',
        photos: [
            {
                object_key: 'users/maya/soup/photo-1.jpg',
                thumbnail_key: 'users/maya/soup/photo-1.thumbnail.jpg',
                width: 2048,
                height: 1536,
            },
        ],
        tags: [],
        tag_0: null,
        tag_1: null,
        tag_2: null,
        tag_3: null,
        tag_4: null,
        visibility: 'groups',
        group_ids: ['bakers', 'family'],
        audience_ids: ['bakers', 'family'],
        hidden: false,
        reaction_counts: {like: 0, fire: 0, yum: 0, clap: 0},
        comment_count: 1,
        created_at,
        edited_at: null,
        shared_at: created_at,
    },
    'submissions/soup/comments/comment-1': {...TOM, body: 'Lovely', audience_ids: ['bakers', 'family'], created_at},
};
