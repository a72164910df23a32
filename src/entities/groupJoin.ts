import {z} from 'zod';
import {type Group, GROUP_FULL_MESSAGE, GROUP_LIMIT_MESSAGE, hasReachedGroupLimit, isGroupFull} from './group';
import {formatCount} from './text';
import {HOUR_MS, MINUTE_MS} from './time';

/** A user may send this many different wrong codes in any period of `FAILED_ATTEMPT_WINDOW_MS`. */
const MAX_FAILED_ATTEMPT_COUNT = 10;
const FAILED_ATTEMPT_WINDOW_MS = HOUR_MS;

/** Long enough for a pasted invitation. */
const MAX_INVITE_TEXT_LENGTH = 2000;

/** The input of `getGroupPreview` and `joinGroup`. The server applies `parseInviteCode` to `invite_code`. */
export const inviteCodeRequestSchema = z.object({invite_code: z.string().max(MAX_INVITE_TEXT_LENGTH)});

export type InviteCodeRequest = z.infer<typeof inviteCodeRequestSchema>;

/** A result that reveals nothing about any group. */
export type InviteCodeRefusal = {status: 'invalid_code'} | {status: 'rate_limited'; retry_after_ms: number};

type JoinRefusal = InviteCodeRefusal | {status: 'group_full' | 'too_many_groups'};

export type JoinEligibility = 'joinable' | 'already_member' | 'group_full' | 'too_many_groups';

export type GroupPreview = Pick<Group, 'name' | 'owner_name' | 'member_count'>;

export type GroupPreviewResult =
    | InviteCodeRefusal
    | (GroupPreview & {status: 'already_member'; group_id: string})
    | (GroupPreview & {status: 'joinable'})
    | (GroupPreview & {status: 'group_full' | 'too_many_groups'});

export type JoinGroupResult = JoinRefusal | {status: 'joined' | 'already_member'; group_id: string};

/** `groupIds` lists the groups that the user is in. */
export function getJoinEligibility(group: Group, groupIds: string[]): JoinEligibility {
    if (groupIds.includes(group.id)) {
        return 'already_member';
    }
    if (isGroupFull(group)) {
        return 'group_full';
    }
    return hasReachedGroupLimit(groupIds) ? 'too_many_groups' : 'joinable';
}

/** Returns the elements of `failureTimesMs` that count towards the rate limit at `nowMs`. */
export function getRecentFailureTimes(failureTimesMs: number[], nowMs: number): number[] {
    return failureTimesMs.filter(timeMs => nowMs - timeMs < FAILED_ATTEMPT_WINDOW_MS);
}

/** Returns the time from `nowMs` until the rate limit allows another attempt, or 0 when it allows one now. */
export function getRetryAfterMs(failureTimesMs: number[], nowMs: number): number {
    const recentTimesMs = getRecentFailureTimes(failureTimesMs, nowMs);
    if (recentTimesMs.length < MAX_FAILED_ATTEMPT_COUNT) {
        return 0;
    }
    return Math.min(...recentTimesMs) + FAILED_ATTEMPT_WINDOW_MS - nowMs;
}

export function formatJoinRefusal(refusal: JoinRefusal): string {
    switch (refusal.status) {
        case 'invalid_code':
            return "That code doesn't match a group";
        case 'group_full':
            return GROUP_FULL_MESSAGE;
        case 'too_many_groups':
            return GROUP_LIMIT_MESSAGE;
        case 'rate_limited': {
            const delay = formatCount(Math.ceil(refusal.retry_after_ms / MINUTE_MS), 'minute');
            return `That's ${MAX_FAILED_ATTEMPT_COUNT} wrong codes in an hour. Try again in ${delay}`;
        }
    }
}
