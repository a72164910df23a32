import {type Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {readPages} from '../common/paging';
import {deleteRecordedObject} from './deleteUnlistedObjects';
import {type MediaClient} from './MediaClient';
import {queryExpiredRecords} from './unlistedRecords';

const SCHEDULE_OPTIONS = {schedule: '30 3 * * *', timeZone: 'Etc/UTC', timeoutSeconds: 1800};
const CONCURRENT_DELETION_COUNT = 20;

/**
 * Deletes the objects whose records have expired. It never lists the bucket, so an object that this database does not
 * know is safe. A failed deletion does not stop the others, and the next run tries it again.
 */
export function defineDeleteOrphanedPhotos(firestore: Firestore, mediaClient: MediaClient): ScheduleFunction {
    return onSchedule(SCHEDULE_OPTIONS, async ({scheduleTime}) => {
        const query = queryExpiredRecords(firestore, Date.parse(scheduleTime));
        let failureCount = 0;
        for await (const snapshots of readPages(query, CONCURRENT_DELETION_COUNT)) {
            await Promise.all(
                snapshots.map(snapshot =>
                    deleteRecordedObject(firestore, mediaClient, snapshot).catch(error => {
                        logger.error(`Deleting object_key ${snapshot.get('object_key')} failed`, error);
                        failureCount += 1;
                    }),
                ),
            );
        }
        if (failureCount > 0) {
            throw new Error(`Deleting failed for ${failureCount} of the unlisted objects`);
        }
    });
}
