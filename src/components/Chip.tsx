import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {type ColorName} from '../styles/colors';
import {CHIP_HEIGHT, CHIP_HIT_SLOP} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    /** Text, which may contain nested `Text`. */
    children: ReactNode;
    icon?: IconName;
    trailingIcon?: IconName;
    /** Of the text and the icons, unless the chip is selected. */
    color?: ColorName;
    /** When defined, the chip is a toggle. */
    isSelected?: boolean;
    accessibilityLabel?: string;
    maxFontScale?: number;
    onPress?: () => void;
}

export function Chip({
    children,
    icon,
    trailingIcon,
    color = 'text',
    isSelected,
    accessibilityLabel,
    maxFontScale,
    onPress,
}: Props): ReactElement {
    const styles = useStyles();
    const contentColor = isSelected ? 'background' : color;
    const style = [styles.chip, isSelected && styles.selected];
    const content = (
        <>
            {icon && <Icon name={icon} size={13} color={contentColor} />}
            <Text variant="caption" color={contentColor} style={styles.label} maxFontSizeMultiplier={maxFontScale}>
                {children}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={12} color={contentColor} />}
        </>
    );
    if (onPress === undefined) {
        return <View style={style}>{content}</View>;
    }
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => onPress()}
            style={style}>
            {content}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: CHIP_HEIGHT,
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: CHIP_HEIGHT / 2,
        backgroundColor: colors.border,
    },
    selected: {backgroundColor: colors.text},
    label: {flexShrink: 1},
}));
