import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {type Member} from '../../entities/group';
import {formatCount} from '../../entities/text';
import {useAppSelector} from '../../hooks/useStore';
import {selectMemberIds} from '../../store/groups/groupSelectors';
import {MemberPage} from './MemberPage';

interface Props {
    groupId: string;
    renderMember: (member: Member) => ReactElement;
}

const MEMBER_PAGE_SIZE = 25;

/** The summary lists every member's id, so a page is a range of those ids, and needs no cursor. */
export function MemberList({groupId, renderMember}: Props): ReactElement {
    const memberIds = useAppSelector(state => selectMemberIds(state, groupId));
    const [pageCount, setPageCount] = useState(1);
    const pages = Array.from({length: pageCount}, (_, pageIndex) =>
        memberIds.slice(pageIndex * MEMBER_PAGE_SIZE, (pageIndex + 1) * MEMBER_PAGE_SIZE),
    ).filter(userIds => userIds.length > 0);
    const nextPageSize = Math.min(MEMBER_PAGE_SIZE, memberIds.length - pageCount * MEMBER_PAGE_SIZE);

    return (
        <>
            {pages.map((userIds, pageIndex) => (
                <MemberPage key={pageIndex} groupId={groupId} userIds={userIds} renderMember={renderMember} />
            ))}
            {nextPageSize > 0 && (
                <Button
                    label={`Show ${formatCount(nextPageSize, 'more member')}`}
                    variant="text"
                    onPress={() => setPageCount(pageCount + 1)}
                />
            )}
        </>
    );
}
