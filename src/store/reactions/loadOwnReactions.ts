import {type Submission} from '../../entities/submission';
import {fetchOwnReactions} from '../../services/reactions';
import {type AppThunk} from '../types';
import {
    ownReactionsExpired,
    ownReactionsReceived,
    ownReactionsRequested,
    selectRequestedReactionIds,
} from './reactionsSlice';

/** Fetches the user's reactions to up to 30 `submissions`, once for each. After a failure, the next call tries again. */
export function loadOwnReactions(submissions: Submission[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase, userId}) => {
        const requestedIds = selectRequestedReactionIds(getState());
        const submissionIds = submissions.map(({id}) => id).filter(id => !requestedIds.includes(id));
        if (submissionIds.length === 0) {
            return;
        }
        dispatch(ownReactionsRequested(submissionIds));
        const reactions = await fetchOwnReactions(firebase, userId, submissionIds).catch(() => null);
        dispatch(reactions === null ? ownReactionsExpired() : ownReactionsReceived({submissionIds, reactions}));
    };
}
