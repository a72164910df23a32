import {type Firestore} from 'firebase-admin/firestore';
import {addWeeks, getReleasedWeekDate, type WeekDate} from '../../src/entities/week';

export const UPCOMING_WEEK_COUNT = 8;

/** Returns those of the `UPCOMING_WEEK_COUNT` Saturdays after `nowMs` that have no stored challenge. */
export async function findEmptyWeeks(firestore: Firestore, nowMs: number): Promise<WeekDate[]> {
    const releasedWeekDate = getReleasedWeekDate(nowMs);
    const weekDates = Array.from({length: UPCOMING_WEEK_COUNT}, (_, index) => addWeeks(releasedWeekDate, index + 1));
    const {docs} = await firestore.collection('challenges').where('week_date', 'in', weekDates).get();
    return weekDates.filter(weekDate => !docs.some(snapshot => snapshot.get('week_date') === weekDate));
}
