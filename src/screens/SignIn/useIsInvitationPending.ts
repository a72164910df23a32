import {useSyncExternalStore} from 'react';
import {useDependencies} from '../../hooks/useDependencies';

/** True while the router holds an invitation back until the tabs appear. */
export function useIsInvitationPending(): boolean {
    const {router} = useDependencies();
    return useSyncExternalStore(
        router.subscribeToPendingRoute,
        () => router.getPendingRoute()?.name === 'Groups/Invitation',
    );
}
