import {type Challenge} from '../../entities/challenge';
import {formatShoppingList, type IngredientLine} from '../../entities/ingredientLine';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCheckedIngredientIds} from '../../store/challenges/recipeSettingsSlice';

/** Returns a function that shares those of `lines` that the user has not checked. */
export function useShareShoppingList(recipe: Challenge, servings: number, lines: IngredientLine[]): () => void {
    const {dialogs, sharing} = useDependencies();
    const checkedIds = useAppSelector(state => selectCheckedIngredientIds(state, recipe.id));
    const uncheckedLines = lines.filter(line => !checkedIds.includes(line.id));

    return () => {
        if (uncheckedLines.length > 0) {
            sharing.shareText(formatShoppingList(recipe.title, servings, uncheckedLines));
        } else {
            dialogs.showMessage({
                title: 'You have everything',
                message: 'Untick an ingredient to put it on your shopping list.',
            });
        }
    };
}
