import {type ReactElement} from 'react';
import {RecipeLoader} from '../../components/challenges/RecipeLoader';
import {type ChallengeSummary} from '../../entities/challenge';
import {useAppSelector} from '../../hooks/useStore';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';
import {NewPostForm} from './NewPostForm';

interface Props {
    cookId: string;
    challengeId: string;
}

/** Posts a cook from the history, or continues its draft. It needs no more of the recipe than its summary. */
export function SubmitScreen({cookId, challengeId}: Props): ReactElement {
    const summary = useAppSelector(state => selectChallengeSummary(state, challengeId));

    function renderForm(challenge: ChallengeSummary): ReactElement {
        return <NewPostForm cookId={cookId} challenge={challenge} />;
    }

    return summary ? renderForm(summary) : <RecipeLoader challengeId={challengeId}>{renderForm}</RecipeLoader>;
}
