import {z} from 'zod';
import {GROUP_REQUIRED_MESSAGE, groupIdListSchema, visibilitySchema} from './audience';
import {idSchema, timestampSchema} from './document';
import {getObjectKeys, type Photo, photoListSchema} from './photo';
import {authorSchema} from './profile';
import {reactionCountsSchema} from './reaction';
import {tagListSchema, tagSchema} from './tag';
import {buildTextSchema, storedTextSchema} from './text';

export const MAX_REFLECTION_LENGTH = 500;

const PHOTO_REQUIRED_MESSAGE = 'Add at least one photo';
const REFLECTION_REQUIRED_MESSAGE = 'Write a few words about how it went';

/** A query has one array filter, which `audience_ids` takes, so a tag filter is an `or()` over these fields. */
export const TAG_FIELD_NAMES = ['tag_0', 'tag_1', 'tag_2', 'tag_3', 'tag_4'] as const;

type TagFields = Record<(typeof TAG_FIELD_NAMES)[number], string | null>;

/** Accepts an empty reflection, which only a private entry may have. */
const reflectionSchema = buildTextSchema({
    minLength: 0,
    maxLength: MAX_REFLECTION_LENGTH,
    message: `A reflection has up to ${MAX_REFLECTION_LENGTH} characters`,
});

/** `submissions/{cook_id}`: everything that a Feed card shows. Only the server writes it. */
export const submissionSchema = z.object({
    id: idSchema,
    ...authorSchema.shape,
    challenge_id: idSchema,
    challenge_title: z.string(),
    reflection: storedTextSchema,
    photos: photoListSchema,
    tags: tagListSchema,
    tag_0: tagSchema.nullable(),
    tag_1: tagSchema.nullable(),
    tag_2: tagSchema.nullable(),
    tag_3: tagSchema.nullable(),
    tag_4: tagSchema.nullable(),
    visibility: visibilitySchema,
    group_ids: z.array(idSchema),
    audience_ids: z.array(idSchema),
    /** Set by staff. While it is true, `audience_ids` is empty. */
    hidden: z.boolean(),
    reaction_counts: reactionCountsSchema,
    comment_count: z.int().nonnegative(),
    /** The Feed's sort key. It is set again when a private entry is first shared. */
    created_at: timestampSchema,
    edited_at: timestampSchema.nullable(),
    /** Null until the submission is first shared. */
    shared_at: timestampSchema.nullable(),
    /** Incremented by every change of the content or the audience, and not by a count. Version 1 stored none. */
    revision: z.int().nonnegative().default(0),
});

/** What the author chooses. A private entry needs neither a photo nor a reflection; a shared submission needs both. */
export const submissionContentSchema = z
    .object({
        photos: photoListSchema,
        reflection: reflectionSchema,
        tags: tagListSchema,
        visibility: visibilitySchema,
        group_ids: groupIdListSchema,
    })
    .refine(content => content.visibility === 'private' || content.photos.length > 0, {
        path: ['photos'],
        message: PHOTO_REQUIRED_MESSAGE,
    })
    .refine(content => content.visibility === 'private' || content.reflection.length > 0, {
        path: ['reflection'],
        message: REFLECTION_REQUIRED_MESSAGE,
    })
    .refine(content => content.visibility !== 'groups' || content.group_ids.length > 0, {
        path: ['group_ids'],
        message: GROUP_REQUIRED_MESSAGE,
    });

/** Identifies one save of one draft, so that the server recognizes a repeated or delayed request. */
const draftRequestShape = {
    /** Absent from a request that no draft made. */
    draft_id: idSchema.nullish(),
    /** Counts the saves of the draft. A higher number supersedes a lower one. */
    sequence_number: z.int().positive().default(1),
};

/** The revision that the author has seen. Release 1.0.0 of the app sends none, and its requests are not checked. */
const baseRevisionSchema = z.int().nullish();

export const createSubmissionRequestSchema = submissionContentSchema.safeExtend({
    cook_id: idSchema,
    /** The revision of a submission that the author has chosen to replace, with its reactions and comments. */
    replaced_revision: z.int().nullish(),
    ...draftRequestShape,
});

