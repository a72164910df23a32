import {type Submission} from '../../entities/submission';
import {fetchSubmission} from '../../services/submissionQueries';
import {type AppThunk} from '../types';
import {readStarted, selectReadCount, submissionsFetched} from './submissionsSlice';

/** Returns the `readNumber` of a request for submissions that starts now. */
export function startRead(): AppThunk<number> {
    return (dispatch, getState) => {
        dispatch(readStarted());
        return selectReadCount(getState());
    };
}

/** Stores the result of a query. A listener's snapshot has no `readNumber`, because it is current when it arrives. */
export function storeSubmissions(submissions: Submission[], readNumber?: number): AppThunk {
    return dispatch => {
        const resultsById = Object.fromEntries(submissions.map(submission => [submission.id, submission]));
        dispatch(submissionsFetched({resultsById, readNumber, fetchedAtMs: Date.now()}));
    };
}

/** Makes the store's copy of each submission current, or removes it. Rejects when a request fails. */
export function refreshSubmissions(submissionIds: string[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        const readNumber = dispatch(startRead());
        const results = await Promise.all(
            submissionIds.map(async id => [id, await fetchSubmission(firebase, id)] as const),
        );
        dispatch(submissionsFetched({resultsById: Object.fromEntries(results), readNumber, fetchedAtMs: Date.now()}));
    };
}
