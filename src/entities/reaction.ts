import {z} from 'zod';
import {idSchema, timestampSchema} from './document';

export const REACTION_KINDS = ['like', 'fire', 'yum', 'clap'] as const;

export const reactionKindSchema = z.enum(REACTION_KINDS);
export const reactionCountsSchema = z.record(reactionKindSchema, z.int().nonnegative());

/**
 * `submissions/{submission_id}/reactions/{user_id}_{kind}`: read only by its owner. The counts are on the submission.
 */
export const reactionSchema = z.object({
    id: idSchema,
    user_id: idSchema,
    submission_id: idSchema,
    kind: reactionKindSchema,
    created_at: timestampSchema,
});

export type ReactionKind = z.infer<typeof reactionKindSchema>;
type ReactionCounts = z.infer<typeof reactionCountsSchema>;
export type Reaction = z.infer<typeof reactionSchema>;

export const REACTION_EMOJI: Record<ReactionKind, string> = {like: '👍', fire: '🔥', yum: '😋', clap: '👏'};
export const EMPTY_REACTION_COUNTS: ReactionCounts = {like: 0, fire: 0, yum: 0, clap: 0};

/** The id is deterministic, which limits a user to one reaction of each kind on a submission. */
export function getReactionId(userId: string, kind: ReactionKind): string {
    return `${userId}_${kind}`;
}

/** The user's toggle of one reaction. */
export interface ReactionChange {
    submission_id: string;
    kind: ReactionKind;
    is_active: boolean;
    /** The count of other people's reactions of this kind at the time of the toggle. */
    other_user_count: number;
}

/** What one reaction button shows. */
export interface ReactionSummary {
    isActive: boolean;
    count: number;
}

/** Summarizes a reaction that the user has not just toggled. A cached `serverCount` can predate the user's own. */
export function summarizeReaction(serverCount: number, isActive: boolean): ReactionSummary {
    return {isActive, count: Math.max(serverCount, Number(isActive))};
}

/**
 * Summarizes a reaction while the server's recount may lag `change`. `serverCount` may or may not include the user,
 * so other people's count is `serverCount` or one less. The one nearer to their count at the toggle is taken.
 */
export function summarizeChangedReaction(serverCount: number, change: ReactionChange): ReactionSummary {
    const otherUserCount = serverCount > change.other_user_count ? serverCount - 1 : serverCount;
    return {isActive: change.is_active, count: otherUserCount + Number(change.is_active)};
}

/** Returns the change that a press makes to a button that shows `summary`. */
export function buildReactionToggle(
    submissionId: string,
    kind: ReactionKind,
    summary: ReactionSummary,
): ReactionChange {
    return {
        submission_id: submissionId,
        kind,
        is_active: !summary.isActive,
        other_user_count: summary.count - Number(summary.isActive),
    };
}
