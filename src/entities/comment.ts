import {z} from 'zod';
import {getReaderAudienceIds, PUBLIC_AUDIENCE_ID} from './audience';
import {idSchema, timestampSchema} from './document';
import {authorSchema} from './profile';
import {buildTextSchema, storedTextSchema} from './text';

export const MAX_COMMENT_LENGTH = 500;

export const commentBodySchema = buildTextSchema({
    minLength: 1,
    maxLength: MAX_COMMENT_LENGTH,
    message: `A comment has 1–${MAX_COMMENT_LENGTH} characters`,
});

/** `submissions/{submission_id}/comments/{id}`. `created_at` is the server's time. */
export const commentSchema = z.object({
    id: idSchema,
    ...authorSchema.shape,
    body: storedTextSchema,
    /** From `getCommentAudienceIds`. It never grows, so widening the submission does not expose the comment. */
    audience_ids: z.array(idSchema),
    created_at: timestampSchema,
});

export const removeCommentRequestSchema = z.object({submission_id: idSchema, comment_id: idSchema});

export type Comment = z.infer<typeof commentSchema>;

/**
 * A comment in the write queue. It takes its author when it is sent, and `created_at` is the phone's time until then.
 * It reaches nobody beyond `audience_ids`, whatever the submission's audience is by then.
 */
export type UnsentComment = Pick<Comment, 'id' | 'body' | 'audience_ids' | 'created_at'>;

/**
 * Returns the elements of `audienceIds`, a submission's, that a comment by a member of `writerGroupIds` reaches.
 * firestore.rules accepts a non-empty subset of the result, and nothing else.
 */
export function getCommentAudienceIds(audienceIds: string[], writerGroupIds: string[]): string[] {
    const writerAudienceIds = getReaderAudienceIds(writerGroupIds);
    return audienceIds.filter(audienceId => writerAudienceIds.includes(audienceId));
}

/**
 * Returns the audience of `comment` on a submission whose audience has become `audienceIds`. It reaches no new reader.
 */
export function narrowCommentAudience(
    comment: UnsentComment,
    audienceIds: string[],
    writerGroupIds: string[],
): string[] {
    const wasPublic = comment.audience_ids.includes(PUBLIC_AUDIENCE_ID);
    return getCommentAudienceIds(audienceIds, writerGroupIds).filter(
        audienceId => wasPublic || comment.audience_ids.includes(audienceId),
    );
}
