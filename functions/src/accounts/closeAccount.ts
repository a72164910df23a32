import {type Auth} from 'firebase-admin/auth';
import {type Firestore} from 'firebase-admin/firestore';
import {PRIVATE_AUDIENCE} from '../../../src/entities/audience';
import {deleteQueryResults, updateQueryResults} from '../common/writes';
import {endMemberships} from '../groups/endMemberships';
import {REVISION_INCREMENT} from '../submissions/revisions';
import {isMissingUserError} from './googleIdentity';
import {listDeletionQueries} from './userCollections';

/** Removes all that other people can read about `userId`, whose `deleted_at` must be set. It is safe to repeat. */
export async function closeAccount(firestore: Firestore, userId: string): Promise<void> {
    // These go first: no trigger sends a notification from a user with no profile, or to one with no preferences.
    await firestore.doc(`profiles/${userId}`).delete();
    await firestore.doc(`notification_prefs/${userId}`).delete();
    await updateQueryResults(firestore.collection('submissions').where('user_id', '==', userId), {
        ...PRIVATE_AUDIENCE,
        ...REVISION_INCREMENT,
    });
    for (const query of listDeletionQueries(firestore, userId, 'closeAccount')) {
        await deleteQueryResults(query);
    }
    await endMemberships(firestore, userId);
}

/** Resolves to false when the Auth user was already deleted. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<boolean> {
    try {
        await auth.deleteUser(userId);
        return true;
    } catch (error) {
        if (isMissingUserError(error)) {
            return false;
        }
        throw error;
    }
}
