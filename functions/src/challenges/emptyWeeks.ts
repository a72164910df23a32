import {type Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {addWeeks, getReleasedWeekDate, type WeekDate} from '../../../src/entities/week';
import {parseChallengeDocument} from './parseChallengeDocument';

const REQUIRED_WEEK_COUNT = 2;

/** Returns those of the `weekCount` Saturdays after `nowMs` that have no valid challenge. */
export async function findEmptyWeeks(firestore: Firestore, weekCount: number, nowMs: number): Promise<WeekDate[]> {
    const releasedWeekDate = getReleasedWeekDate(nowMs);
    const weekDates = Array.from({length: weekCount}, (_, index) => addWeeks(releasedWeekDate, index + 1));
    const {docs} = await firestore.collection('challenges').where('week_date', 'in', weekDates).get();
    const publishedWeekDates = docs.map(snapshot => parseChallengeDocument(snapshot)?.week_date);
    return weekDates.filter(weekDate => !publishedWeekDates.includes(weekDate));
}

/** Logs an error, on which the operator can alert, while either of the next two Saturdays has no challenge. */
export function defineReportEmptyWeeks(firestore: Firestore): ScheduleFunction {
    return onSchedule('every day 09:00', async ({scheduleTime}) => {
        const weekDates = await findEmptyWeeks(firestore, REQUIRED_WEEK_COUNT, Date.parse(scheduleTime));
        if (weekDates.length > 0) {
            logger.error(`No challenge is published for week_date ${weekDates.join(', ')}`);
        }
    });
}
