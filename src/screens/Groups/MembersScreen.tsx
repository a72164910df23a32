import {type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {type Member} from '../../entities/group';
import {formatCount} from '../../entities/text';
import {type MenuAction, useActionMenu} from '../../hooks/useActionMenu';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {GroupLoader} from './GroupLoader';
import {InviteButton} from './InviteButton';
import {MemberList} from './MemberList';
import {MemberRow} from './MemberRow';
import {PendingNotice} from './PendingNotice';
import {useGroupActions} from './useGroupActions';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    groupId: string;
}

export function MembersScreen({groupId}: Props): ReactElement {
    return <GroupLoader groupId={groupId}>{entry => <GroupMembers entry={entry} />}</GroupLoader>;
}

interface GroupMembersProps {
    entry: GroupEntry;
}

function GroupMembers({entry}: GroupMembersProps): ReactElement {
    const {group} = entry;
    const showMenu = useActionMenu();
    const openProfile = useOpenProfile();
    const isOwner = useIsGroupOwner(group);
    const {isPending, removeMember, transferOwnership} = useGroupActions(group);

    function renderMember(member: Member): ReactElement {
        const menuActions: MenuAction[] = [
            {label: 'Make owner', onPress: () => transferOwnership(member)},
            {label: 'Remove from group', isDestructive: true, onPress: () => removeMember(member)},
        ];
        const menuButton = (
            <IconButton
                icon="ellipsis"
                label={`Options for ${member.display_name}`}
                isDisabled={isPending}
                onPress={() => showMenu(menuActions, member.display_name)}
            />
        );
        return (
            <MemberRow
                group={group}
                member={member}
                trailing={isOwner && member.user_id !== group.owner_id && menuButton}
                onPress={() => openProfile(member.user_id)}
            />
        );
    }

    return (
        <ScrollScreen footer={isPending ? <PendingNotice /> : isOwner && <InviteButton groupId={group.id} />}>
            <Text color="mutedText">
                {group.name} · {formatCount(group.member_count, 'member')}
            </Text>
            <MemberList entry={entry} renderMember={renderMember} />
            {!isOwner && (
                <Text variant="caption" color="mutedText">
                    To bring someone in, ask {group.owner_name} to invite them.
                </Text>
            )}
        </ScrollScreen>
    );
}
