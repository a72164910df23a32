import {z} from 'zod';
import {timestampSchema} from './document';
import {authorSchema, getFirstName} from './profile';
import {SECOND_MS} from './time';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const PRESENCE_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_LISTED_PERSON_COUNT = 20;
/** One of the entries may be the viewer's. */
export const PRESENCE_PAGE_SIZE = MAX_LISTED_PERSON_COUNT + 1;
const MAX_NAMED_MEMBER_COUNT = 2;

/** `challenges/{challenge_id}/presence/{user_id}`. */
export const presenceSchema = z.object({
    ...authorSchema.shape,
    /** The zero-based index into the challenge's steps. */
    step: z.int().nonnegative(),
    /** The server's time at the first heartbeat. Ordering by a fixed field bounds a listener's reads by its limit. */
    joined_at: timestampSchema,
    /** The server's time at the latest heartbeat. */
    lastBeat: timestampSchema,
});

export type Presence = z.infer<typeof presenceSchema>;

export interface CookingPosition {
    challengeId: string;
    stepIndex: number;
}

/** The user to whom presence is shown. */
export interface PresenceViewer {
    userId: string;
    /** Null outside Cook Mode. */
    stepIndex: number | null;
    /** The server's time at which the viewer's own entry was created, or null while they have none. */
    joinedAtMs: number | null;
    /** The server's time minus the phone's. */
    serverClockOffsetMs: number;
}

/** The reply of `getPresencePage`. */
export interface PresencePage {
    /** The `PRESENCE_PAGE_SIZE` live entries that joined last. */
    entries: Presence[];
    /** The number of further live entries, by step index. */
    overflow_counts: number[];
}

/** The people other than the viewer who were counted on the server, but whose entries were not read. */
interface PresenceOverflow {
    totalCount: number;
    countsByStepIndex: number[];
}

export const NO_OVERFLOW: PresenceOverflow = {totalCount: 0, countsByStepIndex: []};

/** The other people who are cooking one challenge. It holds neither the viewer's entry nor an expired one. */
export interface PresenceSnapshot {
    entries: Presence[];
    overflow: PresenceOverflow;
}

export interface PresenceSummary {
    /** At most `MAX_LISTED_PERSON_COUNT` people: group members first, then those on the viewer's step. */
    people: Presence[];
    /** The number of people with whom the viewer's groups are cooking together. */
    groupMemberCount: number;
    /** The number of people beyond `people`. */
    unlistedCount: number;
    totalCount: number;
    /** The number of people on the viewer's step. */
    sameStepCount: number;
}

/** Returns the server's time at which `entry` stops counting. */
export function getExpiryMs(entry: Presence): number {
    return entry.lastBeat + PRESENCE_TIMEOUT_MS;
}

/** Returns the entries of other people than `viewer` that have not expired. `nowMs` is the phone's time. */
export function getLiveEntries(entries: Presence[], viewer: PresenceViewer, nowMs: number): Presence[] {
    const serverNowMs = nowMs + viewer.serverClockOffsetMs;
    return entries.filter(entry => entry.user_id !== viewer.userId && getExpiryMs(entry) > serverNowMs);
}

/** False for a person whom the `entries` of a page list, or who joined after that page was cached. */
function isInOverflow(entries: Presence[], userId: string, joinedAtMs: number): boolean {
    return entries.every(({user_id}) => user_id !== userId) && entries.some(({joined_at}) => joined_at >= joinedAtMs);
}

/** Returns the counts of `page` without the entry of `viewer`. */
export function getOverflow({entries, overflow_counts}: PresencePage, viewer: PresenceViewer): PresenceOverflow {
    const {userId, joinedAtMs} = viewer;
    const viewerCount = joinedAtMs !== null && isInOverflow(entries, userId, joinedAtMs) ? 1 : 0;
    return {
        totalCount: Math.max(0, overflow_counts.reduce((sum, count) => sum + count, 0) - viewerCount),
        countsByStepIndex: overflow_counts.map((count, stepIndex) =>
            stepIndex === viewer.stepIndex ? Math.max(0, count - viewerCount) : count,
        ),
    };
}

