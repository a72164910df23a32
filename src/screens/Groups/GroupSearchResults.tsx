import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Text} from '../../components/Text';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {MAX_GROUP_RESULT_COUNT} from '../../services/groups';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {useGetDiscoverableGroupsQuery} from '../../store/groups/groupsApi';
import {selectGroupEntries} from '../../store/groups/groupsSlice';
import {GroupCard} from './GroupCard';
import {GroupSummary} from './GroupSummary';

interface Props {
    tag: string;
}

export function GroupSearchResults({tag}: Props): ReactElement {
    const {router} = useDependencies();
    const isOnline = useAppSelector(selectIsOnline);
    const ownEntries = useAppSelector(selectGroupEntries);
    const query = useGetDiscoverableGroupsQuery(tag, {refetchOnMountOrArgChange: true});
    const groups = query.currentData;

    function renderGroup(group: Group): ReactElement {
        if (ownEntries[group.id] !== undefined) {
            return <GroupCard key={group.id} group={group} />;
        }
        return (
            <Card key={group.id}>
                <GroupSummary group={group} />
                <Text color="mutedText">Ask {group.owner_name} for the invite code.</Text>
                <Button label="Join with code" variant="secondary" onPress={() => router.push({name: 'Groups/Join'})} />
            </Card>
        );
    }

    if (groups === undefined) {
        const hasFailed = !isOnline || (query.isError && !query.isFetching);
        return hasFailed ? <ErrorState subject="these groups" onRetry={query.refetch} /> : <ListSkeleton />;
    }
    if (groups.length === 0) {
        return (
            <EmptyState
                icon="user-group"
                title={`No groups tagged #${tag}`}
                message="Try another tag, or be the first.">
                <Button
                    label="Create a group"
                    variant="secondary"
                    onPress={() => router.push({name: 'Groups/Create'})}
                />
            </EmptyState>
        );
    }
    return (
        <>
            {groups.map(renderGroup)}
            {groups.length === MAX_GROUP_RESULT_COUNT && (
                <Text variant="caption" color="mutedText">
                    These are the {MAX_GROUP_RESULT_COUNT} largest groups with this tag.
                </Text>
            )}
        </>
    );
}
