import {type ReactElement, useEffect} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {type Member} from '../../entities/group';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {MemberList} from './MemberList';
import {MemberRow} from './MemberRow';
import {PendingNotice} from './PendingNotice';
import {useGroupActions} from './useGroupActions';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    entry: GroupEntry;
    isLeaving: boolean;
}

export function OwnerPicker({entry, isLeaving}: Props): ReactElement {
    const {group} = entry;
    const closeScreen = useCloseScreen();
    const isOwner = useIsGroupOwner(group);
    const {isPending, transferAndLeave, transferOwnership} = useGroupActions(group);
    const selectOwner = isLeaving ? transferAndLeave : transferOwnership;
    const isComplete = !isOwner && !isPending;

    useEffect(() => {
        if (isComplete) {
            closeScreen();
        }
    }, [isComplete, closeScreen]);

    function renderMember(member: Member): ReactElement {
        const isSelectable = member.user_id !== group.owner_id;
        return <MemberRow member={member} onPress={isSelectable ? () => selectOwner(member) : undefined} />;
    }

    return (
        <ScrollScreen footer={isPending && <PendingNotice />}>
            <Text variant="title">Who takes over?</Text>
            <Text color="mutedText">
                The new owner looks after the invite code and the members.{' '}
                {isLeaving ? "You'll then leave the group." : "You'll stay as a member."}
            </Text>
            <MemberList entry={entry} renderMember={renderMember} />
        </ScrollScreen>
    );
}
