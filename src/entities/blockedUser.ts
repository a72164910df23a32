import {z} from 'zod';
import {timestampSchema} from './document';
import {authorSchema} from './profile';

/** `accounts/{owner_id}/blocked_users/{user_id}`. The author fields name the blocked person, not the owner. */
export const blockedUserSchema = z.object({
    ...authorSchema.shape,
    created_at: timestampSchema,
});

export type BlockedUser = z.infer<typeof blockedUserSchema>;
