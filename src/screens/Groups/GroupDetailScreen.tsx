import {type ReactElement} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import {GroupHeader} from './GroupHeader';
import {GroupLoader} from './GroupLoader';

interface Props {
    groupId: string;
}

export function GroupDetailScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId}>
            {entry => (
                <ScrollScreen>
                    <GroupHeader entry={entry} />
                </ScrollScreen>
            )}
        </GroupLoader>
    );
}
