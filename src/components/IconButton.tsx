import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName} from '../styles/colors';
import {MIN_TOUCH_SIZE} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    onPress: () => void;
    color?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({icon, label, onPress, color, isDisabled}: Props): ReactElement {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, isDisabled && styles.disabled]}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
    disabled: {opacity: 0.35},
});
