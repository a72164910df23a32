import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {IconLabel} from '../../components/IconLabel';
import {useDependencies} from '../../hooks/useDependencies';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {type ConfirmationDialog} from '../../platform/dialogs';
import {DELETION_CACHE_KEY, useDeleteAccountMutation} from '../../store/user/userApi';

interface Props {
    variant: 'primary' | 'text';
    confirmation: ConfirmationDialog;
}

/** On success, `startUserSync` ends the session, as it does on the user's other phones. */
export function DeleteAccountButton({variant, confirmation}: Props): ReactElement {
    const {dialogs} = useDependencies();
    const offlineCause = useOfflineCause();
    const [deleteAccount, {isError, isLoading, isSuccess}] = useDeleteAccountMutation({
        fixedCacheKey: DELETION_CACHE_KEY,
    });

    async function confirmDeletion(): Promise<void> {
        if (await dialogs.requestConfirmation(confirmation)) {
            deleteAccount();
        }
    }

    return (
        <>
            {offlineCause !== null && (
                <IconLabel
                    icon={offlineCause.icon}
                    text={`${offlineCause.remedy} to delete your account.`}
                    color="mutedText"
                />
            )}
            {offlineCause === null && isError && (
                <ErrorMessage text="We didn't hear back. Check your connection and try again." />
            )}
            <Button
                label="Delete my account"
                variant={variant}
                isDisabled={offlineCause !== null}
                isLoading={isLoading || isSuccess}
                onPress={confirmDeletion}
            />
        </>
    );
}
