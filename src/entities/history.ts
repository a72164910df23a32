import {DateTime, FixedOffsetZone} from 'luxon';
import {type CompletedCook} from './cook';
import {type Submission} from './submission';

export interface HistoryEntry {
    cook: CompletedCook;
    /** Null when the server has none for the cook. Undefined when the server has not been asked. */
    submission?: Submission | null;
}

export type HistoryStatus = 'posted' | 'private' | 'queued' | 'failed' | 'draft' | 'not_posted' | 'unknown';

/** What the phone holds for a cook and has not sent. */
interface UnsentState {
    isCookQueued: boolean;
    isSubmissionQueued: boolean;
    hasSubmissionFailed: boolean;
    hasDraft: boolean;
}

interface ServerHistory {
    /** Newest first. */
    entries: HistoryEntry[];
    hasNextPage: boolean;
    /** False while a request for `entries` is pending, and after one has failed. */
    isCurrent: boolean;
}

/** Adds the `localCooks` that the server did not list. One that belongs to a later page is left for that page. */
export function mergeHistory(
    {entries, hasNextPage, isCurrent}: ServerHistory,
    localCooks: CompletedCook[],
): HistoryEntry[] {
    const listedIds = new Set(entries.map(({cook}) => cook.id));
    const pageEndMs = hasNextPage ? (entries.at(-1)?.cook.completed_at ?? 0) : 0;
    const localEntries = localCooks
        .filter(cook => !listedIds.has(cook.id) && cook.completed_at > pageEndMs)
        .map(cook => ({cook, submission: isCurrent ? null : undefined}));
    return [...localEntries, ...entries].sort((first, second) => second.cook.completed_at - first.cook.completed_at);
}

export function getHistoryStatus({submission}: HistoryEntry, unsentState: UnsentState): HistoryStatus {
    if (unsentState.isSubmissionQueued) {
        return unsentState.hasSubmissionFailed ? 'failed' : 'queued';
    }
    if (submission) {
        return submission.visibility === 'private' ? 'private' : 'posted';
    }
    if (unsentState.hasDraft) {
        return 'draft';
    }
    return submission === null || unsentState.isCookQueued ? 'not_posted' : 'unknown';
}

/** A cook whose status is `unknown` may have a private entry, which a new draft would overwrite. */
export function isPostable(status: HistoryStatus): boolean {
    return ['not_posted', 'draft', 'failed', 'private'].includes(status);
}

/** Returns "8 Jan 2027", in the time zone in which the cook was finished. */
export function formatCompletionDate({completed_at, utc_offset_minutes}: CompletedCook): string {
    const zone = FixedOffsetZone.instance(utc_offset_minutes);
    return DateTime.fromMillis(completed_at, {zone}).toFormat('d MMM yyyy', {locale: 'en-US'});
}

/** Returns "January 2027", in local time. */
export function formatMonth(timeMs: number): string {
    return DateTime.fromMillis(timeMs).toFormat('MMMM yyyy', {locale: 'en-US'});
}
