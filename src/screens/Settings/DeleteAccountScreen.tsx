import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {type IconName} from '../../components/Icon';
import {IconLabel} from '../../components/IconLabel';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {DELETION_CACHE_KEY, useDeleteAccountMutation} from '../../store/user/userApi';
import {DELETE_ACCOUNT_CONFIRMATION} from './confirmations';
import {OwnedGroupsSection} from './OwnedGroupsSection';

const DELETED_DATA: {icon: IconName; title: string; text: string}[] = [
    {icon: 'images', title: 'Everything you shared', text: 'Posts, photos, comments, reactions and step notes'},
    {icon: 'fire', title: 'Your cooking', text: 'Streak, history, saved entries and drafts'},
    {icon: 'user', title: 'Your profile', text: 'Name, settings and your place in every group'},
];

/** On success, `startUserSync` ends the session, as it does on the user's other phones. */
export function DeleteAccountScreen(): ReactElement {
    const {dialogs} = useDependencies();
    const isOnline = useAppSelector(selectIsOnline);
    const [deleteAccount, {isError, isLoading, isSuccess}] = useDeleteAccountMutation({
        fixedCacheKey: DELETION_CACHE_KEY,
    });

    async function confirmDeletion(): Promise<void> {
        if (await dialogs.requestConfirmation(DELETE_ACCOUNT_CONFIRMATION)) {
            deleteAccount();
        }
    }

    const footer = (
        <>
            {!isOnline && <IconLabel icon="wifi" text="Go online to delete your account." color="mutedText" />}
            {isOnline && isError && <ErrorMessage text="We didn't hear back. Check your connection and try again." />}
            <Button
                label="Delete my account"
                isDisabled={!isOnline}
                isLoading={isLoading || isSuccess}
                onPress={confirmDeletion}
            />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <Text variant="title">This can't be undone</Text>
            <Text color="mutedText">All of this disappears at once, and is erased for good within 30 days.</Text>
            <ListCard>
                {DELETED_DATA.map(({icon, title, text}) => (
                    <ListRow key={title} title={title} subtitle={text} leading={<IconTile icon={icon} />} />
                ))}
            </ListCard>
            <OwnedGroupsSection />
        </ScrollScreen>
    );
}
