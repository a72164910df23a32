import {type Firestore} from 'firebase-admin/firestore';
import {addWeeks, getReleasedWeekDate, type WeekDate} from '../../../src/entities/week';
import {parseChallengeDocument} from './parseChallengeDocument';

/** Returns those of the `weekCount` Saturdays after `nowMs` that have no valid challenge. */
export async function findEmptyWeeks(firestore: Firestore, weekCount: number, nowMs: number): Promise<WeekDate[]> {
    const releasedWeekDate = getReleasedWeekDate(nowMs);
    const weekDates = Array.from({length: weekCount}, (_, index) => addWeeks(releasedWeekDate, index + 1));
    const {docs} = await firestore.collection('challenges').where('week_date', 'in', weekDates).get();
    const publishedWeekDates = docs.map(snapshot => parseChallengeDocument(snapshot)?.week_date);
    return weekDates.filter(weekDate => !publishedWeekDates.includes(weekDate));
}
