import {type ReactElement, type ReactNode} from 'react';
import {ActionRow} from '../../components/ActionRow';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {useBlockTaps} from '../../components/TapGuard';
import {useWithdrawJoinRequestMutation} from '../../store/groups/groupsApi';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    groupId: string;
    /** Rendered above the status. */
    children?: ReactNode;
}

/** Says that the user's request to join is pending, and offers to withdraw it. */
export function PendingRequestStatus({groupId, children}: Props): ReactElement {
    const blockTaps = useBlockTaps();
    const {isPending, sendRequest} = useGroupRequest();
    const [sendWithdrawal] = useWithdrawJoinRequestMutation();

    function withdrawRequest(): void {
        blockTaps();
        sendRequest(() => sendWithdrawal({group_id: groupId}));
    }

    return (
        <ActionRow action={<Button label="Withdraw" variant="text" isLoading={isPending} onPress={withdrawRequest} />}>
            {children}
            <IconLabel icon="hourglass-half" color="mutedText" text="Waiting for the owner" />
        </ActionRow>
    );
}
