import {z} from 'zod';
import {type Challenge, servingsSchema, type Step} from './challenge';
import {idSchema, timestampSchema} from './document';
import {DAY_MS, getUtcOffsetMinutes, utcOffsetSchema} from './time';

/** A cook in progress is abandoned once `updated_at` is older than this. */
export const COOK_INACTIVITY_TIMEOUT_MS = 7 * DAY_MS;

const changeTimesSchema = z.object({status: z.number(), current_step: z.number(), servings: z.number()});

/** `cooks/{id}`: one person's attempt at one challenge. Its times are the phone's estimate of the server's clock. */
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
    /** True when the user abandoned the cook, and not the server or a duplicate cook. */
    is_stopped: z.boolean().optional(),
    /** When the user last changed each of these fields. Absent until the first activity. */
    change_times_ms: changeTimesSchema.optional(),
});

export type Cook = z.infer<typeof cookSchema>;

type ChangeTimes = z.infer<typeof changeTimesSchema>;
type CookChanges = Partial<Pick<Cook, keyof ChangeTimes>>;

export interface CompletedCook extends Cook {
    status: 'completed';
    completed_at: number;
    utc_offset_minutes: number;
}

export function isCompletedCook(cook: Cook): cook is CompletedCook {
    return cook.status === 'completed' && cook.completed_at !== null && cook.utc_offset_minutes !== null;
}

/** True once the user has finished or stopped `cook`. */
export function hasCookEnded(cook: Cook): boolean {
    return cook.status === 'completed' || cook.is_stopped === true;
}

function getChangeTimes({change_times_ms, started_at, updated_at}: Cook): ChangeTimes {
    return change_times_ms ?? {status: started_at, current_step: updated_at, servings: updated_at};
}

/**
 * Records activity at `nowMs`, with any `changes`. Its time is always after `cook.updated_at`, so a change replaces
 * what its phone had seen even if that phone's clock is behind.
 */
export function recordActivity(cook: Cook, nowMs: number, changes: CookChanges = {}): Cook {
    const timeMs = Math.max(nowMs, cook.updated_at + 1);
    const changeTimes = Object.fromEntries(Object.keys(changes).map(fieldName => [fieldName, timeMs]));
    return {...cook, ...changes, updated_at: timeMs, change_times_ms: {...getChangeTimes(cook), ...changeTimes}};
}

/** Returns the newer value of each field. A completion is final, and of two, that of `serverCook` is kept. */
export function mergeCooks(serverCook: Cook, localCook: Cook): Cook {
    const completedCook = [serverCook, localCook].find(isCompletedCook);
    if (completedCook !== undefined) {
        return completedCook;
    }

    function getNewerCook(fieldName: keyof ChangeTimes): Cook {
        const differenceMs = getChangeTimes(localCook)[fieldName] - getChangeTimes(serverCook)[fieldName];
        // `markCookAbandoned` keeps the change time, so at equal times the abandoned copy is the newer.
        const isAbandonment = differenceMs === 0 && fieldName === 'status' && localCook.status === 'abandoned';
        return differenceMs > 0 || isAbandonment ? localCook : serverCook;
    }

    const statusCook = getNewerCook('status');
    const stepCook = getNewerCook('current_step');
    const servingsCook = getNewerCook('servings');
    return {
        ...statusCook,
        current_step: stepCook.current_step,
        servings: servingsCook.servings,
        updated_at: Math.max(serverCook.updated_at, localCook.updated_at),
        change_times_ms: {
            status: getChangeTimes(statusCook).status,
            current_step: getChangeTimes(stepCook).current_step,
            servings: getChangeTimes(servingsCook).servings,
        },
    };
}

export function markCookStopped(cook: Cook, nowMs: number): Cook {
    return {...recordActivity(cook, nowMs, {status: 'abandoned'}), is_stopped: true};
}

export function markCookResumed(cook: Cook, nowMs: number): Cook {
    return {...recordActivity(cook, nowMs, {status: 'in_progress'}), is_stopped: false};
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

/** For an inactive or a duplicate cook. `updated_at` stays the time of the last activity. */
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

/** Returns `cook.current_step`, limited to the last step: a corrected challenge can have fewer steps. */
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
