import {Fragment, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {type Member, sortMembers} from '../../entities/group';
import {omitFormerMembers} from '../../entities/groupSummary';
import {formatCount} from '../../entities/text';
import {useJoinedPages} from '../../hooks/useJoinedPages';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getNewestMembers, getOlderMembers} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {useMembers} from './useMembers';

interface Props {
    entry: GroupEntry;
    renderMember: (member: Member) => ReactElement;
}

const MAX_SKELETON_ROW_COUNT = 3;

/** Lists the owner and the loaded pages. The stored members are listed until the first page arrives. */
export function MemberList({entry, renderMember}: Props): ReactElement {
    const {group, summary} = entry;
    const query = useJoinedPages(useLiveQuery(getNewestMembers, group.id), getOlderMembers, group.id);
    const loadedMembers = omitFormerMembers(query.currentData ?? entry.members, summary, group);
    const [owner] = useMembers(group.id, [group.owner_id]);
    const needsOwner = owner !== undefined && !loadedMembers.some(({id}) => id === owner.id);
    const members = sortMembers(needsOwner ? [...loadedMembers, owner] : loadedMembers, group.owner_id);
    const unlistedCount = group.member_count - members.length;

    function renderPagingStatus(): ReactElement | null {
        if (unlistedCount <= 0 || (query.currentData !== undefined && query.nextPage === null)) {
            return null;
        }
        if (query.nextPage?.status === 'idle') {
            return <Button label="Show more members" variant="text" onPress={query.nextPage.fetchPage} />;
        }
        return (
            <QueryFallback
                query={query}
                subject={members.length === 0 ? 'the members' : formatCount(unlistedCount, 'more member')}
                skeleton={<ListSkeleton rowCount={Math.min(unlistedCount, MAX_SKELETON_ROW_COUNT)} />}
            />
        );
    }

    return (
        <>
            {members.length > 0 && (
                <ListCard>
                    {members.map(member => (
                        <Fragment key={member.id}>{renderMember(member)}</Fragment>
                    ))}
                </ListCard>
            )}
            {renderPagingStatus()}
        </>
    );
}
