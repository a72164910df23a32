import {useState} from 'react';
import {TextInput} from 'react-native';

/** Its button opens a field labelled "Date and time" that takes an ISO time. As on Android, no limit is enforced. */
export function FakeDateTimePicker({onChange, renderButton}) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            {renderButton(() => setIsOpen(true))}
            {isOpen && <TextInput aria-label="Date and time" onChangeText={text => onChange(Date.parse(text))} />}
        </>
    );
}
