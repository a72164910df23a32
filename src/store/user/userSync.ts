import {type Profile} from '../../entities/profile';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchAccount, watchProfile} from '../../services/users';
import {type AppStore, type SessionContext} from '../types';
import {accountReceived, profileReceived, selectHasProfile} from './userSlice';

export function startUserSync(store: AppStore, {firebase, signOut, userId}: SessionContext): Unsubscribe {
    function handleProfile(profile: Profile | null): void {
        const isAccountDeleted = profile === null && selectHasProfile(store.getState());
        if (isAccountDeleted) {
            signOut();
        } else {
            store.dispatch(profileReceived(profile));
        }
    }

    return combineUnsubscribes(
        watchProfile(firebase, userId, {onData: handleProfile}),
        watchAccount(firebase, userId, {onData: account => store.dispatch(accountReceived(account))}),
    );
}
