import {type ReactElement, useEffect} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {type Member} from '../../entities/group';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useTopBar} from '../../hooks/useTopBar';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {GroupLoader} from './GroupLoader';
import {MemberList} from './MemberList';
import {MemberRow} from './MemberRow';
import {PendingNotice} from './PendingNotice';
import {useGroupActions} from './useGroupActions';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    groupId: string;
    /** The user leaves the group after the transfer. */
    isLeaving: boolean;
}

export function TransferScreen({groupId, isLeaving}: Props): ReactElement {
    return <GroupLoader groupId={groupId}>{entry => <OwnerPicker entry={entry} isLeaving={isLeaving} />}</GroupLoader>;
}

interface OwnerPickerProps {
    entry: GroupEntry;
    isLeaving: boolean;
}

function OwnerPicker({entry, isLeaving}: OwnerPickerProps): ReactElement {
    const {group} = entry;
    const closeScreen = useCloseScreen();
    const isOwner = useIsGroupOwner(group);
    const {isPending, deleteGroup, transferAndLeave, transferOwnership} = useGroupActions(group);
    const selectOwner = isLeaving ? transferAndLeave : transferOwnership;
    const isComplete = !isOwner && !isPending;
    const deleteButton = isLeaving && <Button label="Delete group" variant="secondary" onPress={deleteGroup} />;
    const footer = isPending ? <PendingNotice /> : deleteButton;
    useTopBar({title: isLeaving ? 'Leave group' : undefined});

    useEffect(() => {
        if (isComplete) {
            closeScreen();
        }
    }, [isComplete, closeScreen]);

    function renderMember(member: Member): ReactElement {
        const isSelectable = member.user_id !== group.owner_id;
        return (
            <MemberRow group={group} member={member} onPress={isSelectable ? () => selectOwner(member) : undefined} />
        );
    }

    if (group.member_count === 1) {
        return (
            <ScrollScreen footer={footer}>
                <EmptyState
                    icon="user"
                    title="You're the only member"
                    message="There's nobody to take over, so leaving means deleting the group."
                />
            </ScrollScreen>
        );
    }
    return (
        <ScrollScreen footer={footer}>
            <Text variant="title">Who takes over?</Text>
            <Text color="mutedText">
                {isLeaving
                    ? 'A group needs an owner. To leave, transfer it to another member or delete it.'
                    : "The new owner looks after the invite code and the members. You'll stay as a member."}
            </Text>
            <MemberList entry={entry} renderMember={renderMember} />
        </ScrollScreen>
    );
}
