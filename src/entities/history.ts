import {DateTime, FixedOffsetZone} from 'luxon';
import {type CompletedCook} from './cook';
import {type DraftStatus} from './draft';
import {type Submission} from './submission';
import {formatClockTime} from './timeText';

export type HistoryStatus = 'shared' | 'private' | 'queued' | 'failed' | 'conflict' | 'draft' | 'unsubmitted';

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

/** `draftStatus` is undefined when the cook has no draft. */
export function getHistoryStatus(
    submission: Submission | undefined,
    draftStatus: DraftStatus | undefined,
): HistoryStatus {
    if (draftStatus !== undefined && draftStatus !== 'unsaved') {
        return draftStatus;
    }
    if (submission) {
        return submission.visibility === 'private' ? 'private' : 'shared';
    }
    return draftStatus === undefined ? 'unsubmitted' : 'draft';
}

export function isShareable(status: HistoryStatus): boolean {
    return ['unsubmitted', 'draft', 'failed', 'private'].includes(status);
}

/** Returns "8 Jan 2027, 19:05", in the time zone in which the cook was finished. */
export function formatCompletionTime(
    {completed_at, utc_offset_minutes}: CompletedCook,
    is24HourClock: boolean,
): string {
    const zone = FixedOffsetZone.instance(utc_offset_minutes);
    const dateText = DateTime.fromMillis(completed_at, {zone}).toFormat('d MMM yyyy', {locale: 'en-US'});
    return `${dateText}, ${formatClockTime(completed_at, is24HourClock, zone)}`;
}

/** Returns "January 2027", in local time. */
export function formatMonth(timeMs: number): string {
    return DateTime.fromMillis(timeMs).toFormat('MMMM yyyy', {locale: 'en-US'});
}
