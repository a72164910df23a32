import {type Unsubscribe} from '../../platform/subscription';
import {watchCooksInProgress} from '../../services/cooks';
import {type AppStore, type SessionContext} from '../types';
import {cooksInProgressReceived, expiredCooksRemoved} from './cooksSlice';
import {abandonDuplicateCooks} from './cookThunks';

/** Follows the user's cooks in progress, so that a second phone or a reinstall resumes them. */
export function startCookSync(store: AppStore, {firebase, userId}: SessionContext): Unsubscribe {
    // No screen is open yet, so none loses its cook.
    store.dispatch(expiredCooksRemoved(Date.now()));
    return watchCooksInProgress(firebase, userId, {
        onData(cooks) {
            store.dispatch(cooksInProgressReceived(cooks));
            store.dispatch(abandonDuplicateCooks());
        },
    });
}
