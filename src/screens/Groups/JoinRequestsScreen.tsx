import {type ReactElement} from 'react';
import {GroupLoader} from './GroupLoader';
import {JoinRequestList} from './JoinRequestList';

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
