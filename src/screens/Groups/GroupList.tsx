import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {type Group} from '../../entities/group';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {GroupCard} from './GroupCard';

interface Props {
    groups: Group[];
    /** False while `groups` lacks some of the user's groups. */
    isLoaded: boolean;
}

export function GroupList({groups, isLoaded}: Props): ReactElement {
    const isOnline = useAppSelector(selectIsOnline);
    return (
        <>
            {groups.map(group => (
                <GroupCard key={group.id} group={group} />
            ))}
            {!isLoaded && isOnline && <ListSkeleton rowCount={groups.length === 0 ? 3 : 1} />}
            {!isLoaded && !isOnline && (
                <EmptyState icon="wifi" title="This needs a connection" message="Go online to see all your groups." />
            )}
        </>
    );
}
