import {useEffect} from 'react';
import {useDependencies} from '../../hooks/useDependencies';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';

/**
 * Replaces the screen with the group once `groupId` is defined and the screen is visible. A reply that follows Back
 * navigates nowhere.
 */
export function useOpenGroup(groupId: string | undefined): void {
    const {router} = useDependencies();
    const isVisible = useIsScreenVisible();

    useEffect(() => {
        if (groupId !== undefined && isVisible) {
            router.replace({name: 'Groups/Detail', groupId});
        }
    }, [router, groupId, isVisible]);
}
