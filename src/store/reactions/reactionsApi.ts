import {fetchOwnReactions} from '../../services/reactions';
import {api} from '../api';
import {type AppThunk} from '../types';
import {ownReactionsReceived, ownReactionsRequested, selectRequestedReactionIds} from './reactionsSlice';

const reactionsApi = api.injectEndpoints({
    endpoints: build => ({
        getOwnReactions: build.query<null, string[]>({
            query:
                submissionIds =>
                async ({dispatch, firebase, userId}) => {
                    const reactions = await fetchOwnReactions(firebase, userId, submissionIds);
                    dispatch(ownReactionsReceived({submissionIds, reactions}));
                },
        }),
    }),
});

/** Requests the user's reactions to up to 30 submissions, once for each. It stays subscribed, so a failure is retried. */
export function loadOwnReactions(submissionIds: string[]): AppThunk {
    return (dispatch, getState) => {
        const requestedIds = selectRequestedReactionIds(getState());
        const missingIds = submissionIds.filter(id => !requestedIds.includes(id));
        if (missingIds.length > 0) {
            dispatch(ownReactionsRequested(missingIds));
            dispatch(reactionsApi.endpoints.getOwnReactions.initiate(missingIds, {forceRefetch: true}));
        }
    };
}
