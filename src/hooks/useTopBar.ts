import {useEffect, useEffectEvent} from 'react';
import {type BarIconName} from '../navigation/icons';
import {type TopBarButton} from '../navigation/navigator';
import {useComponentId} from './useComponentId';
import {useDependencies} from './useDependencies';

interface ButtonConfig extends TopBarButton {
    onPress: () => void;
}

interface TopBarConfig {
    /** Replaces the title in the route table. */
    title?: string;
    button?: ButtonConfig;
    /** Precedes `button`, and needs an icon of its own. */
    secondaryButton?: ButtonConfig;
}

/** Sets the title and the trailing buttons of the screen's native top bar. */
export function useTopBar({title, button, secondaryButton}: TopBarConfig): void {
    const {navigator} = useDependencies();
    const componentId = useComponentId();
    const buttons = [button, secondaryButton].filter(config => config !== undefined);
    const handlePress = useEffectEvent((pressedIcon: BarIconName) =>
        buttons.find(({icon}) => icon === pressedIcon)?.onPress(),
    );
    const getButtons = useEffectEvent(() => buttons);

    useEffect(() => {
        navigator.setTopBar(componentId, {title, buttons: getButtons()});
    }, [navigator, componentId, title, button?.icon, button?.label, secondaryButton?.icon, secondaryButton?.label]);

    useEffect(
        () => navigator.subscribeToTopBarButtonPress(componentId, icon => handlePress(icon)),
        [navigator, componentId],
    );
}
