import {type DocumentReference, type Query} from 'firebase-admin/firestore';
import {updateIfUnchanged} from '../common/writes';

/**
 * Sets `fieldPath` of a submission to the size of `query` with at most one write, unless the submission has been deleted.
 *
 * An increment drifts when an event is delivered twice, and a transaction aborts under contention. A conditional write
 * keeps an older count from replacing a newer one. `counted_at` holds the time of each count, so an invocation that
 * loses the race stops once a stored count includes its event.
 */
export async function writeCount(reference: DocumentReference, fieldPath: string, query: Query): Promise<void> {
    const timePath = `counted_at.${fieldPath}`;
    let snapshot = await reference.get();
    const startTime = snapshot.readTime;
    while (snapshot.exists && !(snapshot.get(timePath) >= startTime)) {
        const result = await query.count().get();
        const fields = {[fieldPath]: result.data().count, [timePath]: result.readTime};
        if (await updateIfUnchanged(snapshot, fields)) {
            return;
        }
        snapshot = await reference.get();
    }
}
