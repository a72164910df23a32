import {z} from 'zod';
import {groupRequestSchema} from './group';
import {DAY_MS} from './time';

export const MAX_COOK_TIME_LEAD_DAYS = 60;

/** The input of `setGroupCookTime`. A null `cook_at_ms` cancels. */
export const cookTimeRequestSchema = groupRequestSchema.extend({cook_at_ms: z.int().nullable()});

export type CookTimeRequest = z.infer<typeof cookTimeRequestSchema>;

export type CookTimeRefusal = 'in_past' | 'too_far_ahead';

export interface CookTimeResult {
    status: 'saved' | CookTimeRefusal;
}

export const COOK_TIME_REFUSAL_MESSAGES: Record<CookTimeRefusal, string> = {
    in_past: 'That time has passed. Choose a later one',
    too_far_ahead: `Choose a time in the next ${MAX_COOK_TIME_LEAD_DAYS} days`,
};

/** Returns null when `cookAtMs` can be set at `nowMs`. */
export function getCookTimeRefusal(cookAtMs: number, nowMs: number): CookTimeRefusal | null {
    if (cookAtMs <= nowMs) {
        return 'in_past';
    }
    return cookAtMs - nowMs > MAX_COOK_TIME_LEAD_DAYS * DAY_MS ? 'too_far_ahead' : null;
}