/** Adds `newerEntries` to `snapshot`, which may hold an older entry of each person or count them as overflow. */
export function mergeEntries({entries, overflow}: PresenceSnapshot, newerEntries: Presence[]): PresenceSnapshot {
    const countedEntries = newerEntries.filter(({user_id, joined_at}) => isInOverflow(entries, user_id, joined_at));
    const otherEntries = entries.filter(({user_id}) => !newerEntries.some(entry => entry.user_id === user_id));
    return {
        entries: [...newerEntries, ...otherEntries],
        overflow: {
            totalCount: Math.max(0, overflow.totalCount - countedEntries.length),
            countsByStepIndex: overflow.countsByStepIndex.map((count, stepIndex) =>
                Math.max(0, count - countedEntries.filter(({step}) => step === stepIndex).length),
            ),
        },
    };
}

/** `stepIndex` is the viewer's step, or null outside Cook Mode. */
export function summarizePresence(
    {entries, overflow}: PresenceSnapshot,
    stepIndex: number | null,
    blockedUserIds: string[],
    groupMemberIds: string[] = [],
): PresenceSummary {
    const knownPeople = entries.filter(({user_id}) => !blockedUserIds.includes(user_id));
    const sameStepPeople = knownPeople.filter(({step}) => step === stepIndex);
    const otherStepPeople = knownPeople.filter(({step}) => step !== stepIndex);
    const peopleByStep = [...sameStepPeople, ...otherStepPeople];
    const groupMembers = peopleByStep.filter(({user_id}) => groupMemberIds.includes(user_id));
    const people = [...new Set([...groupMembers, ...peopleByStep])].slice(0, MAX_LISTED_PERSON_COUNT);
    const totalCount = knownPeople.length + overflow.totalCount;
    const sameStepOverflowCount = stepIndex === null ? 0 : (overflow.countsByStepIndex[stepIndex] ?? 0);
    return {
        people,
        groupMemberCount: groupMembers.length,
        unlistedCount: totalCount - people.length,
        totalCount,
        // The server may have counted the viewer on their previous step.
        sameStepCount: sameStepPeople.length + Math.min(sameStepOverflowCount, overflow.totalCount),
    };
}

/** Returns "4 on this step · 12 cooking", or "12 cooking now" when nobody is known to be on the viewer's step. */
export function formatPresenceCounts({sameStepCount, totalCount}: PresenceSummary): string {
    return sameStepCount ? `${sameStepCount} on this step · ${totalCount}\u00A0cooking` : `${totalCount} cooking now`;
}

/** Returns "Maya and Jo are on step 3" for the step that has the most of `people`, or null when there are none. */
export function formatBusiestStep(people: Presence[]): string | null {
    const [firstPerson, secondPerson] = people
        .map(person => people.filter(({step}) => step === person.step))
        .reduce((largestGroup, group) => (group.length > largestGroup.length ? group : largestGroup), []);
    if (firstPerson === undefined) {
        return null;
    }
    const subject = secondPerson
        ? `${getFirstName(firstPerson)} and ${getFirstName(secondPerson)} are`
        : `${getFirstName(firstPerson)} is`;
    return `${subject} on step ${firstPerson.step + 1}`;
}

/** Returns "Elena and Kenji" or "Elena, Kenji +3", or null when nobody from the viewer's groups is cooking. */
export function formatGroupMemberNames({people, groupMemberCount}: PresenceSummary): string | null {
    const names = people.slice(0, Math.min(groupMemberCount, MAX_NAMED_MEMBER_COUNT)).map(getFirstName);
    const unnamedCount = groupMemberCount - names.length;
    if (names.length === 0) {
        return null;
    }
    return unnamedCount === 0 ? names.join(' and ') : `${names.join(', ')} +${unnamedCount}`;
}
