import {useSyncExternalStore} from 'react';
import {selectIsForeground} from '../store/connection/connectionSlice';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';
import {useAppSelector} from './useStore';

/** False while another screen or tab covers the screen that contains the calling component. */
export function useIsScreenOnTop(): boolean {
    const {router} = useDependencies();
    const componentId = useComponentId();
    return useSyncExternalStore(
        router.subscribeToVisibleScreen,
        () => router.getVisibleScreen()?.componentId === componentId,
    );
}

/** True while the screen is on top and the app is in the foreground. A covered screen stays mounted. */
export function useIsScreenVisible(): boolean {
    const isForeground = useAppSelector(selectIsForeground);
    return useIsScreenOnTop() && isForeground;
}
