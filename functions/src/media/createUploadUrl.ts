import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {createUploadUrlRequestSchema, type CreateUploadUrlResult} from '../../../src/entities/photo';
import {type Callable, defineCallable} from '../common/callable';
import {countAction, createLimitError} from '../limits/usageCounter';
import {parseOwnCompletedCook} from '../submissions/preconditions';
import {type MediaClient} from './MediaClient';
import {requireWritableKey} from './objectAccess';
import {getRecordReference, isBeingDeleted, recordUnlistedKeys} from './unlistedRecords';

function recordUpload(firestore: Firestore, objectKey: string): Promise<void> {
    return firestore.runTransaction(async transaction => {
        if (isBeingDeleted(await transaction.get(getRecordReference(firestore, objectKey)))) {
            throw new HttpsError('unavailable', `object_key ${objectKey} is being deleted; repeat the call`);
        }
        recordUnlistedKeys(firestore, transaction, [objectKey]);
    });
}

/** Signs the upload of one photo or thumbnail of a cook that the caller has completed. */
export function defineCreateUploadUrl(firestore: Firestore, mediaClient: MediaClient): Callable<CreateUploadUrlResult> {
    return defineCallable(firestore, createUploadUrlRequestSchema, async (caller, {object_key, content_length}) => {
        const {cook_id} = await requireWritableKey(firestore, caller.id, object_key);
        parseOwnCompletedCook(await firestore.doc(`cooks/${cook_id}`).get(), caller.id);
        const exceededLimit = await countAction(firestore, {
            userId: caller.id,
            usageKind: 'upload',
            actionId: object_key,
        });
        if (exceededLimit !== null) {
            throw createLimitError(caller.id, exceededLimit);
        }
        await recordUpload(firestore, object_key);
        return {upload_url: await mediaClient.signUploadUrl(object_key, content_length)};
    });
}
