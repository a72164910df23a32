import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {inviteCodeSchema} from './inviteCode';
import {authorSchema} from './profile';
import {streakSchema} from './streak';
import {tagListSchema} from './tag';
import {buildLineSchema} from './text';

const MIN_GROUP_NAME_LENGTH = 3;
export const MAX_GROUP_NAME_LENGTH = 40;
const MAX_MEMBER_COUNT = 100;
export const MEMBER_PAGE_SIZE = 25;
export const GROUP_FULL_MESSAGE = 'This group is full';

/** The limit for one user, owned groups included. */
export const MAX_GROUP_COUNT = 25;
export const GROUP_LIMIT_MESSAGE = `You can be in up to ${MAX_GROUP_COUNT} groups. Leave one to make room`;

export const groupNameSchema = buildLineSchema({
    minLength: MIN_GROUP_NAME_LENGTH,
    maxLength: MAX_GROUP_NAME_LENGTH,
    message: `A group's name needs ${MIN_GROUP_NAME_LENGTH}–${MAX_GROUP_NAME_LENGTH} characters`,
});

/** `groups/{id}`: read by its members, and by every signed-in user when `is_discoverable`. */
export const groupSchema = z.object({
    id: idSchema,
    name: z.string(),
    tags: tagListSchema,
    is_discoverable: z.boolean(),
    owner_id: idSchema,
    owner_name: z.string(),
    member_count: z.int(),
    /** That of the `createGroup` call. */
    request_id: idSchema.optional(),
    created_at: timestampSchema,
});

const roleSchema = z.enum(['owner', 'member']);

const joinMethodSchema = z.enum(['invite_code', 'join_request']);

/** `groups/{group_id}/members/{user_id}`: read by the group's members. The name and the streak are the profile's. */
export const memberSchema = z.object({
    id: idSchema,
    ...authorSchema.shape,
    current_streak: streakSchema.shape.current_streak.default(0),
    best_streak: streakSchema.shape.best_streak.default(0),
    last_streak_week: streakSchema.shape.last_streak_week.default(null),
    role: roleSchema,
    /** Absent for the group's creator. */
    join_method: joinMethodSchema.optional(),
    joined_at: timestampSchema,
});

/** `groups/{group_id}/private/invite`, read by the group's owner, and the result of `regenerateInviteCode`. */
export const groupInviteSchema = z.object({invite_code: inviteCodeSchema});

/** The fields of the form that creates or edits a group. */
export const groupDetailsSchema = z.object({name: groupNameSchema, tags: tagListSchema});

/** Calls with the same `request_id` create one group. */
export const createGroupRequestSchema = groupDetailsSchema.extend({request_id: idSchema});

export const updateGroupRequestSchema = groupDetailsSchema.extend({group_id: idSchema});

/** The input of `regenerateInviteCode`, `deleteGroup`, `requestToJoinGroup` and `withdrawJoinRequest`. */
export const groupRequestSchema = z.object({group_id: idSchema});

/** The input of `removeMember` and `transferOwnership`. */
export const memberRequestSchema = groupRequestSchema.extend({user_id: idSchema});

/** `new_owner_id` is required of the owner, and ignored for any other member. */
export const leaveGroupRequestSchema = groupRequestSchema.extend({new_owner_id: idSchema.nullish()});

/** The input of `removeGroupSubmission`. */
export const groupSubmissionRequestSchema = groupRequestSchema.extend({submission_id: idSchema});

export type Group = z.infer<typeof groupSchema>;
export type JoinMethod = z.infer<typeof joinMethodSchema>;
export type Member = z.infer<typeof memberSchema>;
export type GroupInvite = z.infer<typeof groupInviteSchema>;
export type GroupDetails = z.infer<typeof groupDetailsSchema>;
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;
export type UpdateGroupRequest = z.infer<typeof updateGroupRequestSchema>;
export type GroupRequest = z.infer<typeof groupRequestSchema>;
export type MemberRequest = z.infer<typeof memberRequestSchema>;
export type LeaveGroupRequest = z.infer<typeof leaveGroupRequestSchema>;
export type GroupSubmissionRequest = z.infer<typeof groupSubmissionRequestSchema>;

export interface CreateGroupResult extends GroupInvite {
    group_id: string;
}

export interface RemoveMemberResult {
    /** False means that the call kept the invite code. */
    was_member: boolean;
}

export function isDiscoverable(tags: string[]): boolean {
    return tags.length > 0;
}

export function isGroupFull(group: Pick<Group, 'member_count'>): boolean {
    return group.member_count >= MAX_MEMBER_COUNT;
}

export function hasReachedGroupLimit(groupIds: string[]): boolean {
    return groupIds.length >= MAX_GROUP_COUNT;
}

/**
 * Returns a copy of `members` with the owner first. Within each page, the most recent cooks come first and the name
 * breaks ties, so loading a page moves no earlier member.
 */
export function sortMembers(members: Member[], ownerId: string): Member[] {
    const getPageIndex = (member: Member): number => Math.floor(members.indexOf(member) / MEMBER_PAGE_SIZE);
    return [...members].sort(
        (first, second) =>
            Number(second.id === ownerId) - Number(first.id === ownerId) ||
            getPageIndex(first) - getPageIndex(second) ||
            (second.last_streak_week ?? '').localeCompare(first.last_streak_week ?? '') ||
            first.display_name.localeCompare(second.display_name),
    );
}
