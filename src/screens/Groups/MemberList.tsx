import {Fragment, type ReactElement, useEffect} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadingState} from '../../components/LoadingState';
import {MAX_MEMBER_COUNT, type Member, sortMembers} from '../../entities/group';
import {useAppDispatch} from '../../hooks/useStore';
import {type GroupEntry, groupEntryChanged} from '../../store/groups/groupsSlice';
import {useFirstMembers} from './useFirstMembers';

interface Props {
    entry: GroupEntry;
    renderMember: (member: Member) => ReactElement;
}

/** Lists every member, live, and caches the list for offline use. */
export function MemberList({entry: {group, members}, renderMember}: Props): ReactElement {
    const dispatch = useAppDispatch();

    const {data: liveMembers, error, retry} = useFirstMembers(group.id, MAX_MEMBER_COUNT);

    useEffect(() => {
        if (liveMembers !== undefined) {
            dispatch(groupEntryChanged({groupId: group.id, members: liveMembers}));
        }
    }, [dispatch, group.id, liveMembers]);

    if (members === null) {
        return (
            <LoadingState
                subject="the members"
                hasFailed={error !== undefined}
                onRetry={retry}
                skeleton={<ListSkeleton />}
            />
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
