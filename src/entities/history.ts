import {DateTime, FixedOffsetZone} from 'luxon';
import {type CompletedCook} from './cook';
import {type Submission} from './submission';

export type HistoryStatus = 'posted' | 'private' | 'queued' | 'failed' | 'draft' | 'not_posted';

/** What the phone holds for a cook and has not sent. */
interface UnsentState {
    isSubmissionQueued: boolean;
    hasSubmissionFailed: boolean;
    hasDraft: boolean;
}

/** Sorts the cook that was completed last first. */
export function compareCompletedCooks(first: CompletedCook, second: CompletedCook): number {
    return second.completed_at - first.completed_at;
}

/** Adds the `localCooks` that the server did not list. One that belongs to a later page is left for that page. */
export function mergeHistory(
    serverCooks: CompletedCook[],
    hasNextPage: boolean,
    localCooks: CompletedCook[],
): CompletedCook[] {
    const listedIds = new Set(serverCooks.map(cook => cook.id));
    const pageEndMs = hasNextPage ? (serverCooks.at(-1)?.completed_at ?? 0) : 0;
    const unlistedCooks = localCooks.filter(cook => !listedIds.has(cook.id) && cook.completed_at > pageEndMs);
    return [...unlistedCooks, ...serverCooks].sort(compareCompletedCooks);
}

export function getHistoryStatus(submission: Submission | undefined, unsentState: UnsentState): HistoryStatus {
    if (unsentState.isSubmissionQueued) {
        return unsentState.hasSubmissionFailed ? 'failed' : 'queued';
    }
    if (submission) {
        return submission.visibility === 'private' ? 'private' : 'posted';
    }
    return unsentState.hasDraft ? 'draft' : 'not_posted';
}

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
