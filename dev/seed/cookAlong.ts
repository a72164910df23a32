import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {parseDocument} from '../../src/entities/document';
import {HEARTBEAT_INTERVAL_MS} from '../../src/entities/presence';
import {getAuthor, profileSchema} from '../../src/entities/profile';
import {MINUTE_MS} from '../../src/entities/time';
import {getReleasedWeekDate} from '../../src/entities/week';
import {type Unsubscribe} from '../../src/platform/subscription';
import {type LoginId} from '../testLogins/testLogins';

const STEP_DURATION_MS = 3 * MINUTE_MS;
const INITIAL_STEP_INDEXES = {priya: 3, tom: 3, elena: 0, kenji: 1} satisfies Partial<Record<LoginId, number>>;

async function writeHeartbeats(firestore: Firestore, startMs: number): Promise<void> {
    const weekDate = getReleasedWeekDate(Date.now());
    const [challenge] = (await firestore.collection('challenges').where('week_date', '==', weekDate).get()).docs;
    if (challenge === undefined) {
        return;
    }
    const elapsedStepCount = Math.floor((Date.now() - startMs) / STEP_DURATION_MS);
    for (const [userId, initialStepIndex] of Object.entries(INITIAL_STEP_INDEXES)) {
        // A developer who signs in as this person can rename, hide or delete them.
        const profile = await firestore.doc(`profiles/${userId}`).get();
        if (profile.get('is_presence_visible')) {
            await challenge.ref
                .collection('presence')
                .doc(userId)
                .set({
                    ...getAuthor(parseDocument(profileSchema, profile)),
                    step: (initialStepIndex + elapsedStepCount) % challenge.get('steps').length,
                    joined_at: new Date(startMs),
                    lastBeat: FieldValue.serverTimestamp(),
                });
        }
    }
}

/** Keeps a few seeded people cooking this week's challenge. */
export async function startCookAlong(firestore: Firestore): Promise<Unsubscribe> {
    const startMs = Date.now();
    await writeHeartbeats(firestore, startMs);
    const intervalId = setInterval(
        () => writeHeartbeats(firestore, startMs).catch(console.error),
        HEARTBEAT_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
}
