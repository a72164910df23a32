import {type ReactElement, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {type GroupDetails} from '../../entities/group';
import {buildGroupDraft} from '../../entities/groupDraft';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch} from '../../hooks/useStore';
import {useUpdateGroupMutation} from '../../store/groups/groupsApi';
import {type GroupEntry, groupEntryChanged} from '../../store/groups/groupsSlice';
import {GroupForm} from './GroupForm';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    entry: GroupEntry;
}

export function EditGroupForm({entry}: Props): ReactElement {
    const {group} = entry;
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const [draft, setDraft] = useState(entry.draft);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendUpdate, {isSuccess}] = useUpdateGroupMutation();
    useEffect(() => {
        dispatch(groupEntryChanged({groupId: group.id, draft: isSuccess ? null : draft}));
    }, [dispatch, group.id, isSuccess, draft]);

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
            draft={draft ?? buildGroupDraft(group)}
            onChange={setDraft}
            submitLabel="Save"
            onSubmit={submitDetails}
            isPending={isPending || isSuccess}
            errorMessage={errorMessage}>
            {draft !== null && <Button label="Discard changes" variant="text" onPress={() => setDraft(null)} />}
        </GroupForm>
    );
}
