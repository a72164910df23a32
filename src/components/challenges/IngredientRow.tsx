import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {formatIngredientLine, type IngredientLine} from '../../entities/ingredientLine';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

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
        <Touchable
            role="checkbox"
            aria-checked={isChecked}
            aria-label={formatIngredientLine(line, details)}
            onPress={onToggle}
            style={styles.row}>
            <View style={[styles.box, isChecked && styles.checkedBox]}>
                {isChecked && <Icon name="check" size={12} color="surface" />}
            </View>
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
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}, fontScale: number) => ({
    row: {flexDirection: 'row', gap: 12, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, paddingVertical: 12},
    box: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        borderWidth: 1,
        borderColor: colors.mutedText,
    },
    checkedBox: {borderColor: colors.success, backgroundColor: colors.success},
    // With large text, the name wraps below the amount.
    labels: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
    amount: {minWidth: 76},
    name: {flexGrow: 1, flexShrink: 1, flexBasis: 132 * fontScale},
}));
