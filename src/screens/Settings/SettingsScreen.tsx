import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {UnitsToggle} from '../../components/UnitsToggle';
import {getAuthor} from '../../entities/profile';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {ContactRow} from './ContactRow';
import {NotificationToggleList} from './NotificationToggleList';
import {PermissionCard} from './PermissionCard';
import {SignOutButton} from './SignOutButton';
import {SwitchRow} from './SwitchRow';

export function SettingsScreen(): ReactElement {
    const {config, router} = useDependencies();
    const [profile, updateProfile] = useProfile();

    return (
        <ScrollScreen>
            <ListCard>
                <ListRow
                    title={profile.display_name}
                    subtitle="Change your name"
                    leading={<Avatar person={getAuthor(profile)} size={40} />}
                    onPress={() => router.push({name: 'Settings/Name'})}
                />
            </ListCard>
            <Section title="Units">
                <UnitsToggle units={profile.units} onChange={units => updateProfile({units})} />
            </Section>
            <Section title="Notifications">
                <PermissionCard />
                <NotificationToggleList />
            </Section>
            <Section title="Privacy">
                <ListCard>
                    <SwitchRow
                        title="Show me in cook-along"
                        subtitle="Others see your name and step while you cook"
                        isOn={profile.is_presence_visible}
                        onChange={is_presence_visible => updateProfile({is_presence_visible})}
                    />
                    <ListRow title="Blocked people" onPress={() => router.push({name: 'Settings/BlockedUsers'})} />
                </ListCard>
            </Section>
            <Section title="Help">
                <ListCard>
                    <ListRow
                        title="Community guidelines"
                        leading={<IconTile icon="heart" />}
                        onPress={() => router.push({name: 'Settings/Guidelines'})}
                    />
                    <ContactRow />
                </ListCard>
            </Section>
            <Section title="Account">
                <SignOutButton />
                <Button
                    label="Delete account"
                    variant="text"
                    onPress={() => router.push({name: 'Settings/DeleteAccount'})}
                />
            </Section>
            <Text variant="caption" color="mutedText" style={styles.version}>
                Sautéday {config.appVersion}
            </Text>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    version: {textAlign: 'center'},
});
