import {type Submission} from '../../entities/submission';
import {fetchSubmission} from '../../services/submissionQueries';
import {type AppThunk} from '../types';
import {submissionsFetched} from './submissionsSlice';

/** Stores the result of a query. */
export function storeSubmissions(submissions: Submission[]): AppThunk {
    return dispatch => {
        const resultsById = Object.fromEntries(submissions.map(submission => [submission.id, submission]));
        dispatch(submissionsFetched({resultsById, fetchedAtMs: Date.now()}));
    };
}

/** Makes the store's copy of each submission current, or removes it. Rejects when a request fails. */
export function refreshSubmissions(submissionIds: string[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        const results = await Promise.all(submissionIds.map(async id => [id, await fetchSubmission(firebase, id)]));
        dispatch(submissionsFetched({resultsById: Object.fromEntries(results), fetchedAtMs: Date.now()}));
    };
}
