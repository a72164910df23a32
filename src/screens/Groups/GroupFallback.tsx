import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadingState} from '../../components/LoadingState';
import {Skeleton} from '../../components/Skeleton';
import {useDependencies} from '../../hooks/useDependencies';
import {useTopBar} from '../../hooks/useTopBar';
import {CARD_RADIUS} from '../../styles/metrics';
import {useFirstMembers} from './useFirstMembers';

interface Props {
    groupId: string;
}

/**
 * Replaces a group that is not cached. The account's listener can lag a join, so membership is decided by the server,
 * which lets only a member read the members.
 */
export function GroupFallback({groupId}: Props): ReactElement {
    const {router} = useDependencies();

    const {error, retry} = useFirstMembers(groupId, 1);
    useTopBar({button: undefined});

    if (error?.code === 'permission-denied') {
        return (
            <EmptyState icon="lock" title="You're not in this group" message="Only its members can look inside.">
                <Button label="See your groups" variant="secondary" onPress={() => router.openTab('Groups')} />
            </EmptyState>
        );
    }
    const skeleton = (
        <>
            <Skeleton width="70%" height={34} />
            <Skeleton width="45%" height={36} radius={18} />
            <Skeleton height={180} radius={CARD_RADIUS} />
            <ListSkeleton rowCount={1} />
        </>
    );
    return <LoadingState subject="this group" hasFailed={error !== undefined} onRetry={retry} skeleton={skeleton} />;
}
