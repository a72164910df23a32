import {type ReactElement} from 'react';
import {GroupLoader} from './GroupLoader';
import {InviteDetails} from './InviteDetails';

interface Props {
    groupId: string;
}

export function InviteScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <InviteDetails entry={entry} />}
        </GroupLoader>
    );
}
