import {type Group} from '../../entities/group';
import {type MenuAction, useActionMenu} from '../../hooks/useActionMenu';
import {useDependencies} from '../../hooks/useDependencies';
import {useTopBar} from '../../hooks/useTopBar';
import {type GroupActions} from './useGroupActions';
import {useIsGroupOwner} from './useIsGroupOwner';

/** Adds the group's menu to the top bar. */
export function useGroupMenu(group: Group, {deleteGroup, leaveGroup}: GroupActions): void {
    const {router} = useDependencies();
    const showMenu = useActionMenu();
    const isOwner = useIsGroupOwner(group);
    const hasOtherMembers = group.member_count > 1;
    const deleteAction: MenuAction = {label: 'Delete group', isDestructive: true, onPress: deleteGroup};

    function buildTransferActions(isLeaving: boolean): MenuAction[] {
        const onPress = (): void => router.push({name: 'Groups/Transfer', groupId: group.id, isLeaving});
        return hasOtherMembers ? [{label: 'Transfer ownership', onPress}] : [];
    }

    function showOwnerLeaveMenu(): void {
        const title = hasOtherMembers
            ? 'A group needs an owner. To leave, hand it to another member or delete it.'
            : "You're the only member, so leaving means deleting the group.";
        showMenu([...buildTransferActions(true), deleteAction], title);
    }

    const ownerActions: MenuAction[] = [
        {label: 'Rename or edit tags', onPress: () => router.push({name: 'Groups/Edit', groupId: group.id})},
        ...buildTransferActions(false),
        {label: 'Leave group', onPress: showOwnerLeaveMenu},
        deleteAction,
    ];
    const memberActions: MenuAction[] = [{label: 'Leave group', isDestructive: true, onPress: leaveGroup}];

    useTopBar({
        button: {icon: 'more', label: 'Group options', onPress: () => showMenu(isOwner ? ownerActions : memberActions)},
    });
}
