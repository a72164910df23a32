import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadingState} from '../../components/LoadingState';
import {useCloseScreen} from '../../hooks/useCloseScreen';

interface Props {
    isLoaded: boolean;
    hasFailed: boolean;
    onRetry: () => void;
}

/** Fills Activity while it has no entry to show. */
export function ActivityFallback({isLoaded, hasFailed, onRetry}: Props): ReactElement {
    const closeScreen = useCloseScreen();

    if (!isLoaded) {
        return (
            <LoadingState
                subject="your activity"
                hasFailed={hasFailed}
                onRetry={onRetry}
                skeleton={<ListSkeleton rowCount={5} />}
            />
        );
    }
    return (
        <EmptyState
            icon="bell"
            title="All quiet for now"
            message="New challenges, your groups' posts, and reactions and comments on your dishes will show up here.">
            <Button label="Back to This Week" variant="secondary" onPress={closeScreen} />
        </EmptyState>
    );
}
