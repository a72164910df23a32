import {type Firestore} from 'firebase-admin/firestore';
import {findEmptyWeeks} from '../../functions/src/challenges/emptyWeeks';
import {DAY_MS} from '../../src/entities/time';
import {type CheckResult, runCheck} from './runCheck';

/** A phone schedules its Saturday alerts from the weeks that were published when the app was last open. */
const REQUIRED_WEEK_COUNT = 4;

export function checkChallenges(firestore: Firestore, nowMs: number): Promise<CheckResult> {
    return runCheck(`Challenges are published for this week and the next ${REQUIRED_WEEK_COUNT}`, async () => {
        const emptyWeeks = await findEmptyWeeks(firestore, REQUIRED_WEEK_COUNT + 1, nowMs - 7 * DAY_MS);
        if (emptyWeeks.length > 0) {
            throw new Error(`No challenge has week_date ${emptyWeeks.join(', ')}. Run challenges:publish.`);
        }
    });
}
