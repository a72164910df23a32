import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {PRIVATE_AUDIENCE} from '../../../src/entities/audience';
import {getObjectKeys} from '../../../src/entities/photo';
import {deleteSubmissionRequestSchema} from '../../../src/entities/submission';
import {type Callable, defineCallable} from '../common/callable';
import {deleteUnlistedObjects} from '../media/deleteUnlistedObjects';
import {type MediaClient} from '../media/MediaClient';
import {getHiddenMarkerReference} from './hiddenMarker';
import {parseOwnSubmission} from './preconditions';

/**
 * Deletes the post `submissionId` of `userId`, if it exists, with its comments, reactions and photos.
 *
 * The post first becomes private, so that nobody else can add to it, and its document is deleted after its
 * subcollections. An interrupted call therefore leaves an entry that only the author sees and can delete again.
 */
export async function deleteSubmissionData(
    firestore: Firestore,
    mediaClient: MediaClient,
    userId: string,
    submissionId: string,
): Promise<void> {
    const reference = firestore.doc(`submissions/${submissionId}`);

    const wasFound = await firestore.runTransaction(async transaction => {
        if (parseOwnSubmission(await transaction.get(reference), userId) === null) {
            return false;
        }
        transaction.update(reference, PRIVATE_AUDIENCE);
        return true;
    });
    if (!wasFound) {
        return;
    }

    await firestore.recursiveDelete(reference.collection('comments'));
    await firestore.recursiveDelete(reference.collection('reactions'));

    const photos = await firestore.runTransaction(async transaction => {
        const submission = parseOwnSubmission(await transaction.get(reference), userId);
        if (submission?.hidden) {
            transaction.set(getHiddenMarkerReference(firestore, userId, submissionId), {created_at: Timestamp.now()});
        }
        transaction.delete(reference);
        return submission?.photos ?? [];
    });
    await deleteUnlistedObjects(mediaClient, getObjectKeys(photos));
}

export function defineDeleteSubmission(firestore: Firestore, mediaClient: MediaClient): Callable<void> {
    return defineCallable(firestore, deleteSubmissionRequestSchema, (caller, {submission_id}) =>
        deleteSubmissionData(firestore, mediaClient, caller.id, submission_id),
    );
}
