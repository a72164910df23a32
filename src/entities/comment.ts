import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {authorSchema} from './profile';
import {buildTextSchema} from './text';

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
    body: z.string(),
    /** The post's `audience_ids` when the comment was written, so widening the post does not expose the comment. */
    audience_ids: z.array(idSchema),
    created_at: timestampSchema,
});

export type Comment = z.infer<typeof commentSchema>;

/**
 * A comment in the write queue. It takes its author when it is sent, and `created_at` is the phone's time until then.
 * The rules refuse it if the post's audience has changed from `audience_ids`, so it reaches nobody unintended.
 */
export type UnsentComment = Pick<Comment, 'id' | 'body' | 'audience_ids' | 'created_at'>;