/** An absent field keeps its stored value. So does null, which is how the Functions SDK encodes undefined. */
export const updateSubmissionRequestSchema = z.object({
    submission_id: idSchema,
    base_revision: baseRevisionSchema,
    ...draftRequestShape,
    /** Can differ from the stored photos only until the submission is first shared. */
    photos: photoListSchema.nullish(),
    reflection: reflectionSchema.nullish(),
    tags: tagListSchema.nullish(),
    visibility: visibilitySchema.nullish(),
    group_ids: groupIdListSchema.nullish(),
});

export const deleteSubmissionRequestSchema = z.object({
    submission_id: idSchema,
    base_revision: baseRevisionSchema,
    /** A draft that is discarded together with the submission. */
    draft_id: idSchema.nullish(),
});

export const discardDraftRequestSchema = z.object({
    submission_id: idSchema,
    draft_id: idSchema,
    /** Undoes nothing, and only refuses the draft's later requests. */
    keeps_submission: z.boolean().default(false),
});

/** The `details` of a `failed-precondition` error from a submission or media callable. */
export const submissionErrorDetailsSchema = z.discriminatedUnion('reason', [
    /** The server has no such cook, or has not received its Finish. */
    z.object({reason: z.literal('cook_not_completed')}),
    /** The object store lacks `object_keys`: upload them and repeat the call. */
    z.object({reason: z.literal('missing_photos'), object_keys: z.array(z.string())}),
    /** The author is not a member of `group_ids`. */
    z.object({reason: z.literal('not_group_member'), group_ids: z.array(idSchema)}),
    /** A submission already lists the photo, so it cannot be uploaded again, deleted or replaced. */
    z.object({reason: z.literal('photo_already_posted')}),
    /** The request was not made from the current `submission`, which is null once it has been deleted. */
    z.object({reason: z.literal('stale_revision'), submission: submissionSchema.nullable()}),
]);

export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionContent = z.infer<typeof submissionContentSchema>;
export type CreateSubmissionRequest = z.input<typeof createSubmissionRequestSchema>;
export type UpdateSubmissionRequest = z.input<typeof updateSubmissionRequestSchema>;
export type DeleteSubmissionRequest = z.input<typeof deleteSubmissionRequestSchema>;
export type DiscardDraftRequest = z.input<typeof discardDraftRequestSchema>;
export type SubmissionErrorDetails = z.infer<typeof submissionErrorDetailsSchema>;

/** A submission as its author saw it when they began a change. */
export interface SubmissionVersion extends SubmissionContent {
    revision: number;
    /** The photos of a submission that has ever been shared cannot change. */
    was_shared: boolean;
}

export interface DiscardDraftResult {
    /** What the server holds after the discard. */
    submission: Submission | null;
    /** True when the draft had been applied and could not be undone, because another draft has built on it. */
    is_superseded: boolean;
}

export function getTagFields(tags: string[]): TagFields {
    const [tag_0 = null, tag_1 = null, tag_2 = null, tag_3 = null, tag_4 = null] = tags;
    return {tag_0, tag_1, tag_2, tag_3, tag_4};
}

function areListsEqual(first: string[], second: string[]): boolean {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Order matters, because the first photo is the cover. */
export function hasSamePhotos(first: {photos: Photo[]}, second: {photos: Photo[]}): boolean {
    return areListsEqual(getObjectKeys(first.photos), getObjectKeys(second.photos));
}

export function hasSameContent(first: SubmissionContent, second: SubmissionContent): boolean {
    return (
        hasSamePhotos(first, second) &&
        first.reflection === second.reflection &&
        areListsEqual(first.tags, second.tags) &&
        first.visibility === second.visibility &&
        areListsEqual(first.group_ids, second.group_ids)
    );
}

export function getSubmissionVersion(submission: Submission): SubmissionVersion {
    const {revision, shared_at, photos, reflection, tags, visibility, group_ids} = submission;
    return {revision, was_shared: shared_at !== null, photos, reflection, tags, visibility, group_ids};
}
