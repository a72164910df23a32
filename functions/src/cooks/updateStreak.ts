import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {accountSchema} from '../../../src/entities/account';
import {cookSchema, isCompletedCook} from '../../../src/entities/cook';
import {parseDocument} from '../../../src/entities/document';
import {computeStreak, getCountedWeek, streakSchema} from '../../../src/entities/streak';
import {type WeekDate} from '../../../src/entities/week';

const COOK_PATH = 'cooks/{cook_id}';

async function countWeek(firestore: Firestore, userId: string, weekDate: WeekDate): Promise<void> {
    await firestore.runTransaction(async transaction => {
        const accountSnapshot = await transaction.get(firestore.doc(`accounts/${userId}`));
        if (!accountSnapshot.exists || accountSnapshot.get('deleted_at') !== null) {
            return;
        }
        const profileSnapshot = await transaction.get(firestore.doc(`profiles/${userId}`));
        const weekDates = [...parseDocument(accountSchema, accountSnapshot).counted_weeks, weekDate];
        const {counted_weeks, ...streak} = computeStreak(parseDocument(streakSchema, profileSnapshot), weekDates);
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
        // A retried event keeps its time, so it counts the same week.
        const weekDate = isCompletedCook(cook) ? getCountedWeek(cook, Date.parse(event.time)) : null;
        if (weekDate !== null) {
            await countWeek(firestore, cook.user_id, weekDate);
        }
    });
}
