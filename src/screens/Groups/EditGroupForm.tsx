import {type ReactElement, useEffect, useState} from 'react';
import {type Group, type GroupDetails} from '../../entities/group';
import {buildGroupDraft} from '../../entities/groupDraft';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useUpdateGroupMutation} from '../../store/groups/groupsApi';
import {GroupForm} from './GroupForm';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    group: Group;
}

export function EditGroupForm({group}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const [draft, setDraft] = useState(buildGroupDraft(group));
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendUpdate, {isSuccess}] = useUpdateGroupMutation();

    useEffect(() => {
        if (isSuccess) {
            closeScreen();
        }
    }, [isSuccess, closeScreen]);

    function submitDetails(details: GroupDetails): void {
        setErrorMessage(null);
        sendRequest(() => sendUpdate({group_id: group.id, ...details}));
    }

    return (
        <GroupForm
            draft={draft}
            onChange={setDraft}
            submitLabel="Save"
            onSubmit={submitDetails}
            isPending={isPending || isSuccess}
            errorMessage={errorMessage}
        />
    );
}
