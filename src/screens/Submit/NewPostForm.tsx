import {type ReactElement, type ReactNode} from 'react';
import {type ChallengeSummary} from '../../entities/challenge';
import {createDraft} from '../../entities/draft';
import {useAppSelector} from '../../hooks/useStore';
import {selectLastAudience} from '../../store/drafts/draftsSlice';
import {DraftForm} from './DraftForm';

interface Props {
    cookId: string;
    challenge: ChallengeSummary;
    header?: ReactNode;
}

export function NewPostForm({cookId, challenge, header}: Props): ReactElement {
    const lastAudience = useAppSelector(selectLastAudience);
    const cook = {cook_id: cookId, challenge_id: challenge.id, challenge_title: challenge.title};
    return <DraftForm initialDraft={createDraft(cook, lastAudience)} header={header} />;
}
