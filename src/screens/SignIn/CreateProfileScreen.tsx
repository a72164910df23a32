import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {selectIsNewUser} from '../../store/user/userSlice';
import {ProfileForm} from './ProfileForm';

/** Shown from sign-in until the user's profile arrives. A new user creates it here. */
export function CreateProfileScreen(): ReactElement {
    const {signOut} = useDependencies();
    const isNewUser = useAppSelector(selectIsNewUser);
    const isOnline = useAppSelector(selectIsOnline);
    if (isNewUser) {
        return <ProfileForm />;
    }
    return (
        <ScrollScreen footer={<Button label="Use another account" variant="text" onPress={signOut} />}>
            {isOnline ? (
                <ListSkeleton />
            ) : (
                <EmptyState
                    icon="wifi"
                    title="This needs a connection"
                    message="We'll finish signing you in as soon as you're back online."
                />
            )}
        </ScrollScreen>
    );
}
