import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {RecipeLoader} from '../../components/challenges/RecipeLoader';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookById} from '../../store/cooks/cooksSlice';
import {NewPostForm} from '../Submit/NewPostForm';
import {CookSteps} from './CookSteps';
import {FinishHeader} from './FinishHeader';

interface Props {
    cookId: string;
}

export function CookModeScreen({cookId}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const cook = useAppSelector(state => selectCookById(state, cookId));

    const [wasCompletedEarlier] = useState(cook?.status === 'completed');

    // An old timer notification can name a cook that has ended.
    if (cook === undefined || wasCompletedEarlier) {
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
                    <NewPostForm cookId={cook.id} challenge={recipe} header={<FinishHeader />} />
                ) : (
                    <CookSteps cook={cook} recipe={recipe} />
                )
            }
        </RecipeLoader>
    );
}
