import {type ReactElement} from 'react';
import {SubmissionFallback} from '../../components/submissions/SubmissionFallback';
import {createEditDraft} from '../../entities/draft';
import {useAppSelector} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import {useTopBar} from '../../hooks/useTopBar';
import {selectDraft} from '../../store/drafts/draftsSlice';
import {DraftForm} from './DraftForm';

interface Props {
    submissionId: string;
    /** Asks for an audience, instead of preselecting that of a private entry. */
    isSharing?: boolean;
}

export function EditSubmissionScreen({submissionId, isSharing}: Props): ReactElement {
    const storedDraft = useAppSelector(state => selectDraft(state, submissionId));
    const {submission, query} = useSubmission(submissionId);
    const editDraft = submission && createEditDraft(submission);
    const initialDraft = storedDraft ?? (editDraft && isSharing ? {...editDraft, visibility: null} : editDraft);

    useTopBar({title: isSharing ? 'Post your dish' : undefined});

    return initialDraft ? (
        <DraftForm initialDraft={initialDraft} />
    ) : (
        <SubmissionFallback submissionId={submissionId} query={query} />
    );
}
