import {type ReactElement} from 'react';
import {SubmissionFallback} from '../../components/submissions/SubmissionFallback';
import {createEditDraft} from '../../entities/draft';
import {useAppSelector} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import {selectDraft} from '../../store/drafts/draftsSlice';
import {DraftForm} from './DraftForm';

interface Props {
    submissionId: string;
}

export function EditSubmissionScreen({submissionId}: Props): ReactElement {
    const storedDraft = useAppSelector(state => selectDraft(state, submissionId));
    const {submission, ...status} = useSubmission(submissionId);
    const initialDraft = storedDraft ?? (submission && createEditDraft(submission));

    return initialDraft ? (
        <DraftForm initialDraft={initialDraft} />
    ) : (
        <SubmissionFallback submissionId={submissionId} {...status} />
    );
}
