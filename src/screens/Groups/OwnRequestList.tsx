import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getOwnJoinRequests} from '../../store/groups/groupsApi';
import {PendingRequestStatus} from './PendingRequestStatus';

/** The groups that the user has asked to join, and whose owners have not answered. */
export function OwnRequestList(): ReactElement | null {
    const {currentData: requests = []} = useLiveQuery(getOwnJoinRequests, null);
    const pendingRequests = requests.filter(request => request.status === 'pending');

    if (pendingRequests.length === 0) {
        return null;
    }
    return (
        <Section title="You asked to join">
            {pendingRequests.map(({group_id, group_name}) => (
                <Card key={group_id}>
                    <PendingRequestStatus groupId={group_id}>
                        <Text variant="bodyBold">{group_name}</Text>
                    </PendingRequestStatus>
                </Card>
            ))}
        </Section>
    );
}
