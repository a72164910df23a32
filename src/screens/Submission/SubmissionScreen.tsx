import {type ReactElement} from 'react';
import {SubmissionFallback} from '../../components/submissions/SubmissionFallback';
import {useSubmission} from '../../hooks/useSubmission';
import {SubmissionDetail} from './SubmissionDetail';
import {useSubmissionMenu} from './useSubmissionMenu';

interface Props {
    submissionId: string;
}

export function SubmissionScreen({submissionId}: Props): ReactElement {
    const {submission, query} = useSubmission(submissionId);
    useSubmissionMenu(submission);

    return submission ? (
        <SubmissionDetail submission={submission} />
    ) : (
        <SubmissionFallback submissionId={submissionId} query={query} />
    );
}
