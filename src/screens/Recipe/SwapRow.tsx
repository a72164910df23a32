import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconLabel} from '../../components/IconLabel';
import {Text} from '../../components/Text';
import {type Swap} from '../../entities/challenge';
import {type IngredientLine} from '../../entities/ingredientLine';

interface Props {
    swap: Swap;
    /** Every ingredient, named as the checklist names it. */
    lines: IngredientLine[];
}

export function SwapRow({swap, lines}: Props): ReactElement {
    const line = lines.find(({id}) => id === swap.ingredient_id);
    return (
        <View accessible style={styles.row}>
            {line !== undefined && <Text variant="bodyBold">Instead of {line.name}</Text>}
            <Text>{swap.text}</Text>
            {swap.is_vegetarian && <IconLabel icon="leaf" color="success" text="Vegetarian swap" />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {gap: 4, paddingHorizontal: 16, paddingVertical: 12},
});
