import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {formatIngredientLine, type IngredientLine} from '../../entities/ingredientLine';
import {preventLineBreaks} from '../../entities/text';

interface Props {
    lines: IngredientLine[];
}

/** An upper bound for the mean width of an amount's characters, at the default text size. */
const CHARACTER_WIDTH = 11;
const MIN_NAME_WIDTH = 110;

/** A step's amounts in one column and their names in another. With large text, a name wraps below its amount. */
export function StepAmounts({lines}: Props): ReactElement {
    const {fontScale} = useWindowDimensions();
    const amountWidth = Math.max(...lines.map(line => line.amount.length)) * CHARACTER_WIDTH * fontScale;
    return (
        <View style={styles.list}>
            {lines.map(line => (
                <View key={line.id} accessible role="group" aria-label={formatIngredientLine(line)} style={styles.row}>
                    {amountWidth > 0 && (
                        <Text variant="amount" color="primary" style={{minWidth: amountWidth}}>
                            {line.amount}
                        </Text>
                    )}
                    <Text variant="ingredient" style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
                        {line.name}
                        <Text variant="ingredient" color="mutedText">
                            {line.volume !== null && ` (${preventLineBreaks(line.volume)})`}
                            {line.amount === '' && line.note !== null && `, ${line.note}`}
                        </Text>
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {gap: 8},
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
    name: {flexGrow: 1, flexShrink: 1},
});
