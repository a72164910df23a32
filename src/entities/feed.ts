import {type Submission} from './submission';

/** Fills the rows of a three-column grid, and is within the 30 values that a Firestore `in` filter accepts. */
export const SUBMISSION_PAGE_SIZE = 24;

/**
 * A card costs up to 6 reads: the submission, its cover's URL and the reader's 4 reactions. With the 17 reads of its
 * header and the rules' look-ups, a group then opens within 75.
 */
const GROUP_SUBMISSION_PAGE_SIZE = 9;

/** Narrows the submissions that the user can read, by at most one field. With none, it selects the main feed. */
export interface FeedFilter {
    tag?: string;
    groupId?: string;
    authorId?: string;
    challengeId?: string;
}

export const MAIN_FEED_KEY = 'main';

export function getFeedPageSize({groupId}: FeedFilter): number {
    return groupId === undefined ? SUBMISSION_PAGE_SIZE : GROUP_SUBMISSION_PAGE_SIZE;
}

/** Returns the key under which the top of a feed is stored for offline use, or null for a feed that is not stored. */
export function getStoredFeedKey({groupId, ...otherFields}: FeedFilter): string | null {
    if (groupId !== undefined) {
        return `groups/${groupId}`;
    }
    return Object.values(otherFields).every(value => value === undefined) ? MAIN_FEED_KEY : null;
}

/** Repeats a feed's query for a submission that the user can read, because an edit can take it out of the feed. */
export function isInFeed(submission: Submission, {tag, groupId, authorId}: FeedFilter): boolean {
    const {audience_ids, tags} = submission;
    return (
        (authorId !== undefined || audience_ids.length > 0) &&
        (tag === undefined || tags.includes(tag)) &&
        (groupId === undefined || audience_ids.includes(groupId))
    );
}
