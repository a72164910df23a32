import {type Firestore} from 'firebase-admin/firestore';
import {deleteMediaObjectRequestSchema} from '../../../src/entities/photo';
import {type Callable, defineCallable} from '../common/callable';
import {deleteUnlistedObjects} from './deleteUnlistedObjects';
import {type MediaClient} from './MediaClient';
import {requireWritableKey} from './objectAccess';

/** Deletes an upload of the caller's that no submission lists. */
export function defineDeleteMediaObject(firestore: Firestore, mediaClient: MediaClient): Callable<void> {
    return defineCallable(firestore, deleteMediaObjectRequestSchema, async (caller, {object_key}) => {
        await requireWritableKey(firestore, caller.id, object_key);
        await deleteUnlistedObjects(firestore, mediaClient, [object_key]);
    });
}
