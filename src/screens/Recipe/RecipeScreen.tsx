import {type ReactElement} from 'react';
import {RecipeLoader} from '../../components/challenges/RecipeLoader';
import {RecipeContent} from './RecipeContent';

interface Props {
    challengeId: string;
}

export function RecipeScreen({challengeId}: Props): ReactElement {
    return <RecipeLoader challengeId={challengeId}>{recipe => <RecipeContent recipe={recipe} />}</RecipeLoader>;
}
