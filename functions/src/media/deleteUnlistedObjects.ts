import {warn} from 'firebase-functions/logger';
import {type MediaClient} from './MediaClient';

/** Deletes objects that no post lists. A failure is only logged: a later `deleteOrphanedPhotos` run retries it. */
export async function deleteUnlistedObjects(mediaClient: MediaClient, objectKeys: string[]): Promise<void> {
    await Promise.all(
        objectKeys.map(objectKey =>
            mediaClient.deleteObject(objectKey).catch(error => warn(`Deleting object_key ${objectKey} failed`, error)),
        ),
    );
}
