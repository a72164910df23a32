import {getAuthor, type Profile} from '../../entities/profile';
import {useActionMenu} from '../../hooks/useActionMenu';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useProfile} from '../../hooks/useProfile';
import {useTopBar} from '../../hooks/useTopBar';

/** Offers Block in the top bar, unless `profile` is null or the user's own. */
export function useProfileMenu(profile: Profile | null): void {
    const [ownProfile] = useProfile();
    const showMenu = useActionMenu();
    const {blockUser} = useBlockUser();

    function openMenu(otherProfile: Profile): void {
        const label = `Block ${otherProfile.display_name}`;
        showMenu([{label, isDestructive: true, onPress: () => blockUser(getAuthor(otherProfile))}]);
    }

    const canBlock = profile !== null && profile.id !== ownProfile.id;
    useTopBar({
        button: canBlock ? {icon: 'more', label: 'Profile options', onPress: () => openMenu(profile)} : undefined,
    });
}
