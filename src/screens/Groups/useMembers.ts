import {type Member} from '../../entities/group';
import {type LiveQuery, useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {getMembers} from '../../store/groups/groupsApi';
import {selectGroupEntry} from '../../store/groups/groupsSlice';

interface MembersView {
    /** In the order of `userIds`, without those whom the phone has never received. */
    members: Member[];
    query: LiveQuery<null>;
}

/** Returns the stored members that have one of 1–30 `userIds`, and keeps them current. */
export function useMembers(groupId: string, userIds: string[]): MembersView {
    // Sorted, so that a change of order does not restart the listener.
    const query = useLiveQuery(getMembers, {groupId, userIds: [...userIds].sort()});
    const storedMembers = useAppSelector(state => selectGroupEntry(state, groupId)?.members);
    return {members: userIds.flatMap(userId => storedMembers?.find(({id}) => id === userId) ?? []), query};
}
