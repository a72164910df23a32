import {type Firestore, type Transaction} from 'firebase-admin/firestore';
import {getObjectKeys, type Photo} from '../../../src/entities/photo';
import {createPreconditionError} from '../submissions/preconditions';
import {type MediaClient} from './MediaClient';
import {getRecordReference, isBeingDeleted, recordUnlistedKeys} from './unlistedRecords';

/** A submission's photos before and after a transaction. */
interface PhotoChange {
    before: Photo[];
    after: Photo[];
}

function subtractObjectKeys(photos: Photo[], excludedPhotos: Photo[]): string[] {
    const excludedKeys = getObjectKeys(excludedPhotos);
    return getObjectKeys(photos).filter(objectKey => !excludedKeys.includes(objectKey));
}

/** Locks the records of the added keys, so that no deletion of them can start before `transaction` commits. */
async function findMissingKeys(
    firestore: Firestore,
    transaction: Transaction,
    mediaClient: MediaClient,
    {before, after}: PhotoChange,
): Promise<string[]> {
    const addedKeys = subtractObjectKeys(after, before);
    const isUploadedByIndex = await Promise.all(
        addedKeys.map(async objectKey => {
            const recordSnapshot = await transaction.get(getRecordReference(firestore, objectKey));
            return !isBeingDeleted(recordSnapshot) && mediaClient.hasObject(objectKey);
        }),
    );
    return addedKeys.filter((_, index) => !isUploadedByIndex[index]);
}

function updateRecords(firestore: Firestore, transaction: Transaction, {before, after}: PhotoChange): void {
    subtractObjectKeys(after, before).forEach(objectKey =>
        transaction.delete(getRecordReference(firestore, objectKey)),
    );
    recordUnlistedKeys(firestore, transaction, subtractObjectKeys(before, after));
}

/**
 * Deletes the records of the added photos and records the removed ones. Refuses an added photo that is not uploaded.
 * It reads and writes, so call it after the other reads of `transaction` and before its other writes.
 */
export async function changeListedPhotos(
    firestore: Firestore,
    transaction: Transaction,
    mediaClient: MediaClient,
    change: PhotoChange,
): Promise<void> {
    const missingKeys = await findMissingKeys(firestore, transaction, mediaClient, change);
    if (missingKeys.length > 0) {
        throw createPreconditionError(`object_keys ${missingKeys} are not uploaded`, {
            reason: 'missing_photos',
            object_keys: missingKeys,
        });
    }
    updateRecords(firestore, transaction, change);
}

/** Like `changeListedPhotos`, but leaves out a photo that has been deleted. Resolves to the photos to list. */
export async function restoreListedPhotos(
    firestore: Firestore,
    transaction: Transaction,
    mediaClient: MediaClient,
    change: PhotoChange,
): Promise<Photo[]> {
    const missingKeys = await findMissingKeys(firestore, transaction, mediaClient, change);
    const after = change.after.filter(
        photo => !getObjectKeys([photo]).some(objectKey => missingKeys.includes(objectKey)),
    );
    updateRecords(firestore, transaction, {...change, after});
    return after;
}
