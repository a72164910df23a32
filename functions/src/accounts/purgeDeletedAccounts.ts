import {type Auth} from 'firebase-admin/auth';
import {type Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {parseDocument, timestampSchema} from '../../../src/entities/document';
import {getUserKeyPrefix} from '../../../src/entities/photo';
import {submissionSchema} from '../../../src/entities/submission';
import {DAY_MS} from '../../../src/entities/time';
import {readPages} from '../common/paging';
import {deleteQueryResults} from '../common/writes';
import {type MediaClient} from '../media/MediaClient';
import {deleteSubmissionData} from '../submissions/deleteSubmission';
import {closeAccount, deleteAuthUser} from './closeAccount';
import {listDeletionQueries} from './userCollections';

/** `deleted_at` is what refuses the user's last ID token, so the account document must outlive that token. */
const PURGE_DELAY_MS = DAY_MS;

async function purgeSubmissions(firestore: Firestore, mediaClient: MediaClient, userId: string): Promise<void> {
    for await (const snapshots of readPages(firestore.collection('submissions').where('user_id', '==', userId))) {
        for (const snapshot of snapshots) {
            await deleteSubmissionData(firestore, mediaClient, parseDocument(submissionSchema, snapshot));
        }
    }
}

/** Also deletes the reports of each cook's submission, deleted or not, because a reason can name the author. */
async function purgeCooks(firestore: Firestore, userId: string): Promise<void> {
    for await (const cooks of readPages(firestore.collection('cooks').where('user_id', '==', userId).select())) {
        await Promise.all(
            cooks.map(async ({id, ref}) => {
                await deleteQueryResults(firestore.collection('reports').where('submission_id', '==', id));
                await ref.delete();
            }),
        );
    }
}

/** Deletes the account document last, so that the next run resumes an interrupted purge. */
async function purgeAccount(firestore: Firestore, mediaClient: MediaClient, userId: string): Promise<void> {
    await purgeSubmissions(firestore, mediaClient, userId);
    await purgeCooks(firestore, userId);
    for (const query of listDeletionQueries(firestore, userId, 'purgeAccount')) {
        await deleteQueryResults(query);
    }
    for await (const objectKeys of mediaClient.listObjectKeys(getUserKeyPrefix(userId))) {
        await Promise.all(objectKeys.map(objectKey => mediaClient.deleteObject(objectKey)));
    }
    // `recursiveDelete` on the document itself would delete it even if deleting a descendant failed.
    const accountReference = firestore.doc(`accounts/${userId}`);
    for (const collection of await accountReference.listCollections()) {
        await firestore.recursiveDelete(collection);
    }
    await accountReference.delete();
}

/**
 * Completes any interrupted `deleteAccount`, and purges each account that has been deleted for `PURGE_DELAY_MS`. A
 * failed account does not stop the others, and the next run tries it again.
 */
export function definePurgeDeletedAccounts(
    firestore: Firestore,
    auth: Auth,
    mediaClient: MediaClient,
): ScheduleFunction {
    async function processAccount(userId: string, elapsedMs: number): Promise<void> {
        await closeAccount(firestore, userId);
        // An Auth user that existed until now can hold a fresh ID token, which expires before the next run.
        const hadAuthUser = await deleteAuthUser(auth, userId);
        if (!hadAuthUser && elapsedMs >= PURGE_DELAY_MS) {
            await purgeAccount(firestore, mediaClient, userId);
        }
    }

    return onSchedule({schedule: 'every 2 hours', timeoutSeconds: 540}, async ({scheduleTime}) => {
        const query = firestore.collection('accounts').where('deleted_at', '!=', null).orderBy('deleted_at');
        let failureCount = 0;
        for await (const snapshots of readPages(query)) {
            for (const snapshot of snapshots) {
                try {
                    const deletedAtMs = timestampSchema.parse(snapshot.get('deleted_at'));
                    await processAccount(snapshot.id, Date.parse(scheduleTime) - deletedAtMs);
                } catch (error) {
                    logger.error(`The purge failed for user_id ${snapshot.id}`, error);
                    failureCount += 1;
                }
            }
        }
        if (failureCount > 0) {
            throw new Error(`The purge failed for ${failureCount} of the deleted accounts`);
        }
    });
}
