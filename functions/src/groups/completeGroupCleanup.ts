import {type Firestore} from 'firebase-admin/firestore';
import {type CloudFunction} from 'firebase-functions';
import {type FirestoreEvent, onDocumentCreated, type QueryDocumentSnapshot} from 'firebase-functions/firestore';
import {CLEANUP_JOB_COLLECTION, cleanupJobSchema, runCleanupJob} from './cleanupJobs';

/** The call that enqueues a cleanup job also runs it. This trigger completes the job if that call is interrupted. */
export function defineCompleteGroupCleanup(
    firestore: Firestore,
): CloudFunction<FirestoreEvent<QueryDocumentSnapshot | undefined, {jobId: string}>> {
    return onDocumentCreated({document: `${CLEANUP_JOB_COLLECTION}/{jobId}`, retry: true}, event =>
        runCleanupJob(firestore, cleanupJobSchema.parse(event.data?.data())),
    );
}
