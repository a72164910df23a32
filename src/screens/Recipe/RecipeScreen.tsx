import {type ReactElement} from 'react';
import {ChallengeLoader} from '../../components/challenges/ChallengeLoader';
import {RecipeContent} from './RecipeContent';

interface Props {
    challengeId: string;
}

export function RecipeScreen({challengeId}: Props): ReactElement {
    return (
        <ChallengeLoader challengeId={challengeId}>
            {challenge => <RecipeContent challenge={challenge} />}
        </ChallengeLoader>
    );
}
