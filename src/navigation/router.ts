import {shallowEqual} from 'react-redux';
import {combineUnsubscribes, createEmitter, type Unsubscribe} from '../platform/subscription';
import {type Navigator, type ScreenInstance} from './navigator';
import {type Route} from './routes';
import {type TabName} from './tabs';

export interface Router {
    /**
     * Opens `route` on the selected tab, unless it is already on top, so a double tap opens one screen. While no tab
     * is visible (at a cold start, or before sign-in), the route is kept and opened once one is.
     */
    push(route: Route): void;
    /** Pops the selected tab to its root, then opens `route` if one is given. */
    resetStack(route?: Route): Promise<void>;
    /** Pops the selected tab and `tabName` to their roots, and selects `tabName`. */
    openTab(tabName: TabName): Promise<void>;
    getVisibleScreen(): ScreenInstance | null;
    onVisibleScreenChange(listener: () => void): Unsubscribe;
    dispose(): void;
}

export function createRouter(navigator: Navigator): Router {
    const visibleScreenChanges = createEmitter();
    let visibleScreen: ScreenInstance | null = null;
    let selectedTabName: TabName | null = null;
    let topRoute: Route | null = null;
    let pendingRoute: Route | null = null;

    function push(route: Route): void {
        if (visibleScreen === null || visibleScreen.tabName === null) {
            pendingRoute = route;
            return;
        }
        pendingRoute = null;
        if (!shallowEqual(route, topRoute)) {
            topRoute = route;
            navigator.push(visibleScreen.tabName, route);
        }
    }

    async function resetStack(route?: Route): Promise<void> {
        if (selectedTabName !== null) {
            await navigator.popToRoot(selectedTabName);
        }
        if (route !== undefined) {
            push(route);
        }
    }

    async function openTab(tabName: TabName): Promise<void> {
        await resetStack();
        await navigator.popToRoot(tabName);
        navigator.selectTab(tabName);
    }

    function handleScreenAppear(screen: ScreenInstance): void {
        visibleScreen = screen;
        selectedTabName = screen.tabName;
        topRoute = screen.route;
        visibleScreenChanges.emit();
        if (pendingRoute !== null) {
            push(pendingRoute);
        }
    }

    function handleScreenDisappear(componentId: string): void {
        if (visibleScreen?.componentId === componentId) {
            visibleScreen = null;
            visibleScreenChanges.emit();
        }
    }

    return {
        push,
        resetStack,
        openTab,
        getVisibleScreen: () => visibleScreen,
        onVisibleScreenChange: visibleScreenChanges.subscribe,
        dispose: combineUnsubscribes(
            navigator.onScreenAppear(handleScreenAppear),
            navigator.onScreenDisappear(handleScreenDisappear),
        ),
    };
}
