import NativeDateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimeField} from '../../../src/components/DateTimeField';
import {DependenciesContext} from '../../../src/hooks/useDependencies';
import {DateTimePicker} from '../../../src/platform/native/DateTimePicker';
import {LIGHT_THEME} from '../../../src/styles/theme';
import {createPhone} from '../../support/phone';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: {open: jest.fn()},
}));

const onChange = jest.fn();

function openPicker(platformName) {
    jest.replaceProperty(Platform, 'OS', platformName);
    render(
        <DependenciesContext value={{...createPhone(), DateTimePicker}}>
            <ThemeProvider theme={LIGHT_THEME}>
                <DateTimeField label="When" valueMs={Date.parse('2027-01-09T18:00')} onChange={onChange} />
            </ThemeProvider>
        </DependenciesContext>,
    );
    fireEvent.press(screen.getByRole('button', {name: 'When: Sat 9 Jan, 18:00'}));
}

function chooseTime(pickerMock, time) {
    pickerMock.mock.lastCall[0].onValueChange({}, new Date(time));
}

beforeEach(() => jest.clearAllMocks());

test('on iOS, DateTimeField reports a turn of the wheels as a whole minute', () => {
    openPicker('ios');

    chooseTime(NativeDateTimePicker, '2027-01-10T19:30:42');

    expect(onChange.mock.calls).toEqual([[Date.parse('2027-01-10T19:30')]]);
});

describe('on Android, after a date is chosen', () => {
    beforeEach(() => {
        openPicker('android');
        chooseTime(DateTimePickerAndroid.open, '2027-01-10T18:00');
    });

    test("the time dialog opens on that date, in the phone's clock format", () => {
        expect(DateTimePickerAndroid.open.mock.lastCall).toMatchObject([
            {mode: 'time', value: new Date('2027-01-10T18:00'), is24Hour: true},
        ]);
    });

    test('DateTimeField reports only the result of the time dialog', () => {
        chooseTime(DateTimePickerAndroid.open, '2027-01-10T19:30');

        expect(onChange.mock.calls).toEqual([[Date.parse('2027-01-10T19:30')]]);
    });
});
