import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {type ColorName} from '../../styles/colors';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon, type IconName} from '../Icon';
import {useBlockTaps} from '../TapGuard';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

type Variant = 'primary' | 'secondary' | 'bannerPrimary' | 'bannerSecondary';

interface Props {
    /** Undefined shows only `icon`. */
    label: string | undefined;
    accessibilityLabel: string;
    variant: Variant;
    icon?: IconName;
    /** True makes the button as wide as its content. Otherwise the buttons of a row share its width equally. */
    isCompact?: boolean;
    onPress: () => void;
}

const VARIANT_COLORS: Record<Variant, {background: ColorName; border: ColorName; content: ColorName}> = {
    primary: {background: 'text', border: 'text', content: 'background'},
    secondary: {background: 'softPrimary', border: 'softPrimary', content: 'primary'},
    bannerPrimary: {background: 'onAccent', border: 'onAccent', content: 'accent'},
    bannerSecondary: {background: 'accent', border: 'onAccent', content: 'onAccent'},
};

/** Unlike `Button`, three of these fit one row at any text size, and a double tap acts once. */
export function TimerButton({label, accessibilityLabel, variant, icon, isCompact, onPress}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const {fontScale} = useWindowDimensions();
    const blockTaps = useBlockTaps();
    const {background, border, content} = VARIANT_COLORS[variant];
    const colorStyle = {backgroundColor: colors[background], borderColor: colors[border]};

    function handlePress(): void {
        blockTaps();
        onPress();
    }

    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={handlePress}
            style={[styles.button, isCompact ? styles.compact : styles.stretched, colorStyle]}>
            {icon && (fontScale <= 1 || label === undefined) && <Icon name={icon} size={14} color={content} />}
            {label !== undefined && (
                <Text
                    variant="bodyBold"
                    color={content}
                    maxFontSizeMultiplier={isCompact ? 1 : MAX_FIXED_FONT_SCALE}
                    numberOfLines={1}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
    },
    compact: {paddingHorizontal: 10},
    stretched: {flex: 1},
});
