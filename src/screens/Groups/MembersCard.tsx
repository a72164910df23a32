import {type ReactElement} from 'react';
import {AvatarStack} from '../../components/AvatarStack';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {useFirstMembers} from './useFirstMembers';

interface Props {
    entry: GroupEntry;
}

const MAX_AVATAR_COUNT = 4;

export function MembersCard({entry: {group, members: cachedMembers}}: Props): ReactElement {
    const {router} = useDependencies();
    const members = useFirstMembers(group.id, MAX_AVATAR_COUNT).data ?? cachedMembers?.slice(0, MAX_AVATAR_COUNT);
    return (
        <ListCard>
            <ListRow
                title={formatCount(group.member_count, 'member')}
                subtitle={group.member_count === 1 ? 'Just you so far. Share the code!' : undefined}
                leading={members === undefined ? <IconTile icon="user-group" /> : <AvatarStack people={members} />}
                onPress={() => router.push({name: 'Groups/Members', groupId: group.id})}
            />
        </ListCard>
    );
}
