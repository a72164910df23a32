import {useEffect} from 'react';
import {useDependencies} from '../../hooks/useDependencies';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';

/** Keeps the display on while the screen that contains the calling component is visible. */
export function useKeepAwake(): void {
    const {keepAwake} = useDependencies();
    const isVisible = useIsScreenVisible();
    useEffect(() => (isVisible ? keepAwake.acquireLease() : undefined), [keepAwake, isVisible]);
}
