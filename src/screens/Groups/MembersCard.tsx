import {type ReactElement} from 'react';
import {AvatarStack} from '../../components/AvatarStack';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {formatWeeklyAuthorCount} from '../../entities/feed';
import {type VisibleFeed} from '../../entities/feed';
import {formatCount} from '../../entities/text';
import {getLocalWeekStartMs} from '../../entities/week';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {getFirstMembers} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';

interface Props {
    entry: GroupEntry;
    feed: VisibleFeed | undefined;
}

const MAX_AVATAR_COUNT = 4;

export function MembersCard({entry: {group, members: cachedMembers}, feed}: Props): ReactElement {
    const {router} = useDependencies();
    const query = useLiveQuery(getFirstMembers, {groupId: group.id, maxCount: MAX_AVATAR_COUNT});
    const members = query.currentData ?? cachedMembers?.slice(0, MAX_AVATAR_COUNT);
    const weekStartMs = getLocalWeekStartMs(useAppSelector(selectCurrentWeekDate));
    const activityText = feed && formatWeeklyAuthorCount(feed, weekStartMs);
    const invitationText = group.member_count === 1 ? 'Just you so far. Share the code!' : undefined;
    return (
        <ListCard>
            <ListRow
                title={formatCount(group.member_count, 'member')}
                subtitle={activityText ?? invitationText}
                subtitleColor={activityText ? 'success' : 'mutedText'}
                leading={members === undefined ? <IconTile icon="user-group" /> : <AvatarStack people={members} />}
                onPress={() => router.push({name: 'Groups/Members', groupId: group.id})}
            />
        </ListCard>
    );
}
