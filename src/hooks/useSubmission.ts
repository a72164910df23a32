import {type Submission} from '../entities/submission';
import {getSubmission} from '../store/submissions/submissionsApi';
import {selectVisibleSubmission} from '../store/submissions/submissionSelectors';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useAppSelector} from './useStore';

interface SubmissionView {
    /** The store's copy, which a listener keeps current while the screen is visible. */
    submission: Submission | undefined;
    /** Its data is null once the server has replied. Without `submission`, that is deleted or not for this user. */
    query: LiveQuery<null>;
}

export function useSubmission(submissionId: string): SubmissionView {
    return {
        submission: useAppSelector(state => selectVisibleSubmission(state, submissionId)),
        query: useLiveQuery(getSubmission, submissionId),
    };
}
