import {getAuthor, type Profile} from '../../entities/profile';
import {useActionMenu} from '../../hooks/useActionMenu';
import {useBlockUser} from '../../hooks/useBlockUser';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectReportedUserIds} from '../../store/moderation/moderationSlice';

/** Offers Report and Block in the top bar, unless `profile` is null or the user's own. */
export function useProfileMenu(profile: Profile | null): void {
    const [ownProfile] = useProfile();
    const {router} = useDependencies();
    const reportedUserIds = useAppSelector(selectReportedUserIds);
    const showMenu = useActionMenu();
    const {blockUser} = useBlockUser();

    function openMenu(otherProfile: Profile): void {
        const author = getAuthor(otherProfile);
        const {user_id, display_name} = author;
        const reportAction = {
            label: `Report ${display_name}`,
            onPress: () => router.push({name: 'Report/Form', target: {user_id}, author}),
        };
        const blockAction = {label: `Block ${display_name}`, isDestructive: true, onPress: () => blockUser(author)};
        showMenu(reportedUserIds.includes(user_id) ? [blockAction] : [reportAction, blockAction]);
    }

    const hasMenu = profile !== null && profile.id !== ownProfile.id;
    useTopBar({
        button: hasMenu ? {icon: 'more', label: 'Profile options', onPress: () => openMenu(profile)} : undefined,
    });
}
