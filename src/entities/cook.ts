import {z} from 'zod';
import {servingsSchema} from './challenge';
import {idSchema, timestampSchema} from './document';
import {DAY_MS, utcOffsetSchema} from './time';

/** A cook in progress is abandoned once `updated_at` is older than this. */
export const COOK_INACTIVITY_TIMEOUT_MS = 7 * DAY_MS;

/** `cooks/{id}`: one person's attempt at one challenge. Its times come from the phone's clock. */
export const cookSchema = z.object({
    id: idSchema,
    user_id: idSchema,
    challenge_id: idSchema,
    status: z.enum(['in_progress', 'completed', 'abandoned']),
    /** The zero-based index into the challenge's steps. */
    current_step: z.int().nonnegative(),
    servings: servingsSchema,
    started_at: timestampSchema,
    updated_at: timestampSchema,
    completed_at: timestampSchema.nullable(),
    /** The local offset at `completed_at`, which fixes the week that the cook counts. */
    utc_offset_minutes: utcOffsetSchema.nullable(),
});

export type Cook = z.infer<typeof cookSchema>;

export interface CompletedCook extends Cook {
    status: 'completed';
    completed_at: number;
    utc_offset_minutes: number;
}

export function isCompletedCook(cook: Cook): cook is CompletedCook {
    return cook.status === 'completed' && cook.completed_at !== null && cook.utc_offset_minutes !== null;
}
