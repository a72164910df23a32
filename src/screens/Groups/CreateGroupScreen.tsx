import {type ReactElement, useEffect, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {type CreateGroupResult, GROUP_LIMIT_MESSAGE, type GroupDetails} from '../../entities/group';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useCreateGroupMutation, useUpdateGroupMutation} from '../../store/groups/groupsApi';
import {EMPTY_GROUP_CREATION, groupCreationChanged, selectGroupCreation} from '../../store/groups/groupsSlice';
import {GroupForm} from './GroupForm';
import {type MutationResult, useGroupRequest} from './useGroupRequest';
import {useOpenGroup} from './useOpenGroup';

export function CreateGroupScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const [creation, setCreation] = useState(useAppSelector(selectGroupCreation));
    const [groupId, setGroupId] = useState<string>();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendCreate] = useCreateGroupMutation();
    const [sendUpdate] = useUpdateGroupMutation();
    useOpenGroup(groupId);
    useEffect(() => {
        dispatch(groupCreationChanged(groupId === undefined ? creation : EMPTY_GROUP_CREATION));
    }, [dispatch, groupId, creation]);

    async function createGroup(details: GroupDetails): Promise<MutationResult<CreateGroupResult>> {
        const request_id = creation.request_id ?? generateUuid();
        setCreation({...creation, request_id});
        const result = await sendCreate({request_id, ...details});
        if (creation.request_id === null || result.data === undefined) {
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
            draft={creation.draft}
            onChange={draft => setCreation({...creation, draft})}
            submitLabel="Create group"
            onSubmit={submitDetails}
            isPending={isPending || groupId !== undefined}
            errorMessage={errorMessage}
        />
    );
}
