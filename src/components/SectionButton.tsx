import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../styles/typography';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    label: string;
    accessibilityLabel: string;
    icon?: IconName;
    onPress: () => void;
}

/** The `action` of a `Section`. */
export function SectionButton({label, accessibilityLabel, icon, onPress}: Props): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
            {icon && <Icon name={icon} size={14} color="primary" />}
            <Text variant="captionBold" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        // Keeps the heading's row as low as those of the other sections.
        marginVertical: -8,
    },
});
