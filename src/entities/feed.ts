import {type Submission} from './submission';

/** Fills the rows of a three-column grid, and is within the 30 values that a Firestore `in` filter accepts. */
export const SUBMISSION_PAGE_SIZE = 24;

/** Narrows the posts that the user can read, by at most one field. With none, it selects the main feed. */
export interface FeedFilter {
    tag?: string;
    groupId?: string;
    authorId?: string;
}

/** A post's position in a feed. It remains a valid cursor after the post is deleted. */
export type FeedEntry = Pick<Submission, 'id' | 'created_at'>;

/** Consecutive posts in the server's order, with none missing between them. */
export interface FeedPage<Entry extends FeedEntry = FeedEntry> {
    entries: Entry[];
    hasMore: boolean;
}

/** The pages that have been loaded, joined. */
export interface Feed extends FeedPage {
    /** The latest first page, while it has not been merged into `entries`. */
    pendingPage: FeedPage | null;
    /** True when the next first page must replace `entries`, because their older part may be out of date. */
    isStale: boolean;
}

export function getFeedKey({tag, groupId, authorId}: FeedFilter): string {
    return [tag, groupId, authorId].join('/');
}

export function toEntryPage({entries, hasMore}: FeedPage<Submission>): FeedPage {
    return {entries: entries.map(({id, created_at}) => ({id, created_at})), hasMore};
}

/** Sorts as Firestore does for `created_at` descending: newest first, then by id descending. */
export function compareEntries(first: FeedEntry, second: FeedEntry): number {
    return second.created_at - first.created_at || Number(first.id < second.id) - Number(first.id > second.id);
}

function excludeEntries<Entry extends FeedEntry>(entries: Entry[], excludedEntries: FeedEntry[]): Entry[] {
    return entries.filter(entry => !excludedEntries.some(({id}) => id === entry.id));
}

/** Builds one page from the `results` of queries that share a cursor and have the limit `pageSize`. */
export function buildPage<Entry extends FeedEntry>(results: Entry[][], pageSize: number): FeedPage<Entry> {
    const entries = [...new Map(results.flat().map(entry => [entry.id, entry])).values()].sort(compareEntries);
    return {entries: entries.slice(0, pageSize), hasMore: entries.length >= pageSize};
}

export function createFeed(firstPage: FeedPage): Feed {
    return {...firstPage, pendingPage: null, isStale: false};
}

/** Returns those of `entries` that are beyond the range which `firstPage` covers. */
function getEntriesAfter(firstPage: FeedPage, entries: FeedEntry[]): FeedEntry[] {
    const lastEntry = firstPage.entries.at(-1);
    return firstPage.hasMore && lastEntry ? entries.filter(entry => compareEntries(entry, lastEntry) > 0) : [];
}

/** Removes the entries that `firstPage` shows to be gone. Its additions wait for `mergePendingPage`. */
export function receiveFirstPage(feed: Feed, firstPage: FeedPage): Feed {
    const keptIds = new Set([...firstPage.entries, ...getEntriesAfter(firstPage, feed.entries)].map(({id}) => id));
    return {...feed, entries: feed.entries.filter(({id}) => keptIds.has(id)), pendingPage: firstPage};
}

/** Returns the entries that `mergePendingPage` would insert above a loaded one. */
export function getNewEntries({entries, pendingPage}: Feed): FeedEntry[] {
    const lastEntry = entries.at(-1);
    const addedEntries = excludeEntries(pendingPage?.entries ?? [], entries);
    return lastEntry ? addedEntries.filter(entry => compareEntries(entry, lastEntry) < 0) : addedEntries;
}

/** Puts the pending page on top. Older entries stay only if it overlaps them, because a gap is possible otherwise. */
export function mergePendingPage(feed: Feed): Feed {
    const {entries, pendingPage} = feed;
    if (pendingPage === null) {
        return feed;
    }
    const olderEntries = getEntriesAfter(pendingPage, entries);
    const isOverlapping = olderEntries.length < entries.length;
    if (feed.isStale || !isOverlapping || olderEntries.length === 0) {
        return createFeed(pendingPage);
    }
    return createFeed({
        entries: [...pendingPage.entries, ...excludeEntries(olderEntries, pendingPage.entries)],
        hasMore: feed.hasMore,
    });
}

/** Appends the `page` that follows `cursor`, unless the feed has stopped ending at `cursor` since the request. */
export function appendPage(feed: Feed, cursor: FeedEntry, page: FeedPage): Feed {
    const lastEntry = feed.entries.at(-1);
    if (lastEntry === undefined || compareEntries(lastEntry, cursor) !== 0) {
        return feed;
    }
    return {...feed, entries: [...feed.entries, ...excludeEntries(page.entries, feed.entries)], hasMore: page.hasMore};
}

/** Returns "4 posted this week", "20+ posted this week" while a later page may hold more, or null for nobody. */
export function formatWeeklyAuthorCount({entries, hasMore}: FeedPage<Submission>, weekStartMs: number): string | null {
    const weekPosts = entries.filter(post => post.created_at >= weekStartMs);
    const authorCount = new Set(weekPosts.map(post => post.user_id)).size;
    const suffix = hasMore && weekPosts.length === entries.length ? '+' : '';
    return authorCount === 0 ? null : `${authorCount}${suffix} posted this week`;
}
