import {DateTime} from 'luxon';
import {type CSSProperties, type ReactElement, useState} from 'react';
import {type DateTimePickerProps} from '../../../src/platform/dateTimePicker';

const INPUT_STYLE: CSSProperties = {alignSelf: 'center', padding: 12, font: '16px system-ui'};

function formatInputValue(timeMs: number | undefined): string | undefined {
    return timeMs === undefined ? undefined : DateTime.fromMillis(timeMs).toFormat("yyyy-MM-dd'T'HH:mm");
}

/** Shows the browser's input where iOS shows its wheels. */
export function DateTimePicker({
    valueMs,
    minimumMs,
    maximumMs,
    onChange,
    renderButton,
}: DateTimePickerProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            {renderButton(() => setIsOpen(!isOpen))}
            {isOpen && (
                <input
                    type="datetime-local"
                    aria-label="Date and time"
                    defaultValue={formatInputValue(valueMs)}
                    min={formatInputValue(minimumMs)}
                    max={formatInputValue(maximumMs)}
                    onChange={({target}) => target.value !== '' && onChange(Date.parse(target.value))}
                    style={INPUT_STYLE}
                />
            )}
        </>
    );
}
