import {type ReactElement} from 'react';
import {GroupLoader} from './GroupLoader';
import {GroupMembers} from './GroupMembers';

interface Props {
    groupId: string;
}

export function MembersScreen({groupId}: Props): ReactElement {
    return <GroupLoader groupId={groupId}>{entry => <GroupMembers entry={entry} />}</GroupLoader>;
}
