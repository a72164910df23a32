import {type ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
    canGoBack: boolean;
}

/** Replaces a screen that threw while rendering. */
export function CrashFallback({canGoBack}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const {resetBoundary} = useErrorBoundary();
    return (
        <EmptyState
            icon="fire-extinguisher"
            title="Something went wrong"
            message="Your cooking is saved and your timers are still running.">
            <Button label="Try again" onPress={resetBoundary} />
            {canGoBack && <Button label="Go back" variant="secondary" onPress={closeScreen} />}
        </EmptyState>
    );
}
