import {getAudienceFields} from '../../src/entities/audience';
import {getPhotoKey, getThumbnailKey} from '../../src/entities/photo';
import {EMPTY_REACTION_COUNTS, getReactionId} from '../../src/entities/reaction';
import {getReportId} from '../../src/entities/report';
import {getTagFields} from '../../src/entities/submission';

const CREATED_AT = Date.UTC(2027, 0, 2, 12);

export function buildPhoto({user_id = 'user-1', cook_id = 'cook-1', photo_id = 'photo-1', ...overrides} = {}) {
    const objectKey = getPhotoKey({user_id, cook_id, photo_id});
    return {object_key: objectKey, thumbnail_key: getThumbnailKey(objectKey), width: 2048, height: 1536, ...overrides};
}

/**
 * Builds a public submission, or a group submission when `group_ids` is not empty. Unless overridden, `audience_ids`,
 * the tag fields, the photo's keys and `shared_at` follow from the other fields.
 */
export function buildSubmission(overrides = {}) {
    const fields = {
        id: 'cook-1',
        user_id: 'user-1',
        display_name: 'Maya',
        avatar_url: null,
        challenge_id: 'flatbread',
        challenge_title: 'Skillet flatbread',
        reflection: 'A hotter pan gave better blisters.',
        tags: [],
        visibility: overrides.group_ids?.length > 0 ? 'groups' : 'public',
        group_ids: [],
        hidden: false,
        reaction_counts: EMPTY_REACTION_COUNTS,
        comment_count: 0,
        created_at: CREATED_AT,
        edited_at: null,
        revision: 1,
        ...overrides,
    };
    return {
        ...getAudienceFields(fields),
        ...getTagFields(fields.tags),
        photos: [buildPhoto({user_id: fields.user_id, cook_id: fields.id})],
        shared_at: fields.visibility === 'private' ? null : fields.created_at,
        ...fields,
    };
}

export function buildCreateSubmissionRequest(overrides = {}) {
    const {id, photos, reflection, tags, visibility, group_ids} = buildSubmission();
    return {cook_id: id, photos, reflection, tags, visibility, group_ids, ...overrides};
}

export function buildReaction(overrides = {}) {
    const fields = {user_id: 'user-2', submission_id: 'cook-1', kind: 'fire', created_at: CREATED_AT, ...overrides};
    return {id: getReactionId(fields.user_id, fields.kind), ...fields};
}

export function buildComment(overrides = {}) {
    return {
        id: 'comment-1',
        user_id: 'user-2',
        display_name: 'Tom',
        avatar_url: null,
        body: 'Lovely colour.',
        audience_ids: ['public'],
        created_at: CREATED_AT,
        ...overrides,
    };
}

export function buildReport({target = {submission_id: 'cook-1'}, ...overrides} = {}) {
    const fields = {
        ...target,
        reporter_id: 'user-2',
        reason: 'Spam',
        status: 'open',
        created_at: CREATED_AT,
        ...overrides,
    };
    return {id: getReportId(fields, fields.reporter_id), ...fields};
}

export function buildBlockedUser(overrides = {}) {
    return {user_id: 'user-2', display_name: 'Tom', avatar_url: null, created_at: CREATED_AT, ...overrides};
}
