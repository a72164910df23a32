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

    function openTransfer(isLeaving: boolean): void {
        router.push({name: 'Groups/Transfer', groupId: group.id, isLeaving});
    }

    const ownerActions: MenuAction[] = [
        {label: 'Rename or edit tags', onPress: () => router.push({name: 'Groups/Edit', groupId: group.id})},
        ...(group.member_count > 1 ? [{label: 'Transfer ownership', onPress: () => openTransfer(false)}] : []),
        {label: 'Leave group', onPress: () => openTransfer(true)},
        {label: 'Delete group', isDestructive: true, onPress: deleteGroup},
    ];
    const memberActions: MenuAction[] = [{label: 'Leave group', isDestructive: true, onPress: leaveGroup}];

    useTopBar({
        button: {icon: 'more', label: 'Group options', onPress: () => showMenu(isOwner ? ownerActions : memberActions)},
    });
}
