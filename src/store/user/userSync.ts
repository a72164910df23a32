import {type Account} from '../../entities/account';
import {type Profile} from '../../entities/profile';
import {type MessageDialog} from '../../platform/dialogs';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchAccount, watchProfile} from '../../services/users';
import {type AppStore, type SessionContext} from '../types';
import {completeAccountDeletion} from './userApi';
import {accountReceived, profileReceived, selectHasProfile, selectIsSuspended} from './userSlice';

const DELETION_MESSAGE: MessageDialog = {
    title: 'Your account has been deleted',
    message: 'Thank you for cooking with us. Signing in again starts a new, empty account.',
};

const SUSPENDED_DELETION_MESSAGE: MessageDialog = {
    ...DELETION_MESSAGE,
    message: 'The suspension still applies to your Google account.',
};

/** Stores the user's profile and account, and signs out once the account is deleted, from this phone or another. */
export function startUserSync(store: AppStore, {dialogs, firebase, signOut, userId}: SessionContext): Unsubscribe {
    let isStopped = false;

    function handleProfile(profile: Profile | null): void {
        // Every tab needs a profile, so it stays when a deletion or a suspension removes it from the server.
        if (profile !== null || !selectHasProfile(store.getState())) {
            store.dispatch(profileReceived(profile));
        }
    }

    function handleAccount(account: Account | null): void {
        if (account === null || account.deleted_at === null) {
            store.dispatch(accountReceived(account));
        } else {
            handleDeletion();
        }
    }

    /** Waits for the Auth user's deletion: until then, signing in again would return to the deleted account. */
    async function handleDeletion(): Promise<void> {
        stopListeners();
        await store.dispatch(completeAccountDeletion());
        // A reply that arrives after this session has ended must not sign the next user out.
        if (!isStopped) {
            signOut();
            dialogs.showMessage(selectIsSuspended(store.getState()) ? SUSPENDED_DELETION_MESSAGE : DELETION_MESSAGE);
        }
    }

    const stopListeners = combineUnsubscribes(
        watchProfile(firebase, userId, {onData: handleProfile}),
        watchAccount(firebase, userId, {onData: handleAccount}),
    );
    return () => {
        isStopped = true;
        stopListeners();
    };
}
