import {type ReactElement} from 'react';
import {type ChallengeSummary} from '../../entities/challenge';
import {createDraft, createEditDraft} from '../../entities/draft';
import {useAppSelector} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import {selectLastAudience} from '../../store/drafts/draftsSlice';
import {DraftForm} from './DraftForm';

interface Props {
    cookId: string;
    challenge: ChallengeSummary;
}

/** Opens empty at once, and shows the cook's submission instead if another phone turns out to have saved one. */
export function NewSubmissionForm({cookId, challenge}: Props): ReactElement {
    const lastAudience = useAppSelector(selectLastAudience);
    const {submission} = useSubmission(cookId);
    const cook = {cook_id: cookId, challenge_id: challenge.id, challenge_title: challenge.title};
    const initialDraft = submission ? createEditDraft(submission) : createDraft(cook, lastAudience);
    return <DraftForm initialDraft={initialDraft} />;
}
