import {z} from 'zod';
import {type Account} from './account';
import {formatCount} from './text';
import {HOUR_MS} from './time';

const usageKindSchema = z.enum(['upload', 'submission', 'repost', 'comment', 'step_note', 'report', 'rename']);

/** A limit that a user has reached. It is also the `details` of the `failed-precondition` error of a refused action. */
const reachedLimitSchema = z.object({
    reason: z.literal('daily_limit'),
    usage_kind: usageKindSchema,
    limited_until: z.number(),
});

export type UsageKind = z.infer<typeof usageKindSchema>;
export type ReachedLimit = z.infer<typeof reachedLimitSchema>;

/**
 * The actions that one account can take in a UTC day. A queue of 200 offline writes stays under them, unless it holds
 * more than 250 photos or 50 reposts. Queued renames merge into one, and so do the saves of one draft.
 */
export const DAILY_LIMITS: Record<UsageKind, number> = {
    /** A photo and its thumbnail are two uploads. */
    upload: 500,
    submission: 250,
    /** A change after a submission's first revision that adds a group, and so notifies its members. */
    repost: 50,
    comment: 300,
    step_note: 300,
    report: 250,
    rename: 10,
};

const LIMIT_DESCRIPTIONS: Record<UsageKind, string> = {
    upload: `upload ${DAILY_LIMITS.upload / 2} photos`,
    submission: `post or save ${DAILY_LIMITS.submission} dishes`,
    repost: `repost to groups ${DAILY_LIMITS.repost} times`,
    comment: `write ${DAILY_LIMITS.comment} comments`,
    step_note: `add ${DAILY_LIMITS.step_note} step notes`,
    report: `send ${DAILY_LIMITS.report} reports`,
    rename: `change your name ${DAILY_LIMITS.rename} times`,
};

export function getReachedLimit(account: Account | null, usageKind: UsageKind, nowMs: number): ReachedLimit | null {
    const limitedUntilMs = account?.limited_until?.[usageKind] ?? 0;
    return nowMs < limitedUntilMs
        ? {reason: 'daily_limit', usage_kind: usageKind, limited_until: limitedUntilMs}
        : null;
}

/** Returns null when `errorDetails` are those of another error. */
export function parseReachedLimit(errorDetails: unknown): ReachedLimit | null {
    return reachedLimitSchema.safeParse(errorDetails).data ?? null;
}

export function formatReachedLimit({usage_kind, limited_until}: ReachedLimit, nowMs: number): string {
    const hourCount = Math.ceil((limited_until - nowMs) / HOUR_MS);
    const retryTime = hourCount > 0 ? `in ${formatCount(hourCount, 'hour')}` : 'now';
    return `You can ${LIMIT_DESCRIPTIONS[usage_kind]} a day. Try again ${retryTime}.`;
}
