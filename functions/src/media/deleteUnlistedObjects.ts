import {type Firestore, type QueryDocumentSnapshot, Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {HOUR_MS, SECOND_MS} from '../../../src/entities/time';
import {type MediaClient} from './MediaClient';
import {isObjectListed} from './objectAccess';
import {buildRecord, getRecordReference, isBeingDeleted} from './unlistedRecords';

/** Twice the timeout of a request to the object store. */
const DELETION_LEASE_MS = 30 * SECOND_MS;

/** Longer than an upload URL lasts. An upload that ends after its key was deleted is thus still recorded. */
const LATE_UPLOAD_WINDOW_MS = HOUR_MS;

/**
 * Deletes `objectKey` under a lease on its record, because the object store takes no part in a transaction. Resolves to
 * false, and deletes nothing, if a submission lists the key, if another deletion holds the lease, or if the record has
 * changed since `expectedUpdateTime`.
 */
async function deleteUnderLease(
    firestore: Firestore,
    mediaClient: MediaClient,
    objectKey: string,
    expectedUpdateTime?: Timestamp,
): Promise<boolean> {
    const reference = getRecordReference(firestore, objectKey);
    const hasLease = await firestore.runTransaction(async transaction => {
        const isListed = await isObjectListed(firestore, transaction, objectKey);
        const snapshot = await transaction.get(reference);
        if (isListed) {
            transaction.delete(reference);
            return false;
        }
        const hasChanged = expectedUpdateTime !== undefined && !snapshot.updateTime?.isEqual(expectedUpdateTime);
        if (hasChanged || isBeingDeleted(snapshot)) {
            return false;
        }
        transaction.set(reference, {
            ...buildRecord(objectKey, LATE_UPLOAD_WINDOW_MS),
            deleting_until: Timestamp.fromMillis(Date.now() + DELETION_LEASE_MS),
        });
        return true;
    });
    if (hasLease) {
        await mediaClient.deleteObject(objectKey);
    }
    return hasLease;
}

/**
 * Deletes those of `objectKeys` that no submission lists. A failure is only logged: `deleteOrphanedPhotos` retries it.
 */
export async function deleteUnlistedObjects(
    firestore: Firestore,
    mediaClient: MediaClient,
    objectKeys: string[],
): Promise<void> {
    await Promise.all(
        objectKeys.map(async objectKey => {
            try {
                if (await deleteUnderLease(firestore, mediaClient, objectKey)) {
                    await getRecordReference(firestore, objectKey).update({deleting_until: null});
                }
            } catch (error) {
                logger.error(`Deleting object_key ${objectKey} failed`, error);
            }
        }),
    );
}

/** Deletes the object of `recordSnapshot` and then the record, unless the key has since been signed or listed. */
export async function deleteRecordedObject(
    firestore: Firestore,
    mediaClient: MediaClient,
    recordSnapshot: QueryDocumentSnapshot,
): Promise<void> {
    if (await deleteUnderLease(firestore, mediaClient, recordSnapshot.get('object_key'), recordSnapshot.updateTime)) {
        await recordSnapshot.ref.delete();
    }
}
