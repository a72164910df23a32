import {useEffect, useEffectEvent} from 'react';
import {type QueryStatus} from '../../components/QueryFallback';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {getGroupInvite} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';

/** Keeps `invite_code` current, and returns the status of loading it. */
export function useInviteQuery({group, invite_code}: GroupEntry): QueryStatus {
    const {error, isLive, refetch} = useLiveQuery(getGroupInvite, group.id);
    const restartListener = useEffectEvent(() => isLive && refetch());

    // A failed request clears the stored code, and a running listener reports no snapshot if the code is unchanged.
    useEffect(() => {
        if (invite_code === null) {
            restartListener();
        }
    }, [invite_code]);

    return {error, refetch};
}
