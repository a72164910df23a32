import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle} from 'react-native';
import {type ColorName} from '../../styles/colors';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

type Variant = 'primary' | 'secondary' | 'bannerPrimary' | 'bannerSecondary';

interface Props {
    label: string;
    accessibilityLabel: string;
    variant: Variant;
    icon?: IconName;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, {background: ColorName; border: ColorName; content: ColorName}> = {
    primary: {background: 'primary', border: 'primary', content: 'onPrimary'},
    secondary: {background: 'softPrimary', border: 'softPrimary', content: 'primary'},
    bannerPrimary: {background: 'onAccent', border: 'onAccent', content: 'accent'},
    bannerSecondary: {background: 'accent', border: 'onAccent', content: 'onAccent'},
};

/** Unlike `Button`, three of these fit one row at any text size, because a timer's controls never scroll away. */
export function TimerButton({label, accessibilityLabel, variant, icon, onPress, style}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const {fontScale} = useWindowDimensions();
    const {background, border, content} = VARIANT_COLORS[variant];
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            style={[styles.button, {backgroundColor: colors[background], borderColor: colors[border]}, style]}>
            {icon && fontScale <= 1 && <Icon name={icon} size={14} color={content} />}
            <Text variant="bodyBold" color={content} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 4,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
    },
});
