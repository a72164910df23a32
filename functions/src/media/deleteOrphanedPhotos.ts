import {type Firestore} from 'firebase-admin/firestore';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {parseObjectKey, PHOTO_KEY_PREFIX} from '../../../src/entities/photo';
import {DAY_MS} from '../../../src/entities/time';
import {deleteUnlistedObjects} from './deleteUnlistedObjects';
import {type MediaClient} from './MediaClient';
import {readSubmissionsByKey} from './objectAccess';

/** A post that is queued for longer loses nothing: the phone keeps its files and uploads the missing ones again. */
const ORPHAN_RETENTION_MS = 7 * DAY_MS;

const SCHEDULE_OPTIONS = {schedule: '30 3 * * *', timeZone: 'Etc/UTC', timeoutSeconds: 1800};

/** Deletes the uploads that are older than `ORPHAN_RETENTION_MS` and that no post lists. */
export function defineDeleteOrphanedPhotos(firestore: Firestore, mediaClient: MediaClient): ScheduleFunction {
    return onSchedule(SCHEDULE_OPTIONS, async event => {
        const cutoffMs = Date.parse(event.scheduleTime) - ORPHAN_RETENTION_MS;
        for await (const objects of mediaClient.listObjects(PHOTO_KEY_PREFIX)) {
            const candidateKeys = objects
                .filter(({objectKey, modifiedAtMs}) => modifiedAtMs < cutoffMs && parseObjectKey(objectKey) !== null)
                .map(({objectKey}) => objectKey);
            const submissionsByKey = await readSubmissionsByKey(firestore, candidateKeys);
            const orphanedKeys = candidateKeys.filter(objectKey => !submissionsByKey.has(objectKey));
            await deleteUnlistedObjects(mediaClient, orphanedKeys);
        }
    });
}
