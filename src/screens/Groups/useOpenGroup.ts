import {useEffect, useRef} from 'react';
import {useDependencies} from '../../hooks/useDependencies';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';

/** Replaces the screen with the group once `groupId` is defined. A reply that follows Back navigates nowhere. */
export function useOpenGroup(groupId: string | undefined): void {
    const {router} = useDependencies();
    const isVisible = useIsScreenVisible();
    const hasOpenedRef = useRef(false);

    useEffect(() => {
        if (groupId !== undefined && isVisible && !hasOpenedRef.current) {
            hasOpenedRef.current = true;
            router.replace({name: 'Groups/Detail', groupId});
        }
    }, [router, groupId, isVisible]);
}
