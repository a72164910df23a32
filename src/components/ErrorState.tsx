import {type ReactElement} from 'react';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
    /** What did not load, as the object of a sentence: "this recipe". */
    subject: string;
    onRetry: () => void;
}

/** Replaces content that did not load. Offline, it names the connection as the cause. */
export function ErrorState({subject, onRetry}: Props): ReactElement {
    const isOnline = useAppSelector(selectIsOnline);
    const retryButton = <Button label="Retry" variant="secondary" onPress={onRetry} />;
    return isOnline ? (
        <EmptyState
            icon="triangle-exclamation"
            title="That didn't load"
            message={`We couldn't get ${subject} just now.`}>
            {retryButton}
        </EmptyState>
    ) : (
        <EmptyState icon="wifi" title="This needs a connection" message={`Go online to see ${subject}.`}>
            {retryButton}
        </EmptyState>
    );
}
