import {type Firestore} from 'firebase-admin/firestore';
import {DAY_MS} from '../../src/entities/time';
import {addWeeks, getReleasedWeekDate} from '../../src/entities/week';
import {findEmptyWeeks} from '../challenges/findEmptyWeeks';
import {type CheckResult, runCheck} from './runCheck';

/** A phone schedules its Saturday alerts from the weeks that were published when the app was last open. */
const REQUIRED_WEEK_COUNT = 4;

export function checkChallenges(firestore: Firestore, nowMs: number): Promise<CheckResult> {
    return runCheck(`Challenges are published for this week and the next ${REQUIRED_WEEK_COUNT}`, async () => {
        const lastWeekDate = addWeeks(getReleasedWeekDate(nowMs), REQUIRED_WEEK_COUNT);
        const emptyWeeks = await findEmptyWeeks(firestore, nowMs - 7 * DAY_MS);
        const missingWeeks = emptyWeeks.filter(weekDate => weekDate <= lastWeekDate);
        if (missingWeeks.length > 0) {
            throw new Error(`No challenge has week_date ${missingWeeks.join(', ')}. Run challenges:publish.`);
        }
    });
}
