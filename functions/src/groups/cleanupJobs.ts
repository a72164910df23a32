import {
    type DocumentReference,
    type DocumentSnapshot,
    FieldValue,
    type Firestore,
    type Query,
    type QueryDocumentSnapshot,
    type Transaction,
} from 'firebase-admin/firestore';
import {type CloudFunction} from 'firebase-functions';
import {type FirestoreEvent, onDocumentCreated} from 'firebase-functions/firestore';
import {z} from 'zod';
import {removeGroupFromAudience} from '../../../src/entities/audience';
import {idSchema} from '../../../src/entities/document';
import {DEFAULT_PAGE_SIZE} from '../common/paging';
import {REVISION_INCREMENT} from '../submissions/revisions';
import {getJoinRequestsReference} from './references';
import {type TransactionContext} from './transaction';

/**
 * `group_cleanup_jobs/{id}`: the unbounded work that remains after the membership of `user_id` has ended or, when
 * `user_id` is null, after the group was deleted. The transaction that makes that change creates the document, and it
 * exists until the work is complete.
 */
const cleanupJobSchema = z.object({group_id: idSchema, user_id: idSchema.nullable()});

export type CleanupJob = z.infer<typeof cleanupJobSchema>;

interface CleanupStep {
    query: Query;
    /** Must make `document` stop matching `query`, because pages are read without a cursor. */
    writeChange(transaction: Transaction, document: QueryDocumentSnapshot): void;
}

const CLEANUP_JOB_COLLECTION = 'group_cleanup_jobs';

function getJobReference(firestore: Firestore, {group_id, user_id}: CleanupJob): DocumentReference {
    return firestore.collection(CLEANUP_JOB_COLLECTION).doc(user_id === null ? group_id : `${group_id}_${user_id}`);
}

export function enqueueCleanupJob({firestore, transaction}: TransactionContext, job: CleanupJob): void {
    transaction.create(getJobReference(firestore, job), job);
}

export async function isCleanupJobPending(context: TransactionContext, job: CleanupJob): Promise<boolean> {
    return (await context.transaction.get(getJobReference(context.firestore, job))).exists;
}

/** Takes `submission`, which must exist, out of `groupId`. */
export function unlinkSubmission(transaction: Transaction, submission: DocumentSnapshot, groupId: string): void {
    const {visibility, group_ids, hidden} = submission.data() ?? {};
    const audience = removeGroupFromAudience({visibility, group_ids, hidden}, groupId);
    transaction.update(submission.ref, {...audience, ...REVISION_INCREMENT});
}

/** Submissions come first: comments and notifications copy the group's id from a submission that still has it. */
function getCleanupSteps(firestore: Firestore, {group_id, user_id}: CleanupJob): CleanupStep[] {
    function filterByUser(query: Query): Query {
        return user_id === null ? query : query.where('user_id', '==', user_id);
    }

    const deletionQueries =
        user_id === null
            ? [
                  firestore.collectionGroup('notifications').where('group_id', '==', group_id),
                  getJoinRequestsReference(firestore, group_id),
              ]
            : [firestore.collection(`accounts/${user_id}/notifications`).where('group_id', '==', group_id)];
    return [
        {
            query: filterByUser(firestore.collection('submissions').where('group_ids', 'array-contains', group_id)),
            writeChange: (transaction, submission) => unlinkSubmission(transaction, submission, group_id),
        },
        {
            query: filterByUser(
                firestore.collectionGroup('comments').where('audience_ids', 'array-contains', group_id),
            ),
            writeChange: (transaction, comment) =>
                transaction.update(comment.ref, {audience_ids: FieldValue.arrayRemove(group_id)}),
        },
        ...deletionQueries.map((query): CleanupStep => ({
            query,
            writeChange: (transaction, {ref}) => transaction.delete(ref),
        })),
    ];
}

/**
 * Processes one page of `job`, or deletes `job` when no work remains. Returns whether `job` is still pending.
 *
 * `admitUser` admits nobody whose job is pending, so checking the job in each page's transaction guarantees that a
 * delayed or repeated run never changes a submission made after a rejoin.
 */
async function processNextPage(context: TransactionContext, job: CleanupJob): Promise<boolean> {
    const {firestore, transaction} = context;
    if (!(await isCleanupJobPending(context, job))) {
        return false;
    }
    for (const step of getCleanupSteps(firestore, job)) {
        const page = await transaction.get(step.query.limit(DEFAULT_PAGE_SIZE));
        if (!page.empty) {
            page.forEach(document => step.writeChange(transaction, document));
            return true;
        }
    }
    transaction.delete(getJobReference(firestore, job));
    return false;
}

/** Completes `job`. It does nothing unless `job` is pending, and concurrent runs are safe. */
export async function runCleanupJob(firestore: Firestore, job: CleanupJob): Promise<void> {
    let isPending = true;
    while (isPending) {
        isPending = await firestore.runTransaction(transaction => processNextPage({firestore, transaction}, job));
    }
}

/** The call that enqueues a cleanup job also runs it. This trigger completes the job if that call is interrupted. */
export function defineCompleteGroupCleanup(
    firestore: Firestore,
): CloudFunction<FirestoreEvent<QueryDocumentSnapshot | undefined, {jobId: string}>> {
    return onDocumentCreated({document: `${CLEANUP_JOB_COLLECTION}/{jobId}`, retry: true}, event =>
        runCleanupJob(firestore, cleanupJobSchema.parse(event.data?.data())),
    );
}
