import {type DocumentReference, type Firestore, Timestamp} from 'firebase-admin/firestore';
import {PRIVATE_AUDIENCE} from '../../../src/entities/audience';
import {getObjectKeys} from '../../../src/entities/photo';
import {deleteSubmissionRequestSchema, type Submission} from '../../../src/entities/submission';
import {type Callable, defineCallable} from '../common/callable';
import {deleteUnlistedObjects} from '../media/deleteUnlistedObjects';
import {type MediaClient} from '../media/MediaClient';
import {recordUnlistedKeys} from '../media/unlistedRecords';
import {getHiddenMarkerReference} from '../reports/hiddenSubmissions';
import {
    assertCurrentRevision,
    createStaleRevisionError,
    getTombstoneFields,
    readSubmissionState,
    type SubmissionState,
    updateLog,
} from './revisions';

const RESPONSE_COLLECTION_IDS = ['comments', 'reactions'];

/** The first step of a deletion, after which nobody else can add to the submission. Returns the result. */
export function makeSubmissionPrivate({transaction, reference, submission}: SubmissionState): Submission | null {
    if (submission === null || submission.visibility === 'private') {
        return submission;
    }
    const fields = {...PRIVATE_AUDIENCE, revision: submission.revision + 1};
    transaction.update(reference, fields);
    return {...submission, ...fields};
}

/** Returns the comments and reactions, for a transaction that deletes them and keeps the submission's document. */
export async function readResponseReferences({transaction, reference}: SubmissionState): Promise<DocumentReference[]> {
    const snapshots = await Promise.all(RESPONSE_COLLECTION_IDS.map(id => transaction.get(reference.collection(id))));
    return snapshots.flatMap(({docs}) => docs.map(snapshot => snapshot.ref));
}

/**
 * Deletes a submission that has been made private, with its comments, reactions and photos, and refuses one that has
 * changed since. The document is deleted after its subcollections, so an interrupted call can be repeated.
 */
export async function deleteSubmissionData(
    firestore: Firestore,
    mediaClient: MediaClient,
    {id, user_id, revision, hidden, photos}: Submission,
): Promise<void> {
    for (const collectionId of RESPONSE_COLLECTION_IDS) {
        await firestore.recursiveDelete(firestore.collection(`submissions/${id}/${collectionId}`));
    }
    await firestore.runTransaction(async transaction => {
        const state = await readSubmissionState(firestore, transaction, user_id, id);
        if (state.submission === null) {
            return;
        }
        if (state.submission.revision !== revision) {
            throw createStaleRevisionError(state);
        }
        if (hidden) {
            transaction.set(getHiddenMarkerReference(firestore, user_id, id), {created_at: Timestamp.now()});
        }
        transaction.delete(state.reference);
        recordUnlistedKeys(firestore, transaction, getObjectKeys(photos), {retentionMs: 0});
        updateLog(state, {last_change: null, deleted_revision: revision});
    });
    await deleteUnlistedObjects(firestore, mediaClient, getObjectKeys(photos));
}

/** Deletes the caller's submission. A missing one is not an error, so the request can be repeated. */
export function defineDeleteSubmission(firestore: Firestore, mediaClient: MediaClient): Callable<null> {
    return defineCallable(firestore, deleteSubmissionRequestSchema, async ({id: userId}, request) => {
        const {submission_id, base_revision, draft_id} = request;
        const submission = await firestore.runTransaction(async transaction => {
            const state = await readSubmissionState(firestore, transaction, userId, submission_id);
            // An interrupted call has left the submission at `deleted_revision`.
            if (state.submission !== null && state.submission.revision !== state.log.deleted_revision) {
                assertCurrentRevision(state, base_revision ?? state.submission.revision, draft_id);
            }
            const privateSubmission = makeSubmissionPrivate(state);
            updateLog(state, {
                ...(draft_id && getTombstoneFields(state, draft_id)),
                ...(privateSubmission && {last_change: null, deleted_revision: privateSubmission.revision}),
            });
            return privateSubmission;
        });
        if (submission !== null) {
            await deleteSubmissionData(firestore, mediaClient, submission);
        }
        return null;
    });
}
