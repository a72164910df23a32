import {type Auth} from 'firebase-admin/auth';
import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {type Callable, requireAuth} from '../common/callable';
import {closeAccount, deleteAuthUser} from './closeAccount';

/** Keeps an existing `deleted_at`. A user with no account gets a deleted one, so that their token cannot create one. */
async function markAccountDeleted(firestore: Firestore, userId: string): Promise<void> {
    const accountReference = firestore.doc(`accounts/${userId}`);
    await firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(accountReference);
        if (!snapshot.exists) {
            transaction.create(accountReference, {group_ids: [], counted_weeks: [], deleted_at: Timestamp.now()});
        } else if (snapshot.get('deleted_at') === null) {
            transaction.update(accountReference, {deleted_at: Timestamp.now()});
        }
    });
}

/**
 * Hides the caller's content and deletes their Auth user; `purgeDeletedAccounts` deletes the rest. Unlike the other
 * callables it accepts a deleted account, and it deletes the Auth user last, so an interrupted call can be repeated.
 */
export function defineDeleteAccount(firestore: Firestore, auth: Auth): Callable<void> {
    return onCall({timeoutSeconds: 540}, async request => {
        const {uid} = requireAuth(request);
        await markAccountDeleted(firestore, uid);
        await closeAccount(firestore, uid);
        await deleteAuthUser(auth, uid);
    });
}
