import {type PresenceSnapshot} from '../../entities/presence';
import {type Unsubscribe} from '../../platform/subscription';
import {type Observer} from '../../services/firestoreListeners';
import {watchPresence} from '../../services/presenceWatcher';
import {type AppThunk} from '../types';
import {selectPresenceViewer} from './presenceSelectors';

/** The viewer is read from the store at each use, so a step change does not restart the listener. */
export function subscribeToPresence(challengeId: string, observer: Observer<PresenceSnapshot>): AppThunk<Unsubscribe> {
    return (_dispatch, getState, {firebase, userId}) =>
        watchPresence(firebase, challengeId, () => selectPresenceViewer(getState(), userId), observer);
}
