import {type ReactElement} from 'react';
import {CookTimeForm} from './CookTimeForm';
import {GroupLoader} from './GroupLoader';

interface Props {
    groupId: string;
}

export function CookTimeScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <CookTimeForm entry={entry} />}
        </GroupLoader>
    );
}
