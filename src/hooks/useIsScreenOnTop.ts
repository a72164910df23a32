import {useSyncExternalStore} from 'react';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';

/** False while another screen or tab covers the screen that contains the calling component. */
export function useIsScreenOnTop(): boolean {
    const {router} = useDependencies();
    const componentId = useComponentId();
    return useSyncExternalStore(
        router.subscribeToVisibleScreen,
        () => router.getVisibleScreen()?.componentId === componentId,
    );
}
