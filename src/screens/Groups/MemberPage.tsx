import {Fragment, type ReactElement} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {type Member, sortMembers} from '../../entities/group';
import {formatCount} from '../../entities/text';
import {useMembers} from './useMembers';

interface Props {
    groupId: string;
    userIds: string[];
    renderMember: (member: Member) => ReactElement;
}

const MAX_SKELETON_ROW_COUNT = 3;

/** Lists the members that the phone has, and then says why any others are missing. */
export function MemberPage({groupId, userIds, renderMember}: Props): ReactElement {
    const {members, query} = useMembers(groupId, userIds);
    const missingCount = userIds.length - members.length;
    return (
        <>
            {members.length > 0 && (
                <ListCard>
                    {sortMembers(members).map(member => (
                        <Fragment key={member.id}>{renderMember(member)}</Fragment>
                    ))}
                </ListCard>
            )}
            {missingCount > 0 && query.currentData === undefined && (
                <QueryFallback
                    query={query}
                    subject={members.length === 0 ? 'the members' : formatCount(missingCount, 'more member')}
                    skeleton={<ListSkeleton rowCount={Math.min(missingCount, MAX_SKELETON_ROW_COUNT)} />}
                />
            )}
        </>
    );
}
