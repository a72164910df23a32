import {type Firestore, type Transaction} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {getObjectKeys, parseObjectKey, type PhotoLocation} from '../../../src/entities/photo';
import {type Submission} from '../../../src/entities/submission';
import {createPreconditionError, parseSubmission} from '../submissions/preconditions';

/** Maps each of `objectKeys` that a submission lists to that submission, with one read for each submission. */
export async function readSubmissionsByKey(
    firestore: Firestore,
    objectKeys: string[],
    reader: Pick<Firestore, 'getAll'> = firestore,
): Promise<Map<string, Submission>> {
    const cookIds = new Set(objectKeys.flatMap(objectKey => parseObjectKey(objectKey)?.cook_id ?? []));
    if (cookIds.size === 0) {
        return new Map();
    }
    const snapshots = await reader.getAll(...[...cookIds].map(cookId => firestore.doc(`submissions/${cookId}`)));
    const submissions = snapshots.flatMap(snapshot => parseSubmission(snapshot) ?? []);
    return new Map(
        submissions.flatMap(submission => getObjectKeys(submission.photos).map(objectKey => [objectKey, submission])),
    );
}

export async function isObjectListed(
    firestore: Firestore,
    transaction: Transaction,
    objectKey: string,
): Promise<boolean> {
    return (await readSubmissionsByKey(firestore, [objectKey], transaction)).has(objectKey);
}

/** Returns the location of `objectKey` if `userId` may upload or delete it: it is theirs and no submission lists it. */
export async function requireWritableKey(
    firestore: Firestore,
    userId: string,
    objectKey: string,
): Promise<PhotoLocation> {
    const location = parseObjectKey(objectKey);
    if (location?.user_id !== userId) {
        throw new HttpsError('permission-denied', `object_key ${objectKey} does not belong to user_id ${userId}`);
    }
    if ((await readSubmissionsByKey(firestore, [objectKey])).has(objectKey)) {
        throw createPreconditionError(`submission_id ${location.cook_id} lists object_key ${objectKey}`, {
            reason: 'photo_already_posted',
        });
    }
    return location;
}
