import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {UnitsToggle} from '../../components/UnitsToggle';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';

export function SettingsScreen(): ReactElement {
    const {dialogs, signOut} = useDependencies();
    const [profile, updateProfile] = useProfile();

    async function confirmSignOut(): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Sign out?',
            message: 'Your timers will stop, and anything not yet sent will be lost.',
            confirmLabel: 'Sign out',
            cancelLabel: 'Cancel',
            isDestructive: true,
        });
        if (isConfirmed) {
            signOut();
        }
    }

    return (
        <ScrollScreen>
            <Section title="Units">
                <UnitsToggle units={profile.units} onChange={units => updateProfile({units})} />
            </Section>
            <Button label="Sign out" variant="secondary" onPress={confirmSignOut} />
        </ScrollScreen>
    );
}
