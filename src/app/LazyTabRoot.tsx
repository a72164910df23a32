import {type ReactElement, useState, useSyncExternalStore} from 'react';
import {useDependencies} from '../hooks/useDependencies';
import {type ScreenInstance} from '../navigation/navigator';
import {isTabRoot, TABS} from '../navigation/tabs';

interface Props {
    screen: ScreenInstance;
    children: ReactElement;
}

/**
 * The navigator mounts the root of every tab at launch. All but the first render `children` only once their tab has
 * been selected. Any other screen renders them at once.
 */
export function LazyTabRoot({screen: {route, tabName}, children}: Props): ReactElement | null {
    const {router} = useDependencies();
    const [shouldRender, setShouldRender] = useState(!isTabRoot(route) || tabName === TABS[0]?.name);
    const isTabSelected = useSyncExternalStore(
        router.subscribeToVisibleScreen,
        () => router.getVisibleScreen()?.tabName === tabName,
    );
    if (isTabSelected && !shouldRender) {
        setShouldRender(true);
    }
    return shouldRender ? children : null;
}
