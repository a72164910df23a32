import {Fragment, type ReactElement} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {type Member, sortMembers} from '../../entities/group';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getAllMembers} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';

interface Props {
    entry: GroupEntry;
    renderMember: (member: Member) => ReactElement;
}

/** Lists every member, live, and caches the list for offline use. */
export function MemberList({entry: {group, members}, renderMember}: Props): ReactElement {
    const query = useLiveQuery(getAllMembers, group.id);

    if (members === null) {
        return <QueryFallback query={query} subject="the members" skeleton={<ListSkeleton />} />;
    }
    return (
        <ListCard>
            {sortMembers(members).map(member => (
                <Fragment key={member.id}>{renderMember(member)}</Fragment>
            ))}
        </ListCard>
    );
}
