import {useCallback} from 'react';
import {type Submission} from '../entities/submission';
import {selectVisibleSubmission} from '../store/feed/feedSelectors';
import {subscribeToSubmission} from '../store/feed/feedThunks';
import {useAppDispatch, useAppSelector} from './useStore';
import {type Subscribe, useSubscription} from './useSubscription';

interface SubmissionView {
    /** The cached post, which a listener keeps current while the screen is visible. */
    submission: Submission | undefined;
    /** True once the server has replied. Without `submission`, the post is deleted or not for this user. */
    isLoaded: boolean;
    hasFailed: boolean;
    onRetry: () => void;
}

export function useSubmission(submissionId: string): SubmissionView {
    const dispatch = useAppDispatch();
    const submission = useAppSelector(state => selectVisibleSubmission(state, submissionId));
    const subscribe = useCallback<Subscribe<Submission | null>>(
        observer => dispatch(subscribeToSubmission(submissionId, observer)),
        [dispatch, submissionId],
    );
    const {data, error, retry} = useSubscription(subscribe);
    return {submission, isLoaded: data !== undefined, hasFailed: error !== undefined, onRetry: retry};
}
