import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {type Group, type Member} from './group';
import {photoSchema} from './photo';
import {type Submission} from './submission';
import {type WeekDate, weekDateSchema} from './week';

/** Twice what a group's card shows, so that the reader can omit blocked authors and reported submissions. */
export const SUMMARY_SUBMISSION_COUNT = 6;

const submissionPreviewSchema = z.object({
    id: idSchema,
    user_id: idSchema,
    challenge_title: z.string(),
    /** The submission's cover. */
    photo: photoSchema,
    created_at: timestampSchema,
});

/** `groups/{group_id}/private/summary`: what only members may know. It copies no name, so no rename changes it. */
export const groupSummarySchema = z.object({
    /** Has a key for every member, once `isSummaryComplete`. */
    last_streak_weeks_by_user_id: z.record(idSchema, weekDateSchema.nullable()).default({}),
    /** Newest first. */
    latest_submissions: z.array(submissionPreviewSchema).default([]),
    /** The time to cook together. It stays set after it has passed. */
    cook_at_ms: z.int().nullable().default(null),
    /** Incremented by each change of `cook_at_ms`. */
    cook_time_revision: z.int().default(0),
});

export type SubmissionPreview = z.infer<typeof submissionPreviewSchema>;
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const EMPTY_GROUP_SUMMARY: GroupSummary = groupSummarySchema.parse({});

export function buildSubmissionPreviews(submissions: Submission[]): SubmissionPreview[] {
    return submissions.flatMap(({id, user_id, challenge_title, photos: [photo], created_at}) =>
        photo === undefined ? [] : [{id, user_id, challenge_title, photo, created_at}],
    );
}

/** A later week counts too: a member further east can cook on their Saturday while it is the reader's Friday. */
function hasCookedInWeek(lastStreakWeek: WeekDate | null, readerWeekDate: WeekDate): boolean {
    return lastStreakWeek !== null && lastStreakWeek >= readerWeekDate;
}

export function listCookedMemberIds(summary: GroupSummary, readerWeekDate: WeekDate): string[] {
    return Object.entries(summary.last_streak_weeks_by_user_id)
        .filter(([, lastStreakWeek]) => hasCookedInWeek(lastStreakWeek, readerWeekDate))
        .map(([userId]) => userId);
}

/** Lists every member, those who cooked most recently first. */
export function listMemberIds(summary: GroupSummary): string[] {
    return Object.entries(summary.last_streak_weeks_by_user_id)
        .sort(
            ([firstId, firstWeek], [secondId, secondWeek]) =>
                (secondWeek ?? '').localeCompare(firstWeek ?? '') || firstId.localeCompare(secondId),
        )
        .map(([userId]) => userId);
}

/** False for a group of format version 1 until `data:migrate` has run: its summary lists only some of its members. */
export function isSummaryComplete(summary: GroupSummary, group: Group): boolean {
    return Object.keys(summary.last_streak_weeks_by_user_id).length >= group.member_count;
}

/** Returns all of `members` while `summary` cannot tell who has left. */
export function omitFormerMembers(members: Member[], summary: GroupSummary | null, group: Group): Member[] {
    return summary !== null && isSummaryComplete(summary, group)
        ? members.filter(({id}) => id in summary.last_streak_weeks_by_user_id)
        : members;
}

/** Returns at most `maxCount` of `memberIds`, those of `cookedIds` first. `readerId` is always one of them. */
export function listFeaturedMemberIds(
    memberIds: string[],
    cookedIds: string[],
    readerId: string,
    maxCount: number,
): string[] {
    function sortByCooked(userIds: string[]): string[] {
        return userIds.sort((first, second) => Number(cookedIds.includes(second)) - Number(cookedIds.includes(first)));
    }

    const otherIds = sortByCooked(memberIds.filter(userId => userId !== readerId));
    return sortByCooked([...otherIds.slice(0, maxCount - 1), readerId]);
}

export function formatCookedCount(cookedCount: number, memberCount: number): string {
    if (cookedCount === 0) {
        return 'Be the first to cook this week';
    }
    if (cookedCount >= memberCount) {
        return memberCount === 1 ? "You've cooked this week" : 'Everyone has cooked this week';
    }
    return `${cookedCount} of ${memberCount} ${cookedCount === 1 ? 'has' : 'have'} cooked this week`;
}
