import {makeStyles, useTheme} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {normalizeText} from '../entities/text';
import {CONTROL_HEIGHT, CONTROL_RADIUS} from '../styles/metrics';
import {MAX_FONT_SCALE} from '../styles/typography';
import {ErrorMessage} from './ErrorMessage';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props extends Omit<TextInputProps, 'maxLength'> {
    label: string;
    value: string;
    /** Leaves `label` to screen readers, for a field whose purpose the screen already shows. */
    isLabelHidden?: boolean;
    hint?: string;
    /** Replaces `hint`. */
    errorMessage?: string | null;
    /** Shows a counter. Longer text is not truncated, so nothing that was pasted is lost. */
    lengthLimit?: number;
    icon?: IconName;
    /** A control inside the field, after the text. */
    trailing?: ReactNode;
}

export function TextField({
    label,
    isLabelHidden,
    hint,
    errorMessage,
    lengthLimit,
    icon,
    trailing,
    style,
    ...inputProps
}: Props): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme().theme;
    const textLength = normalizeText(inputProps.value).length;
    const hasFooter = Boolean(errorMessage || hint || lengthLimit);
    return (
        <View style={styles.field}>
            {!isLabelHidden && <Text variant="bodyBold">{label}</Text>}
            <View style={[styles.box, Boolean(errorMessage) && styles.invalidBox]}>
                {icon && <Icon name={icon} color="mutedText" />}
                <TextInput
                    aria-label={label}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    placeholderTextColor={colors.mutedText}
                    cursorColor={colors.primary}
                    textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                    style={[styles.input, style]}
                    {...inputProps}
                />
                {trailing}
            </View>
            {hasFooter && (
                <View style={styles.footer}>
                    <View style={styles.message}>
                        {errorMessage ? (
                            <ErrorMessage text={errorMessage} />
                        ) : (
                            <Text variant="caption" color="mutedText">
                                {hint}
                            </Text>
                        )}
                    </View>
                    {lengthLimit !== undefined && (
                        <Text variant="caption" color={textLength > lengthLimit ? 'primary' : 'mutedText'}>
                            {textLength}/{lengthLimit}
                        </Text>
                    )}
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: 8},
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: CONTROL_HEIGHT,
        paddingLeft: 16,
        paddingRight: 4,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    invalidBox: {borderColor: colors.primary},
    input: {
        flex: 1,
        minWidth: 0,
        paddingLeft: 0,
        paddingRight: 12,
        paddingVertical: 14,
        fontSize: 16,
        color: colors.text,
    },
    footer: {flexDirection: 'row', gap: 12},
    message: {flex: 1},
}));
