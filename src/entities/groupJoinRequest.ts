import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {GROUP_FULL_MESSAGE, GROUP_LIMIT_MESSAGE, MAX_GROUP_COUNT, memberRequestSchema} from './group';
import {authorSchema} from './profile';

export const MAX_PENDING_REQUESTS_PER_USER = 10;
export const MAX_PENDING_REQUESTS_PER_GROUP = 30;

const joinRequestFieldsSchema = z.object({user_id: idSchema, group_id: idSchema, created_at: timestampSchema});

export const pendingJoinRequestSchema = joinRequestFieldsSchema.extend({
    ...authorSchema.shape,
    status: z.literal('pending'),
    /** The name at `created_at`. The requester cannot read a group that has since lost its tags. */
    group_name: z.string(),
});

/**
 * `groups/{group_id}/join_requests/{user_id}`: read by `user_id` and by the group's owner. Joining deletes it, and so
 * does withdrawing a pending one. With any other `status`, it stops `user_id` from asking again.
 */
export const joinRequestSchema = z.discriminatedUnion('status', [
    pendingJoinRequestSchema,
    joinRequestFieldsSchema.extend({status: z.enum(['declined', 'removed'])}),
]);

/** The input of `answerJoinRequest`. */
export const joinAnswerSchema = memberRequestSchema.extend({is_approved: z.boolean()});

export type PendingJoinRequest = z.infer<typeof pendingJoinRequestSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type JoinAnswer = z.infer<typeof joinAnswerSchema>;

/** A user whom the owner has blocked receives `declined`, so that the block is not revealed. */
export type JoinRequestRefusal =
    | 'not_found'
    | 'group_full'
    | 'too_many_groups'
    | 'declined'
    | 'removed'
    | 'too_many_user_requests'
    | 'too_many_group_requests';

type JoinAnswerRefusal = 'not_pending' | 'group_full' | 'too_many_groups';

export interface JoinRequestResult {
    status: 'pending' | 'already_member' | JoinRequestRefusal;
}

export interface JoinAnswerResult {
    /** `approved` whenever `user_id` is now a member, even if the answer was to decline. */
    status: 'approved' | 'declined' | JoinAnswerRefusal;
}

export const JOIN_REQUEST_REFUSAL_MESSAGES: Record<JoinRequestRefusal, string> = {
    not_found: 'This group is no longer taking requests',
    group_full: GROUP_FULL_MESSAGE,
    too_many_groups: GROUP_LIMIT_MESSAGE,
    declined: "Your request wasn't accepted. You can still join with a code from the owner",
    removed: 'You were removed from this group. To come back, you need a code from its owner',
    too_many_user_requests: `You can ask up to ${MAX_PENDING_REQUESTS_PER_USER} groups at a time. Withdraw a request to make room`,
    too_many_group_requests: `This group already has ${MAX_PENDING_REQUESTS_PER_GROUP} requests waiting. Try again in a few days`,
};

export const JOIN_ANSWER_REFUSAL_MESSAGES: Record<JoinAnswerRefusal, string> = {
    not_pending: "They're no longer asking to join",
    group_full: GROUP_FULL_MESSAGE,
    too_many_groups: `They're already in ${MAX_GROUP_COUNT} groups, and need to leave one first`,
};
