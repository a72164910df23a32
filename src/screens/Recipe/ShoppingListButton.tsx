import {type ReactElement} from 'react';
import {SectionButton} from '../../components/SectionButton';
import {type Challenge} from '../../entities/challenge';
import {formatShoppingList, type IngredientLine} from '../../entities/ingredientLine';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCheckedIngredientIds} from '../../store/challenges/challengeSettingsSlice';

interface Props {
    challenge: Challenge;
    servings: number;
    lines: IngredientLine[];
}

/** Shares those of `lines` that the user has not checked. */
export function ShoppingListButton({challenge, servings, lines}: Props): ReactElement {
    const {dialogs, sharing} = useDependencies();
    const checkedIds = useAppSelector(state => selectCheckedIngredientIds(state, challenge.id));

    function shareShoppingList(): void {
        const uncheckedLines = lines.filter(line => !checkedIds.includes(line.id));
        if (uncheckedLines.length > 0) {
            sharing.shareText(formatShoppingList(challenge.title, servings, uncheckedLines));
        } else {
            dialogs.showMessage({
                title: 'You have everything',
                message: 'Untick an ingredient to put it on your shopping list.',
            });
        }
    }

    return (
        <SectionButton
            label="Shopping list"
            accessibilityLabel="Share shopping list"
            icon="basket-shopping"
            onPress={shareShoppingList}
        />
    );
}
