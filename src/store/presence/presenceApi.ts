import {type Presence, type PresenceSnapshot} from '../../entities/presence';
import {watchPresence, watchUserPresence} from '../../services/presenceWatcher';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {selectPresenceViewer} from './presenceSlice';

const presenceApi = api.injectEndpoints({
    endpoints: build => ({
        /** The viewer is read from the store at each use, so a step change does not restart the listener. */
        getPresence: build.query(
            defineLiveQuery<PresenceSnapshot, string>((challengeId, observer, {firebase, getState, userId}) =>
                watchPresence(firebase, challengeId, () => selectPresenceViewer(getState(), userId), observer),
            ),
        ),
        getUserPresence: build.query(
            defineLiveQuery<Presence[], {challengeId: string; userIds: string[]}>(
                (filter, observer, {firebase, getState, userId}) =>
                    watchUserPresence(firebase, filter, () => selectPresenceViewer(getState(), userId), observer),
            ),
        ),
    }),
});

export const {getPresence, getUserPresence} = presenceApi.endpoints;
