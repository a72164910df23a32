import {
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    type Query,
    Timestamp,
    type Transaction,
} from 'firebase-admin/firestore';
import {parseObjectKey} from '../../../src/entities/photo';
import {DAY_MS} from '../../../src/entities/time';

const COLLECTION_ID = 'unlisted_objects';

/**
 * How long an upload waits for its submission, and how long a discarded edit can restore the photos that it removed. A
 * submission that is queued for longer loses nothing: the phone keeps its files and uploads the missing ones again.
 */
const UNLISTED_RETENTION_MS = 30 * DAY_MS;

/** States that no submission lists an object. The schedule deletes only objects that have such a record. */
interface UnlistedRecord {
    object_key: string;
    delete_after: Timestamp;
    /** The end of a deletion's lease. Until then, the key can be neither uploaded nor listed. */
    deleting_until: Timestamp | null;
}

export function getRecordReference(firestore: Firestore, objectKey: string): DocumentReference {
    const location = parseObjectKey(objectKey);
    if (location === null) {
        throw new Error(`objectKey ${objectKey} is not the key of a photo or a thumbnail`);
    }
    return firestore.doc(`accounts/${location.user_id}/${COLLECTION_ID}/${encodeURIComponent(objectKey)}`);
}

export function queryExpiredRecords(firestore: Firestore, nowMs: number): Query {
    return firestore
        .collectionGroup(COLLECTION_ID)
        .where('delete_after', '<=', Timestamp.fromMillis(nowMs))
        .orderBy('delete_after');
}

export function isBeingDeleted(recordSnapshot: DocumentSnapshot): boolean {
    return recordSnapshot.get('deleting_until')?.toMillis() > Date.now();
}

export function buildRecord(objectKey: string, retentionMs: number): UnlistedRecord {
    return {object_key: objectKey, delete_after: Timestamp.fromMillis(Date.now() + retentionMs), deleting_until: null};
}

/** Makes the schedule delete `objectKeys` after `retentionMs`, unless a submission lists them by then. */
export function recordUnlistedKeys(
    firestore: Firestore,
    transaction: Transaction,
    objectKeys: string[],
    {retentionMs}: {retentionMs: number} = {retentionMs: UNLISTED_RETENTION_MS},
): void {
    for (const objectKey of objectKeys) {
        transaction.set(getRecordReference(firestore, objectKey), buildRecord(objectKey, retentionMs));
    }
}
