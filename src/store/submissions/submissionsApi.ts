import {watchOwnSubmissions} from '../../services/history';
import {watchSubmission} from '../../services/submissionQueries';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {loadOwnReactions} from '../reactions/reactionsApi';
import {selectIsSubmissionExpired, submissionReceived, submissionRemoved} from './submissionsSlice';
import {refreshSubmissions} from './submissionThunks';

/** These endpoints keep what they read in `submissionsSlice`, so their own result is null. */
const submissionsApi = api.injectEndpoints({
    endpoints: build => ({
        getSubmission: build.query(
            defineLiveQuery<null, string>((submissionId, {onData, onError}, {dispatch, firebase}) =>
                watchSubmission(firebase, submissionId, {
                    onData(submission) {
                        if (submission === null) {
                            dispatch(submissionRemoved(submissionId));
                        } else {
                            dispatch(submissionReceived(submission));
                            dispatch(loadOwnReactions([submissionId]));
                        }
                        onData(null);
                    },
                    onError,
                }),
            ),
        ),
        getOwnSubmission: build.query(
            defineLiveQuery<null, {cookId: string; challengeId: string}>(
                ({cookId, challengeId}, {onData, onError}, {dispatch, firebase, userId}) =>
                    watchOwnSubmissions(firebase, userId, challengeId, {
                        onData(submissions) {
                            const submission = submissions.find(({id}) => id === cookId);
                            dispatch(submission ? submissionReceived(submission) : submissionRemoved(cookId));
                            onData(null);
                        },
                        onError,
                    }),
            ),
        ),
        refreshExpiredSubmissions: build.query<null, string[]>({
            query:
                submissionIds =>
                ({dispatch, getState}) => {
                    const expiredIds = submissionIds.filter(id =>
                        selectIsSubmissionExpired(getState(), id, Date.now()),
                    );
                    return dispatch(refreshSubmissions(expiredIds));
                },
            keepUnusedDataFor: 0,
        }),
    }),
});

export const {getOwnSubmission, getSubmission} = submissionsApi.endpoints;
export const {useRefreshExpiredSubmissionsQuery} = submissionsApi;
