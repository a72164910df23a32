import {type Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {findEmptyWeeks} from './findEmptyWeeks';

const REQUIRED_WEEK_COUNT = 2;

/** Logs an error, on which the operator can alert, while either of the next two Saturdays has no challenge. */
export function defineReportEmptyWeeks(firestore: Firestore): ScheduleFunction {
    return onSchedule('every day 09:00', async ({scheduleTime}) => {
        const weekDates = await findEmptyWeeks(firestore, REQUIRED_WEEK_COUNT, Date.parse(scheduleTime));
        if (weekDates.length > 0) {
            logger.error(`No challenge is published for week_date ${weekDates.join(', ')}`);
        }
    });
}
