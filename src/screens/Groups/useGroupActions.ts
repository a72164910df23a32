import {type Group, type GroupInvite, type GroupRequest, type Member} from '../../entities/group';
import {useAppDispatch} from '../../hooks/useStore';
import {
    useDeleteGroupMutation,
    useLeaveGroupMutation,
    useRegenerateInviteCodeMutation,
    useRemoveMemberMutation,
    useTransferOwnershipMutation,
} from '../../store/groups/groupsApi';
import {groupEntryChanged} from '../../store/groups/groupsSlice';
import {
    buildDeleteConfirmation,
    buildLeaveConfirmation,
    buildRemoveConfirmation,
    buildTransferAndLeaveConfirmation,
    buildTransferConfirmation,
    REGENERATE_CONFIRMATION,
} from './confirmations';
import {type MutationResult, useGroupRequest} from './useGroupRequest';

export interface GroupActions {
    isPending: boolean;
    regenerateInviteCode(): Promise<void>;
    removeMember(member: Member): Promise<void>;
    transferOwnership(member: Member): Promise<void>;
    transferAndLeave(member: Member): Promise<void>;
    leaveGroup(): Promise<void>;
    deleteGroup(): Promise<void>;
}

const FORMER_MEMBER_MESSAGE = "They're no longer in this group";

/** Each action asks for confirmation first. `startMembershipMonitor` closes the screens of a group that is gone. */
export function useGroupActions(group: Group): GroupActions {
    const dispatch = useAppDispatch();
    const {isPending, sendRequest} = useGroupRequest();
    const [sendRegenerate] = useRegenerateInviteCodeMutation();
    const [sendRemove] = useRemoveMemberMutation();
    const [sendTransfer] = useTransferOwnershipMutation();
    const [sendLeave] = useLeaveGroupMutation();
    const [sendDelete] = useDeleteGroupMutation();
    const request: GroupRequest = {group_id: group.id};

    function sendExit(mutate: () => Promise<MutationResult<null>>): Promise<MutationResult<null>> {
        dispatch(groupEntryChanged({groupId: group.id, exit_requested_at_ms: Date.now()}));
        return mutate();
    }

    /** A request without a reply may have replaced the code, so its failure also removes the cached one. */
    async function replaceInviteCode(): Promise<MutationResult<GroupInvite>> {
        const result = await sendRegenerate(request);
        dispatch(groupEntryChanged({groupId: group.id, invite_code: result.data?.invite_code ?? null}));
        return result;
    }

    return {
        isPending,
        async regenerateInviteCode() {
            await sendRequest(replaceInviteCode, {confirmation: REGENERATE_CONFIRMATION});
        },
        async removeMember(member) {
            await sendRequest<object>(
                async () => {
                    // The server replaces the code, so the cached one must not be shared again.
                    dispatch(groupEntryChanged({groupId: group.id, invite_code: null}));
                    const result = await sendRemove({...request, user_id: member.user_id});
                    // Someone who left just before their removal still knows the code.
                    return result.data?.was_member === false ? replaceInviteCode() : result;
                },
                {confirmation: buildRemoveConfirmation(member)},
            );
        },
        async transferOwnership(member) {
            await sendRequest(() => sendTransfer({...request, user_id: member.user_id}), {
                confirmation: buildTransferConfirmation(member),
                preconditionMessage: FORMER_MEMBER_MESSAGE,
            });
        },
        async transferAndLeave(member) {
            await sendRequest(() => sendExit(() => sendLeave({...request, new_owner_id: member.user_id})), {
                confirmation: buildTransferAndLeaveConfirmation(member),
                preconditionMessage: FORMER_MEMBER_MESSAGE,
            });
        },
        async leaveGroup() {
            await sendRequest(() => sendExit(() => sendLeave(request)), {
                confirmation: buildLeaveConfirmation(group),
                preconditionMessage: "You're now this group's owner. Transfer or delete it to leave.",
            });
        },
        async deleteGroup() {
            await sendRequest(() => sendExit(() => sendDelete(request)), {
                confirmation: buildDeleteConfirmation(group),
            });
        },
    };
}
