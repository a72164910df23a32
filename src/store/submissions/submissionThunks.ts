import {type Submission} from '../../entities/submission';
import {fetchSubmission} from '../../services/submissionQueries';
import {type AppThunk} from '../types';
import {selectSubmissionsById, submissionsFetched} from './submissionsSlice';

/** Stores the result of a query. */
export function storeSubmissions(submissions: Submission[]): AppThunk {
    return dispatch => {
        const resultsById = Object.fromEntries(submissions.map(submission => [submission.id, submission]));
        dispatch(submissionsFetched({resultsById, fetchedAtMs: Date.now()}));
    };
}

/** Makes the store's copy of each submission current, or removes it. Rejects when a request fails. */
export function refreshSubmissions(submissionIds: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const previousById = selectSubmissionsById(getState());
        const results = await Promise.all(
            submissionIds.map(async id => [id, await fetchSubmission(firebase, id)] as const),
        );
        // A late reply must not undo a creation or a removal that happened while it was pending.
        const currentById = selectSubmissionsById(getState());
        const currentResults = results.filter(([id]) => Boolean(previousById[id]) === Boolean(currentById[id]));
        dispatch(submissionsFetched({resultsById: Object.fromEntries(currentResults), fetchedAtMs: Date.now()}));
    };
}
