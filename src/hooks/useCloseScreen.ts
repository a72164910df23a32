import {useCallback, useEffect, useState} from 'react';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';
import {useIsScreenOnTop} from './useIsScreenVisible';

/**
 * Returns a function that pops the screen that contains the calling component. The native command pops the top of the
 * stack, whichever screen that is, so this sends it once, and only when the screen is on top.
 */
export function useCloseScreen(): () => void {
    const {navigator} = useDependencies();
    const componentId = useComponentId();
    const isOnTop = useIsScreenOnTop();
    const [isRequested, setIsRequested] = useState(false);

    useEffect(() => {
        if (isRequested && isOnTop) {
            navigator.pop(componentId);
        }
    }, [navigator, componentId, isRequested, isOnTop]);

    return useCallback(() => setIsRequested(true), []);
}
