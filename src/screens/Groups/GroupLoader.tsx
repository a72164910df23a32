import {type ReactElement} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAppSelector} from '../../hooks/useStore';
import {type GroupEntry, selectGroupEntry} from '../../store/groups/groupsSlice';
import {GroupFallback} from './GroupFallback';

interface Props {
    groupId: string;
    children: (entry: GroupEntry) => ReactElement;
}

/** Renders `children` while `groupId` is one of the user's cached groups. */
export function GroupLoader({groupId, children}: Props): ReactElement {
    const entry = useAppSelector(state => selectGroupEntry(state, groupId));
    if (entry !== undefined) {
        return children(entry);
    }
    return (
        <ScrollScreen>
            <GroupFallback groupId={groupId} />
        </ScrollScreen>
    );
}
