import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {type Challenge} from '../../entities/challenge';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsRecipeStale} from '../../store/challenges/challengeSelectors';
import {loadRecipe} from '../../store/challenges/challengeThunks';
import {recipeOpened, selectRecipe} from '../../store/challenges/recipesSlice';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {ErrorState} from '../ErrorState';
import {ScrollScreen} from '../ScrollScreen';
import {RecipeSkeleton} from './RecipeSkeleton';

interface Props {
    challengeId: string;
    children: (recipe: Challenge) => ReactElement;
}

/** Renders `children` with the cached recipe at once, and loads the recipe when it is missing or outdated. */
export function RecipeLoader({challengeId, children}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const recipe = useAppSelector(state => selectRecipe(state, challengeId));
    const isStale = useAppSelector(state => selectIsRecipeStale(state, challengeId));
    const isOnline = useAppSelector(selectIsOnline);
    const [hasFailed, setHasFailed] = useState(false);

    const requestRecipe = useCallback(() => {
        setHasFailed(false);
        dispatch(loadRecipe(challengeId)).catch(() => setHasFailed(true));
    }, [dispatch, challengeId]);

    useEffect(() => {
        dispatch(recipeOpened(challengeId));
    }, [dispatch, challengeId]);

    useEffect(() => {
        if (isStale && isOnline) {
            requestRecipe();
        }
    }, [isStale, isOnline, requestRecipe]);

    if (recipe !== undefined) {
        return children(recipe);
    }
    if (hasFailed || !isOnline) {
        return (
            <ScrollScreen>
                <ErrorState subject="this recipe" onRetry={requestRecipe} />
            </ScrollScreen>
        );
    }
    return <RecipeSkeleton />;
}
