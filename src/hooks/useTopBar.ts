import {useEffect, useEffectEvent} from 'react';
import {type TopBarButton} from '../navigation/navigator';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';

interface TopBarConfig {
    /** Replaces the title in the route table. */
    title?: string;
    button?: TopBarButton & {onPress: () => void};
}

/** Sets the title and the trailing button of the screen's native top bar. */
export function useTopBar({title, button}: TopBarConfig): void {
    const {navigator} = useDependencies();
    const componentId = useComponentId();
    const icon = button?.icon;
    const label = button?.label;
    const handlePress = useEffectEvent(() => button?.onPress());

    useEffect(() => {
        navigator.setTopBar(componentId, {title, button: icon && label ? {icon, label} : null});
    }, [navigator, componentId, title, icon, label]);

    useEffect(() => navigator.subscribeToTopBarButtonPress(componentId, () => handlePress()), [navigator, componentId]);
}
