import {type ReactElement} from 'react';
import {ChallengeLoader} from '../../components/challenges/ChallengeLoader';
import {type ChallengeSummary} from '../../entities/challenge';
import {useAppSelector} from '../../hooks/useStore';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';
import {NewSubmissionForm} from './NewSubmissionForm';

interface Props {
    cookId: string;
    challengeId: string;
}

/** Submits a cook from the history, or continues its draft. It needs no more of the challenge than its summary. */
export function SubmitScreen({cookId, challengeId}: Props): ReactElement {
    const summary = useAppSelector(state => selectChallengeSummary(state, challengeId));

    function renderForm(challenge: ChallengeSummary): ReactElement {
        return <NewSubmissionForm cookId={cookId} challenge={challenge} />;
    }

    return summary ? renderForm(summary) : <ChallengeLoader challengeId={challengeId}>{renderForm}</ChallengeLoader>;
}
