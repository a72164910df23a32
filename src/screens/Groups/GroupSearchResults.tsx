import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {Text} from '../../components/Text';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {MAX_GROUP_RESULT_COUNT} from '../../services/groups';
import {getOwnJoinRequests, useGetDiscoverableGroupsQuery} from '../../store/groups/groupsApi';
import {selectGroupEntries} from '../../store/groups/groupsSlice';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {FoundGroupCard} from './FoundGroupCard';
import {GroupCard} from './GroupCard';

interface Props {
    tag: string;
}

export function GroupSearchResults({tag}: Props): ReactElement {
    const {router} = useDependencies();
    const ownRequests = useLiveQuery(getOwnJoinRequests, null).currentData;
    const ownEntries = useAppSelector(selectGroupEntries);
    const query = useGetDiscoverableGroupsQuery(tag, {refetchOnMountOrArgChange: true});
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const groups = query.currentData?.filter(
        ({id, owner_id}) => id in ownEntries || !blockedUserIds.includes(owner_id),
    );

    function renderGroup(group: Group): ReactElement {
        if (group.id in ownEntries) {
            return <GroupCard key={group.id} group={group} />;
        }
        const request = ownRequests?.find(({group_id}) => group_id === group.id);
        return <FoundGroupCard key={group.id} group={group} requestStatus={request?.status} />;
    }

    if (!groups?.length) {
        return (
            <QueryFallback query={query} subject="these groups" skeleton={<ListSkeleton />}>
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
            </QueryFallback>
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
