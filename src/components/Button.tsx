import {Button as ElementsButton, useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName} from '../styles/colors';
import {CONTROL_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Variant = 'primary' | 'secondary' | 'neutral' | 'text';

interface Props {
    label: string;
    onPress: () => void;
    variant?: Variant;
    icon?: IconName;
    /** Replaces `label` for screen readers. */
    accessibilityLabel?: string;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isLoading?: boolean;
    maxFontScale?: number;
    style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, {background: ColorName | null; content: ColorName}> = {
    primary: {background: 'primary', content: 'onPrimary'},
    secondary: {background: 'softPrimary', content: 'primary'},
    neutral: {background: 'text', content: 'background'},
    text: {background: null, content: 'primary'},
};

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    accessibilityLabel = label,
    isDisabled,
    isLoading,
    maxFontScale,
    style,
}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const {background, content} = VARIANT_COLORS[variant];
    const contentColor = isDisabled ? 'mutedText' : content;
    return (
        <ElementsButton
            aria-label={accessibilityLabel}
            type={background === null ? 'clear' : 'solid'}
            color={background === null ? undefined : colors[background]}
            radius={CONTROL_RADIUS}
            disabled={isDisabled}
            loading={isLoading}
            loadingProps={{color: colors[contentColor], 'aria-label': 'Working'}}
            onPress={() => onPress()}
            containerStyle={style}
            buttonStyle={[styles.button, background === null && styles.textButton]}
            disabledStyle={background !== null && {backgroundColor: colors.border}}>
            {icon && <Icon name={icon} color={contentColor} />}
            <Text variant="bodyBold" color={contentColor} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
                {label}
            </Text>
        </ElementsButton>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: CONTROL_HEIGHT, gap: 8},
    textButton: {minHeight: MIN_TOUCH_SIZE},
    label: {flexShrink: 1, textAlign: 'center'},
});
