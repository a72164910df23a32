import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {accountSchema} from '../../../src/entities/account';
import {type CompletedCook, cookSchema, isCompletedCook} from '../../../src/entities/cook';
import {parseDocument, timestampSchema} from '../../../src/entities/document';
import {profileSchema} from '../../../src/entities/profile';
import {computeStreak, getCountedWeek} from '../../../src/entities/streak';
import {isActiveAccount} from '../common/callable';

const COOK_PATH = 'cooks/{cook_id}';

/** Resolves to 0 for a challenge that has been withdrawn, so that its cooks still count. */
async function readReleaseMs(firestore: Firestore, challengeId: string): Promise<number> {
    const snapshot = await firestore.doc(`challenges/${challengeId}`).get();
    return timestampSchema.catch(0).parse(snapshot.get('release_at'));
}

async function countCook(firestore: Firestore, cook: CompletedCook, receivedAtMs: number): Promise<void> {
    const releaseMs = await readReleaseMs(firestore, cook.challenge_id);
    await firestore.runTransaction(async transaction => {
        const accountSnapshot = await transaction.get(firestore.doc(`accounts/${cook.user_id}`));
        if (!isActiveAccount(accountSnapshot)) {
            return;
        }
        const profileSnapshot = await transaction.get(firestore.doc(`profiles/${cook.user_id}`));
        const profile = parseDocument(profileSchema, profileSnapshot);
        const weekDate = getCountedWeek(cook, receivedAtMs, Math.max(profile.created_at, releaseMs));
        if (weekDate === null) {
            return;
        }
        const weekDates = [...parseDocument(accountSchema, accountSnapshot).counted_weeks, weekDate];
        const {counted_weeks, ...streak} = computeStreak(profile, weekDates);
        transaction.update(accountSnapshot.ref, {counted_weeks});
        transaction.update(profileSnapshot.ref, streak);
    });
}

/** Counts the week of a completed cook. A cook that was started offline can be created already completed. */
export function defineUpdateStreak(firestore: Firestore): ReturnType<typeof onDocumentWritten<typeof COOK_PATH>> {
    return onDocumentWritten({document: COOK_PATH, retry: true}, async event => {
        if (!event.data?.after.exists) {
            return;
        }
        const cook = parseDocument(cookSchema, event.data.after);
        if (isCompletedCook(cook)) {
            // A retried event keeps its time, so it counts the same week.
            await countCook(firestore, cook, Date.parse(event.time));
        }
    });
}
