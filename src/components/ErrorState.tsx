import {type ReactElement} from 'react';
import {useAppSelector} from '../hooks/useStore';
import {selectIsAuthenticated, selectIsOnline} from '../store/connection/connectionSlice';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
    /** What did not load, as the object of a sentence: "this recipe". */
    subject: string;
    onRetry: () => void;
}

/** Replaces content that did not load. It names an expired sign-in or the connection as the cause. */
export function ErrorState({subject, onRetry}: Props): ReactElement {
    const isOnline = useAppSelector(selectIsOnline);
    const isAuthenticated = useAppSelector(selectIsAuthenticated);
    if (!isAuthenticated) {
        // `SignInBanner` has the button.
        return <EmptyState icon="lock" title="Your sign-in has expired" message={`Sign in again to see ${subject}.`} />;
    }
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
