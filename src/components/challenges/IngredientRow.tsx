import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {formatIngredientLine, type IngredientLine} from '../../entities/ingredientLine';
import {CheckRow} from '../CheckRow';
import {Text} from '../Text';

interface Props {
    line: IngredientLine;
    isChecked: boolean;
    onToggle: () => void;
}

export function IngredientRow({line, isChecked, onToggle}: Props): ReactElement {
    const {fontScale} = useWindowDimensions();
    const styles = useStyles(fontScale);
    const details = [line.note, line.preparation].filter(detail => detail !== null);
    return (
        <CheckRow accessibilityLabel={formatIngredientLine(line, details)} isChecked={isChecked} onToggle={onToggle}>
            <View style={styles.labels}>
                <View style={styles.amount}>
                    <Text variant="bodyBold">{line.amount}</Text>
                    {line.volume !== null && (
                        <Text variant="caption" color="mutedText">
                            {line.volume}
                        </Text>
                    )}
                </View>
                <Text style={styles.name}>
                    {line.name}
                    <Text color="mutedText">{details.map(detail => `, ${detail}`).join('')}</Text>
                </Text>
            </View>
        </CheckRow>
    );
}

const useStyles = makeStyles((_theme, fontScale: number) => ({
    // With large text, the name wraps below the amount.
    labels: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
    amount: {minWidth: 76},
    name: {flexGrow: 1, flexShrink: 1, flexBasis: 132 * fontScale},
}));
