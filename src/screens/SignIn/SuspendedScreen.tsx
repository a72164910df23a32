import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListCard} from '../../components/ListCard';
import {ScrollScreen} from '../../components/ScrollScreen';
import {EndedTimerBanner} from '../../components/timers/EndedTimerBanner';
import {DELETE_SUSPENDED_ACCOUNT_CONFIRMATION} from '../Settings/confirmations';
import {ContactRow} from '../Settings/ContactRow';
import {DeleteAccountButton} from '../Settings/DeleteAccountButton';
import {SignOutButton} from '../Settings/SignOutButton';

/** Replaces the tabs while the account is suspended. A timer that was running still rings, and can be dismissed. */
export function SuspendedScreen(): ReactElement {
    return (
        <>
            <EndedTimerBanner />
            <ScrollScreen>
                <EmptyState
                    icon="ban"
                    title="Your account is suspended"
                    message="It broke our guidelines, so your profile, posts, comments and notes are hidden. If that's a mistake, write to us."
                />
                <ListCard>
                    <ContactRow />
                </ListCard>
                <SignOutButton />
                <DeleteAccountButton variant="text" confirmation={DELETE_SUSPENDED_ACCOUNT_CONFIRMATION} />
            </ScrollScreen>
        </>
    );
}
