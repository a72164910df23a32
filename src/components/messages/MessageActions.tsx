import {type ReactElement} from 'react';
import {type ReportTarget} from '../../entities/report';
import {type MenuAction, useActionMenu} from '../../hooks/useActionMenu';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {IconButton} from '../IconButton';
import {type MessageItem} from './messageItems';

export interface MessageActionProps {
    item: MessageItem;
    noun: 'comment' | 'note';
    reportTarget: ReportTarget;
    /** True when the user may delete the message although somebody else wrote it. */
    isRemovable?: boolean;
}

interface Props extends MessageActionProps {
    onDelete: () => void;
}

/** The button at the end of a message: Delete for the user's own, and Report, Remove and Block for another's. */
export function MessageActions({
    item: {message, hiddenReason},
    noun,
    reportTarget,
    isRemovable,
    onDelete,
}: Props): ReactElement {
    const {dialogs, router} = useDependencies();
    const [profile] = useProfile();
    const showMenu = useActionMenu();
    const {blockUser} = useBlockUser();
    const isOwn = message.user_id === profile.id;
    const verb = isOwn ? 'Delete' : 'Remove';
    const deletionLabel = `${verb} ${noun}`;

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: `${verb} this ${noun}?`,
            message: `It will be gone for everyone.${isOwn ? '' : ` We won't tell ${message.display_name}.`}`,
            confirmLabel: verb,
            cancelLabel: 'Keep',
            isDestructive: true,
        });
        if (isConfirmed) {
            onDelete();
        }
    }

    function listActions(): MenuAction[] {
        return [
            {
                label: `Report ${noun}`,
                onPress: () => router.push({name: 'Report/Form', target: reportTarget, author: message}),
            },
            ...(isRemovable ? [{label: deletionLabel, isDestructive: true, onPress: confirmDeletion}] : []),
            {label: `Block ${message.display_name}`, isDestructive: true, onPress: () => blockUser(message)},
        ];
    }

    return isOwn || hiddenReason !== undefined ? (
        <IconButton icon="trash" color="mutedText" label={deletionLabel} onPress={confirmDeletion} />
    ) : (
        <IconButton
            icon="ellipsis"
            color="mutedText"
            label={`Options for the ${noun} by ${message.display_name}`}
            onPress={() => showMenu(listActions())}
        />
    );
}
