import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconLabel} from '../../components/IconLabel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StreakCard} from '../../components/streak/StreakCard';
import {Text} from '../../components/Text';
import {getAuthor} from '../../entities/profile';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectStreakRecord} from '../../store/streak/streakSelectors';

export function OwnProfileScreen(): ReactElement {
    const {router} = useDependencies();
    const [profile] = useProfile();
    const {best_streak} = useAppSelector(selectStreakRecord);
    useTopBar({button: {icon: 'settings', label: 'Settings', onPress: () => router.push({name: 'Settings/Home'})}});
    return (
        <ScrollScreen>
            <View style={styles.header}>
                <Avatar person={getAuthor(profile)} size={80} />
                <Text variant="title" style={styles.name}>
                    {profile.display_name}
                </Text>
            </View>
            <StreakCard>
                {best_streak > 0 && (
                    <IconLabel icon="trophy" text={`Best streak: ${formatCount(best_streak, 'week')}`} />
                )}
            </StreakCard>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: 8, paddingVertical: 12},
    name: {alignSelf: 'stretch', textAlign: 'center'},
});
