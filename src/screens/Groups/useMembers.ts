import {type Member} from '../../entities/group';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {getMembers} from '../../store/groups/groupsApi';
import {selectGroupEntry} from '../../store/groups/groupsSlice';

/** Returns the stored members that have one of 1–30 `userIds`, in that order, and keeps them current. */
export function useMembers(groupId: string, userIds: string[]): Member[] {
    // Sorted, so that a change of order does not restart the listener.
    useLiveQuery(getMembers, {groupId, userIds: [...userIds].sort()});
    const storedMembers = useAppSelector(state => selectGroupEntry(state, groupId)?.members);
    return userIds.flatMap(userId => storedMembers?.find(({id}) => id === userId) ?? []);
}
