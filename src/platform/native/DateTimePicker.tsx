import NativeDateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {type DateTimePickerProps} from '../dateTimePicker';

/** iOS shows its wheels under the button. Android has no `datetime` mode, and opens two dialogs in turn. */
export function DateTimePicker({
    valueMs,
    minimumMs,
    maximumMs,
    onChange,
    renderButton,
}: DateTimePickerProps): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    const dateProps = {
        value: new Date(valueMs),
        minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
        maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
    };

    function openDateDialog(): void {
        DateTimePickerAndroid.open({...dateProps, mode: 'date', onValueChange: (_event, date) => openTimeDialog(date)});
    }

    function openTimeDialog(date: Date): void {
        DateTimePickerAndroid.open({
            mode: 'time',
            value: date,
            is24Hour: uses24HourClock(),
            onValueChange: (_event, dateTime) => onChange(dateTime.getTime()),
        });
    }

    if (Platform.OS === 'android') {
        return renderButton(openDateDialog);
    }
    return (
        <>
            {renderButton(() => setIsExpanded(!isExpanded))}
            {isExpanded && (
                <NativeDateTimePicker
                    {...dateProps}
                    mode="datetime"
                    display="spinner"
                    onValueChange={(_event, dateTime) => onChange(dateTime.getTime())}
                    style={styles.wheels}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    wheels: {alignSelf: 'center'},
});
