import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useAppSelector} from '../../hooks/useStore';
import {MAX_GROUP_RESULT_COUNT} from '../../services/groups';
import {useGetDiscoverableGroupsQuery} from '../../store/groups/groupsApi';
import {selectGroupEntries} from '../../store/groups/groupsSlice';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {GroupCard} from './GroupCard';
import {GroupSummary} from './GroupSummary';

interface Props {
    tag: string;
}

export function GroupSearchResults({tag}: Props): ReactElement {
    const {router} = useDependencies();
    const openProfile = useOpenProfile();
    const ownEntries = useAppSelector(selectGroupEntries);
    const query = useGetDiscoverableGroupsQuery(tag, {refetchOnMountOrArgChange: true});
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const groups = query.currentData?.filter(
        ({id, owner_id}) => id in ownEntries || !blockedUserIds.includes(owner_id),
    );

    function renderGroup(group: Group): ReactElement {
        if (ownEntries[group.id] !== undefined) {
            return <GroupCard key={group.id} group={group} />;
        }
        return (
            <Card key={group.id}>
                <GroupSummary group={group} />
                <Touchable role="link" hitSlop={12} onPress={() => openProfile(group.owner_id)}>
                    <Text color="mutedText">
                        Ask{' '}
                        <Text variant="bodyBold" color="primary">
                            {group.owner_name}
                        </Text>{' '}
                        for the invite code.
                    </Text>
                </Touchable>
                <Button label="Join with code" variant="secondary" onPress={() => router.push({name: 'Groups/Join'})} />
            </Card>
        );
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
