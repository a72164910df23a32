import {type ReactElement} from 'react';
import {useOfflineCause} from '../hooks/useOfflineCause';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
    /** What did not load, as the object of a sentence: "this recipe". */
    subject: string;
    onRetry: () => void;
}

/** Replaces content that did not load. It names an expired sign-in or the connection as the cause. */
export function ErrorState({subject, onRetry}: Props): ReactElement {
    const offlineCause = useOfflineCause();
    const retryButton = <Button label="Retry" variant="secondary" onPress={onRetry} />;
    return offlineCause === null ? (
        <EmptyState
            icon="triangle-exclamation"
            title="That didn't load"
            message={`We couldn't get ${subject} just now.`}>
            {retryButton}
        </EmptyState>
    ) : (
        <EmptyState
            icon={offlineCause.icon}
            title={offlineCause.title}
            message={`${offlineCause.remedy} to see ${subject}.`}>
            {offlineCause.isRetryable && retryButton}
        </EmptyState>
    );
}
