import {useState} from 'react';
import {formatJoinRefusal} from '../../entities/groupJoin';
import {useJoinGroupMutation} from '../../store/groups/groupsApi';
import {useGroupRequest} from './useGroupRequest';
import {useOpenGroup} from './useOpenGroup';

interface JoinAction {
    isPending: boolean;
    /** Opens the group of `inviteCode`, whether the user has just joined it or was in it already. */
    joinGroup(inviteCode: string): Promise<void>;
}

export function useJoinGroup(setErrorMessage: (message: string | null) => void): JoinAction {
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendJoin] = useJoinGroupMutation();
    const [groupId, setGroupId] = useState<string>();
    useOpenGroup(groupId);

    async function joinGroup(inviteCode: string): Promise<void> {
        setErrorMessage(null);
        const result = await sendRequest(() => sendJoin({invite_code: inviteCode}));
        if (result === undefined) {
            return;
        }
        if ('group_id' in result) {
            setGroupId(result.group_id);
        } else {
            setErrorMessage(formatJoinRefusal(result));
        }
    }

    return {isPending: isPending || groupId !== undefined, joinGroup};
}
