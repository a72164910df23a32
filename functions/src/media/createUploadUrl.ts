import {type Firestore} from 'firebase-admin/firestore';
import {createUploadUrlRequestSchema, type CreateUploadUrlResult} from '../../../src/entities/photo';
import {type Callable, defineCallable} from '../common/callable';
import {parseOwnCompletedCook} from '../submissions/preconditions';
import {type MediaClient} from './MediaClient';
import {requireWritableKey} from './objectAccess';

/** Signs the upload of one photo or thumbnail of a cook that the caller has completed. */
export function defineCreateUploadUrl(firestore: Firestore, mediaClient: MediaClient): Callable<CreateUploadUrlResult> {
    return defineCallable(firestore, createUploadUrlRequestSchema, async (caller, {object_key, content_length}) => {
        const {cook_id} = await requireWritableKey(firestore, caller.id, object_key);
        parseOwnCompletedCook(await firestore.doc(`cooks/${cook_id}`).get(), caller.id);
        return {upload_url: await mediaClient.signUploadUrl(object_key, content_length)};
    });
}
