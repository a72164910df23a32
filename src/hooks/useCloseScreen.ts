import {useCallback} from 'react';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';

/** Returns a function that pops the screen that contains the calling component. */
export function useCloseScreen(): () => void {
    const {navigator} = useDependencies();
    const componentId = useComponentId();
    return useCallback(() => navigator.pop(componentId), [navigator, componentId]);
}
