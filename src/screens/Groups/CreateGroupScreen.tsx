import {type ReactElement, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {type CreateGroupResult, GROUP_LIMIT_MESSAGE, type GroupDetails} from '../../entities/group';
import {EMPTY_GROUP_DRAFT} from '../../entities/groupDraft';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUnmountEffect} from '../../hooks/useUnmountEffect';
import {useCreateGroupMutation, useUpdateGroupMutation} from '../../store/groups/groupsApi';
import {groupDraftSaved, selectGroupDraft} from '../../store/groups/groupsSlice';
import {GroupForm} from './GroupForm';
import {type MutationResult, useGroupRequest} from './useGroupRequest';
import {useOpenGroup} from './useOpenGroup';

export function CreateGroupScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const [draft, setDraft] = useState(useAppSelector(selectGroupDraft));
    const [requestId] = useState(() => generateUuid());
    const [groupId, setGroupId] = useState<string>();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendCreate, {isUninitialized: isFirstAttempt}] = useCreateGroupMutation();
    const [sendUpdate] = useUpdateGroupMutation();
    useOpenGroup(groupId);
    useUnmountEffect(() => dispatch(groupDraftSaved(groupId === undefined ? draft : EMPTY_GROUP_DRAFT)));

    async function createGroup(details: GroupDetails): Promise<MutationResult<CreateGroupResult>> {
        const result = await sendCreate({request_id: requestId, ...details});
        if (isFirstAttempt || result.data === undefined) {
            return result;
        }
        // An attempt whose reply was lost may have created the group with the details that the form held then.
        const {error} = await sendUpdate({group_id: result.data.group_id, ...details});
        return error === undefined ? result : {error};
    }

    async function submitDetails(details: GroupDetails): Promise<void> {
        setErrorMessage(null);
        const result = await sendRequest(() => createGroup(details), {preconditionMessage: GROUP_LIMIT_MESSAGE});
        setGroupId(result?.group_id);
    }

    return (
        <GroupForm
            draft={draft}
            onChange={setDraft}
            submitLabel="Create group"
            onSubmit={submitDetails}
            isPending={isPending || groupId !== undefined}
            errorMessage={errorMessage}
        />
    );
}
