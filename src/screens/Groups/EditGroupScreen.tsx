import {type ReactElement} from 'react';
import {EditGroupForm} from './EditGroupForm';
import {GroupLoader} from './GroupLoader';

interface Props {
    groupId: string;
}

export function EditGroupScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <EditGroupForm entry={entry} />}
        </GroupLoader>
    );
}
