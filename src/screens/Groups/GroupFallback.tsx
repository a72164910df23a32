import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Skeleton} from '../../components/Skeleton';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectIsOnline} from '../../store/connection/connectionSlice';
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
    const isOnline = useAppSelector(selectIsOnline);
    const {error, retry} = useFirstMembers(groupId, 1);
    useTopBar({button: undefined});

    if (error?.code === 'permission-denied') {
        return (
            <EmptyState icon="lock" title="You're not in this group" message="Only its members can look inside.">
                <Button label="See your groups" variant="secondary" onPress={() => router.openTab('Groups')} />
            </EmptyState>
        );
    }
    if (error !== undefined || !isOnline) {
        return <ErrorState subject="this group" onRetry={retry} />;
    }
    return (
        <>
            <Skeleton width="70%" height={34} />
            <Skeleton width="45%" height={36} radius={18} />
            <Skeleton height={180} radius={CARD_RADIUS} />
            <ListSkeleton rowCount={1} />
        </>
    );
}
