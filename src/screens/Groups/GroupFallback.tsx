import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {Skeleton} from '../../components/Skeleton';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useProfile} from '../../hooks/useProfile';
import {useTopBar} from '../../hooks/useTopBar';
import {getMembers} from '../../store/groups/groupsApi';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    groupId: string;
}

/**
 * Replaces a group that is not cached. The account's listener can lag a join, so membership is decided by the server,
 * which lets only a member read the members.
 */
export function GroupFallback({groupId}: Props): ReactElement {
    const {router} = useDependencies();
    const [profile] = useProfile();
    const query = useLiveQuery(getMembers, {groupId, userIds: [profile.id]});
    useTopBar({button: undefined});

    if (query.error?.code === 'permission-denied') {
        return (
            <EmptyState icon="lock" title="You're not in this group" message="Only its members can look inside.">
                <Button label="See your groups" variant="secondary" onPress={() => router.openTab('Groups')} />
            </EmptyState>
        );
    }
    const skeleton = (
        <>
            <Skeleton width="70%" height={34} />
            <Skeleton width="45%" height={20} />
            <Skeleton height={180} radius={CARD_RADIUS} />
            <ListSkeleton rowCount={1} />
        </>
    );
    return <QueryFallback query={query} subject="this group" skeleton={skeleton} />;
}
