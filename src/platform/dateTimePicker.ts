import {type ReactElement} from 'react';

/** The system's picker for a local date and time. Screens use `DateTimeField`, which builds on it. */
export interface DateTimePickerProps {
    valueMs: number;
    /** Android applies both limits to the date only, so the caller must validate the time. */
    minimumMs?: number;
    maximumMs?: number;
    /** Called for each turn of a wheel on iOS, and once both dialogs are confirmed on Android. */
    onChange: (valueMs: number) => void;
    /** Renders the control that shows the value. It calls `onPress` to open the picker. */
    renderButton: (onPress: () => void) => ReactElement;
}
