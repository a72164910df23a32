import {z} from 'zod';
import {idSchema, timestampSchema} from './document';

export const REACTION_KINDS = ['like', 'fire', 'yum', 'clap'] as const;

export const reactionKindSchema = z.enum(REACTION_KINDS);
export const reactionCountsSchema = z.record(reactionKindSchema, z.int().nonnegative());

/** `submissions/{submission_id}/reactions/{user_id}_{kind}`: read only by its owner. The counts are on the post. */
export const reactionSchema = z.object({
    id: idSchema,
    user_id: idSchema,
    submission_id: idSchema,
    kind: reactionKindSchema,
    created_at: timestampSchema,
});

export type ReactionKind = z.infer<typeof reactionKindSchema>;
export type ReactionCounts = z.infer<typeof reactionCountsSchema>;
export type Reaction = z.infer<typeof reactionSchema>;

export const REACTION_EMOJI: Record<ReactionKind, string> = {like: '👍', fire: '🔥', yum: '😋', clap: '👏'};
export const EMPTY_REACTION_COUNTS: ReactionCounts = {like: 0, fire: 0, yum: 0, clap: 0};

/** The id is deterministic, which limits a user to one reaction of each kind on a post. */
export function getReactionId(userId: string, kind: ReactionKind): string {
    return `${userId}_${kind}`;
}
