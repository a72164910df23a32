import {type DocumentReference, GrpcStatus, type Query} from 'firebase-admin/firestore';
import {hasStatusCode} from '../common/firestoreErrors';

async function countDocuments(query: Query): Promise<number> {
    return (await query.count().get()).data().count;
}

/**
 * Sets `fieldPath` of a post to the size of `query`, unless the post has been deleted.
 *
 * An increment drifts when an event is delivered twice, and a transaction aborts under contention. Counting again
 * after each write is exact, because the invocation that writes last also verifies last.
 */
export async function writeCount(reference: DocumentReference, fieldPath: string, query: Query): Promise<void> {
    let writtenCount: number | null = null;
    let currentCount = await countDocuments(query);
    while (currentCount !== writtenCount) {
        try {
            await reference.update({[fieldPath]: currentCount});
        } catch (error) {
            if (hasStatusCode(error, GrpcStatus.NOT_FOUND)) {
                return;
            }
            throw error;
        }
        writtenCount = currentCount;
        currentCount = await countDocuments(query);
    }
}
