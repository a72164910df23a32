import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from './Text';

interface Props {
    text: string;
}

/** An error beside a field or a button. Screen readers announce it when it appears. */
export function ErrorMessage({text}: Props): ReactElement {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);

    return (
        <Text role="alert" variant="caption" color="primary">
            {text}
        </Text>
    );
}
