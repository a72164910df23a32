import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {isGroupFull} from '../../entities/group';
import {MAX_PENDING_REQUESTS_PER_GROUP} from '../../entities/groupJoinRequest';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getPendingJoinRequests} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {GroupLoader} from './GroupLoader';
import {JoinRequestCard} from './JoinRequestCard';

interface Props {
    groupId: string;
}

export function JoinRequestsScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <JoinRequestList entry={entry} />}
        </GroupLoader>
    );
}

interface JoinRequestListProps {
    entry: GroupEntry;
}

function JoinRequestList({entry: {group}}: JoinRequestListProps): ReactElement {
    const {router} = useDependencies();
    const query = useLiveQuery(getPendingJoinRequests, {groupId: group.id, maxCount: MAX_PENDING_REQUESTS_PER_GROUP});

    if (!query.currentData?.length) {
        return (
            <ScrollScreen>
                <QueryFallback query={query} subject="the requests" skeleton={<ListSkeleton rowCount={2} />}>
                    <EmptyState
                        icon="user-check"
                        title="Nobody is waiting"
                        message={`We'll tell you when someone asks to join ${group.name}.`}>
                        <Button
                            label="Go to the group"
                            variant="secondary"
                            onPress={() => router.replace({name: 'Groups/Detail', groupId: group.id})}
                        />
                    </EmptyState>
                </QueryFallback>
            </ScrollScreen>
        );
    }
    return (
        <ScrollScreen>
            <Text color="mutedText">
                {isGroupFull(group)
                    ? `${group.name} is full. Remove a member to make room.`
                    : `Whoever you approve sees everything that is posted in ${group.name}.`}
            </Text>
            {query.currentData.map(request => (
                <JoinRequestCard key={request.user_id} request={request} />
            ))}
        </ScrollScreen>
    );
}
