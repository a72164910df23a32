import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {PixelRatio, Platform, StyleSheet, Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import {type ColorName} from '../styles/colors';
import {MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../styles/typography';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function Text({
    variant = 'body',
    color = 'text',
    maxFontSizeMultiplier,
    style,
    ...textProps
}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const maxFontScale = maxFontSizeMultiplier ?? (variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE);
    const textStyle = StyleSheet.flatten<TextStyle>([TEXT_STYLES[variant], {color: colors[color]}, style]);
    // Android applies the limit to the font size, but scales the line height without one.
    if (Platform.OS === 'android' && textStyle.lineHeight !== undefined) {
        textStyle.lineHeight *= Math.min(1, maxFontScale / PixelRatio.getFontScale());
    }
    return (
        <NativeText
            role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
            maxFontSizeMultiplier={maxFontScale}
            style={textStyle}
            {...textProps}
        />
    );
}
