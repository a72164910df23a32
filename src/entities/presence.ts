import {z} from 'zod';
import {timestampSchema} from './document';
import {authorSchema} from './profile';

/** `challenges/{challenge_id}/presence/{user_id}`. */
export const presenceSchema = z.object({
    ...authorSchema.shape,
    /** The zero-based index into the challenge's steps. */
    step: z.int().nonnegative(),
    /** The server's time at the first heartbeat. Ordering by a fixed field bounds a listener's reads by its limit. */
    joined_at: timestampSchema,
    /** The server's time at the latest heartbeat. */
    lastBeat: timestampSchema,
});

export type Presence = z.infer<typeof presenceSchema>;
