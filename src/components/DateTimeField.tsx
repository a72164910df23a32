import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {MINUTE_MS} from '../entities/time';
import {formatDateAndTime} from '../entities/timeText';
import {useDependencies} from '../hooks/useDependencies';
import {useIs24HourClock} from '../hooks/useIs24HourClock';
import {type DateTimePickerProps} from '../platform/dateTimePicker';
import {CONTROL_HEIGHT, CONTROL_RADIUS} from '../styles/metrics';
import {ErrorMessage} from './ErrorMessage';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Omit<DateTimePickerProps, 'renderButton'> {
    label: string;
    errorMessage?: string;
}

/** Shows a local date and time, and opens the system's picker. `onChange` receives a whole minute. */
export function DateTimeField({label, errorMessage, onChange, ...pickerProps}: Props): ReactElement {
    const styles = useStyles();
    const {DateTimePicker} = useDependencies();
    const valueText = formatDateAndTime(pickerProps.valueMs, useIs24HourClock());
    return (
        <View style={styles.field}>
            <Text variant="bodyBold">{label}</Text>
            <DateTimePicker
                {...pickerProps}
                onChange={valueMs => onChange(valueMs - (valueMs % MINUTE_MS))}
                renderButton={onPress => (
                    <Touchable
                        aria-label={`${label}: ${valueText}`}
                        onPress={onPress}
                        style={[styles.button, errorMessage !== undefined && styles.invalidButton]}>
                        <Text style={styles.value}>{valueText}</Text>
                        <Icon name="calendar-day" color="mutedText" />
                    </Touchable>
                )}
            />
            {errorMessage !== undefined && <ErrorMessage text={errorMessage} />}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: 8},
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: 16,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    invalidButton: {borderColor: colors.primary},
    value: {flex: 1},
}));
