import {type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {getAuthor} from '../../entities/profile';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {useTopBar} from '../../hooks/useTopBar';

export function OwnProfileScreen(): ReactElement {
    const {router} = useDependencies();
    const [profile] = useProfile();
    useTopBar({button: {icon: 'settings', label: 'Settings', onPress: () => router.push({name: 'Settings/Home'})}});
    return (
        <ScrollScreen>
            <Avatar person={getAuthor(profile)} size={80} />
            <Text variant="title">{profile.display_name}</Text>
        </ScrollScreen>
    );
}
