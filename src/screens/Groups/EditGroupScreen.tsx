import {type ReactElement, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {type GroupDetails} from '../../entities/group';
import {buildGroupDraft, type GroupDraft} from '../../entities/groupDraft';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch} from '../../hooks/useStore';
import {useUpdateGroupMutation} from '../../store/groups/groupsApi';
import {type GroupEntry, groupEntryChanged} from '../../store/groups/groupsSlice';
import {GroupForm} from './GroupForm';
import {GroupLoader} from './GroupLoader';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    groupId: string;
}

export function EditGroupScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <EditGroupForm entry={entry} />}
        </GroupLoader>
    );
}

interface EditGroupFormProps {
    entry: GroupEntry;
}

/** Starts from the saved group. The draft of an earlier visit applies only once the user restores it. */
function EditGroupForm({entry}: EditGroupFormProps): ReactElement {
    const {group} = entry;
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const [draft, setDraft] = useState<GroupDraft | null>(null);
    const [earlierDraft, setEarlierDraft] = useState(entry.draft);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendUpdate, {isSuccess}] = useUpdateGroupMutation();
    useEffect(() => {
        dispatch(groupEntryChanged({groupId: group.id, draft: isSuccess ? null : (draft ?? earlierDraft)}));
    }, [dispatch, group.id, isSuccess, draft, earlierDraft]);

    useEffect(() => {
        if (isSuccess) {
            closeScreen();
        }
    }, [isSuccess, closeScreen]);

    function restoreDraft(): void {
        setDraft(earlierDraft);
        setEarlierDraft(null);
    }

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
            {earlierDraft !== null && (
                <Card>
                    <Text>Last time, you left without saving your changes.</Text>
                    <ButtonRow minButtonWidth={132}>
                        <Button label="Restore them" variant="secondary" onPress={restoreDraft} />
                        <Button label="Discard them" variant="secondary" onPress={() => setEarlierDraft(null)} />
                    </ButtonRow>
                </Card>
            )}
        </GroupForm>
    );
}
