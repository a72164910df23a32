import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {type ColorName} from '../styles/colors';
import {MAX_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../styles/typography';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function Text({variant = 'body', color = 'text', style, ...textProps}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <NativeText
            role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
            {...textProps}
        />
    );
}
