import {type Firestore} from 'firebase-admin/firestore';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {PRESENCE_TIMEOUT_MS} from '../../../src/entities/presence';
import {deleteQueryResults} from '../common/writes';

/** Deletes the entries of apps that were killed in Cook Mode. Queries skip them, but still scan them. */
export function defineDeleteStalePresence(firestore: Firestore): ScheduleFunction {
    return onSchedule('every 15 minutes', ({scheduleTime}) => {
        const cutoffTime = new Date(Date.parse(scheduleTime) - PRESENCE_TIMEOUT_MS);
        return deleteQueryResults(
            firestore.collectionGroup('presence').where('lastBeat', '<', cutoffTime).orderBy('lastBeat'),
        );
    });
}
