import {type Group} from '../../entities/group';
import {useProfile} from '../../hooks/useProfile';

export function useIsGroupOwner(group: Group): boolean {
    const [profile] = useProfile();
    return group.owner_id === profile.id;
}
