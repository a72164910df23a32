import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../styles/metrics';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
    accessibilityLabel: string;
    isChecked: boolean;
    onToggle: () => void;
    children: ReactNode;
}

/** One item of a checklist. */
export function CheckRow({accessibilityLabel, isChecked, onToggle, children}: Props): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="checkbox"
            aria-checked={isChecked}
            aria-label={accessibilityLabel}
            onPress={onToggle}
            style={styles.row}>
            <View style={[styles.box, isChecked && styles.checkedBox]}>
                {isChecked && <Icon name="check" size={12} color="surface" />}
            </View>
            {children}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', gap: 12, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, paddingVertical: 12},
    box: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        borderWidth: 2,
        borderColor: colors.mutedText,
    },
    checkedBox: {borderColor: colors.success, backgroundColor: colors.success},
}));
