import {type Firestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {getChallengeRequestSchema} from '../../../src/entities/challenge';
import {parseValidDocuments} from '../../../src/entities/document';
import {
    PRESENCE_PAGE_SIZE,
    PRESENCE_TIMEOUT_MS,
    type PresencePage,
    presenceSchema,
} from '../../../src/entities/presence';
import {isExpired, SECOND_MS} from '../../../src/entities/time';
import {readReleasedChallenge} from '../challenges/getChallenge';
import {type Callable, parseInput, requireAuth} from '../common/callable';

/** With a heartbeat's age and the poll interval, this must stay under `PRESENCE_TIMEOUT_MS`. */
export const CACHE_DURATION_MS = 10 * SECOND_MS;

interface CacheEntry {
    requestedAtMs: number;
    /** Concurrent calls share one read. */
    page: Promise<PresencePage>;
}

async function readPresencePage(firestore: Firestore, challengeId: string): Promise<PresencePage> {
    const {steps} = await readReleasedChallenge(firestore, challengeId);
    const liveEntries = firestore
        .collection(`challenges/${challengeId}/presence`)
        .where('lastBeat', '>', new Date(Date.now() - PRESENCE_TIMEOUT_MS));
    const [snapshot, ...stepCounts] = await Promise.all([
        liveEntries.orderBy('joined_at', 'desc').orderBy('lastBeat', 'desc').limit(PRESENCE_PAGE_SIZE).get(),
        ...steps.map((_step, stepIndex) => liveEntries.where('step', '==', stepIndex).count().get()),
    ]);
    const entries = parseValidDocuments(presenceSchema, snapshot.docs);
    return {
        entries,
        overflow_counts: stepCounts.map((stepCount, stepIndex) =>
            Math.max(0, stepCount.data().count - entries.filter(({step}) => step === stepIndex).length),
        ),
    };
}

/**
 * Each instance reads a challenge's page at most once in `CACHE_DURATION_MS`, however many phones poll it. The caller's
 * account is not read, because the rules also show presence to any signed-in user.
 */
export function defineGetPresencePage(firestore: Firestore): Callable<PresencePage> {
    const cache = new Map<string, CacheEntry>();
    return onCall(async request => {
        requireAuth(request);
        const {challenge_id} = parseInput(getChallengeRequestSchema, request);
        const cacheEntry = cache.get(challenge_id);
        if (cacheEntry !== undefined && !isExpired(cacheEntry.requestedAtMs, CACHE_DURATION_MS, Date.now())) {
            return cacheEntry.page;
        }
        const page = readPresencePage(firestore, challenge_id);
        cache.set(challenge_id, {requestedAtMs: Date.now(), page});
        page.catch(() => cache.delete(challenge_id));
        return page;
    });
}
