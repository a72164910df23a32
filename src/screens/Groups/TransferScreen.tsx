import {type ReactElement} from 'react';
import {GroupLoader} from './GroupLoader';
import {OwnerPicker} from './OwnerPicker';

interface Props {
    groupId: string;
    /** The user leaves the group after the transfer. */
    isLeaving: boolean;
}

export function TransferScreen({groupId, isLeaving}: Props): ReactElement {
    return <GroupLoader groupId={groupId}>{entry => <OwnerPicker entry={entry} isLeaving={isLeaving} />}</GroupLoader>;
}
