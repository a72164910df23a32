import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Challenge} from '../../entities/challenge';
import {formatShoppingList, type IngredientLine} from '../../entities/ingredientLine';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCheckedIngredientIds} from '../../store/challenges/challengeSettingsSlice';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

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
        <Touchable aria-label="Share shopping list" onPress={shareShoppingList} style={styles.button}>
            <Icon name="basket-shopping" size={14} color="primary" />
            <Text variant="captionBold" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                Shopping list
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // The margin keeps the heading's row as low as those of the other sections.
    button: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE, marginVertical: -8},
});
