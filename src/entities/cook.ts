import {z} from 'zod';
import {type Challenge, servingsSchema, type Step} from './challenge';
import {idSchema, timestampSchema} from './document';
import {DAY_MS, getUtcOffsetMinutes, utcOffsetSchema} from './time';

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

export function markCookCompleted(cook: Cook, nowMs: number): CompletedCook {
    return {
        ...cook,
        status: 'completed',
        updated_at: nowMs,
        completed_at: nowMs,
        utc_offset_minutes: getUtcOffsetMinutes(nowMs),
    };
}

/** `updated_at` stays the time of the last activity. */
export function markCookAbandoned(cook: Cook): Cook {
    return {...cook, status: 'abandoned', completed_at: null, utc_offset_minutes: null};
}

/**
 * Returns the last updated cook in progress of each challenge, most recent first. The id breaks a tie, so that every
 * phone keeps the same cook.
 */
export function getActiveCooks(cooks: Cook[]): Cook[] {
    const sortedCooks = cooks
        .filter(cook => cook.status === 'in_progress')
        .sort((first, second) => second.updated_at - first.updated_at || (first.id < second.id ? -1 : 1));
    return sortedCooks.filter(
        cook => cook === sortedCooks.find(({challenge_id}) => challenge_id === cook.challenge_id),
    );
}

/** Returns `cook.current_step`, limited to the last step: a corrected recipe can have fewer steps. */
export function getStepIndex(cook: Cook, challenge: Challenge): number {
    return Math.min(cook.current_step, challenge.steps.length - 1);
}

export function getCurrentStep(cook: Cook, challenge: Challenge): Step {
    const step = challenge.steps[getStepIndex(cook, challenge)];
    if (step === undefined) {
        throw new RangeError(`challenge_id ${challenge.id} has no steps`);
    }
    return step;
}

/** Returns "Step 4 of 7". */
export function formatCookProgress(cook: Cook, challenge: Challenge): string {
    return `Step ${getStepIndex(cook, challenge) + 1} of ${challenge.steps.length}`;
}
