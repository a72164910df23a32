import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {RecipeLoader} from '../../components/challenges/RecipeLoader';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookById} from '../../store/cooks/cooksSlice';
import {CookSteps} from './CookSteps';
import {CookSummary} from './CookSummary';

interface Props {
    cookId: string;
}

export function CookModeScreen({cookId}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const cook = useAppSelector(state => selectCookById(state, cookId));

    // An old timer notification can name a cook that has expired.
    if (cook === undefined) {
        return (
            <ScrollScreen>
                <EmptyState icon="utensils" title="This cook has ended" message="Open the recipe to cook it again.">
                    <Button label="Go back" variant="secondary" onPress={closeScreen} />
                </EmptyState>
            </ScrollScreen>
        );
    }
    return (
        <RecipeLoader challengeId={cook.challenge_id}>
            {recipe =>
                cook.status === 'completed' ? (
                    <CookSummary recipe={recipe} />
                ) : (
                    <CookSteps cook={cook} recipe={recipe} />
                )
            }
        </RecipeLoader>
    );
}
