import {type Firestore, type QueryDocumentSnapshot, Timestamp} from 'firebase-admin/firestore';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {COOK_INACTIVITY_TIMEOUT_MS} from '../../../src/entities/cook';
import {readPages} from '../common/paging';
import {updateIfUnchanged} from '../common/writes';

/** Leaves the cook as it is if its owner has written it since `snapshot` was read, so a Finish is never overwritten. */
export async function abandonCook(snapshot: QueryDocumentSnapshot): Promise<void> {
    // The times stay those of the owner's last activity, so a queued Resume is the newer change.
    await updateIfUnchanged(snapshot, {status: 'abandoned'});
}

export function defineAbandonStaleCooks(firestore: Firestore): ScheduleFunction {
    return onSchedule({schedule: 'every 60 minutes', timeoutSeconds: 540}, async ({scheduleTime}) => {
        const cutoffTime = Timestamp.fromMillis(Date.parse(scheduleTime) - COOK_INACTIVITY_TIMEOUT_MS);
        const query = firestore
            .collection('cooks')
            .where('status', '==', 'in_progress')
            .where('updated_at', '<', cutoffTime)
            .orderBy('updated_at');
        for await (const page of readPages(query)) {
            await Promise.all(page.map(abandonCook));
        }
    });
}
