import {Fragment, type ReactElement, useEffect} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {ListCard} from '../../components/ListCard';
import {ListSkeleton} from '../../components/ListSkeleton';
import {MAX_MEMBER_COUNT, type Member, sortMembers} from '../../entities/group';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {type GroupEntry, groupEntryChanged} from '../../store/groups/groupsSlice';
import {useFirstMembers} from './useFirstMembers';

interface Props {
    entry: GroupEntry;
    renderMember: (member: Member) => ReactElement;
}

/** Lists every member, live, and caches the list for offline use. */
export function MemberList({entry: {group, members}, renderMember}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const {data: liveMembers, error, retry} = useFirstMembers(group.id, MAX_MEMBER_COUNT);

    useEffect(() => {
        if (liveMembers !== undefined) {
            dispatch(groupEntryChanged({groupId: group.id, members: liveMembers}));
        }
    }, [dispatch, group.id, liveMembers]);

    if (members === null) {
        return isOnline && error === undefined ? (
            <ListSkeleton />
        ) : (
            <ErrorState subject="the members" onRetry={retry} />
        );
    }
    return (
        <ListCard>
            {sortMembers(members).map(member => (
                <Fragment key={member.id}>{renderMember(member)}</Fragment>
            ))}
        </ListCard>
    );
}
