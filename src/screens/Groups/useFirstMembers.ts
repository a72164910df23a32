import {useCallback} from 'react';
import {type Member} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {type Subscribe, type Subscription, useSubscription} from '../../hooks/useSubscription';
import {watchMembers} from '../../services/groups';

export function useFirstMembers(groupId: string, maxMemberCount: number): Subscription<Member[]> {
    const {firebase} = useDependencies();
    return useSubscription(
        useCallback<Subscribe<Member[]>>(
            observer => watchMembers(firebase, groupId, maxMemberCount, observer),
            [firebase, groupId, maxMemberCount],
        ),
    );
}
