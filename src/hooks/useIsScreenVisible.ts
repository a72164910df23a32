import {useSyncExternalStore} from 'react';
import {selectIsForeground} from '../store/connection/connectionSlice';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';
import {useAppSelector} from './useStore';

/** True while the screen is on top and the app is in the foreground. A covered screen stays mounted. */
export function useIsScreenVisible(): boolean {
    const {router} = useDependencies();
    const componentId = useComponentId();
    const isForeground = useAppSelector(selectIsForeground);
    const isOnTop = useSyncExternalStore(
        router.onVisibleScreenChange,
        () => router.getVisibleScreen()?.componentId === componentId,
    );
    return isOnTop && isForeground;
}
