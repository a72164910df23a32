import {shallowEqual} from 'react-redux';
import {combineUnsubscribes, createEmitter, type Unsubscribe} from '../platform/subscription';
import {type Navigator, type ScreenInstance} from './navigator';
import {type Route} from './routes';
import {isTabRoot, type TabName} from './tabs';

export interface Router {
    /**
     * Opens `route` on the selected tab, unless it is already on top, so a double tap opens one screen. While no tab
     * is visible (at a cold start, or before sign-in), the route is kept and opened once one is.
     */
    push(route: Route): void;
    /**
     * Pops the visible screen, which must not be a tab's root, and opens `route` once the screen below it has appeared.
     * It does nothing while a pushed screen has yet to appear, because the native command would pop that screen.
     */
    replace(route: Route): void;
    /** Pops the selected tab to its root, then opens `route` if one is given. */
    resetStack(route?: Route): Promise<void>;
    /** Pops the selected tab and `tabName` to their roots, selects `tabName`, and opens `route` there if one is given. */
    openTab(tabName: TabName, route?: Route): Promise<void>;
    /** Returns the routes of the selected tab from its root up, in the background too. */
    getStackRoutes(): Route[];
    getVisibleScreen(): ScreenInstance | null;
    subscribeToVisibleScreen(listener: () => void): Unsubscribe;
    /** Returns the route that opens when a screen of a tab next appears. */
    getPendingRoute(): Route | null;
    subscribeToPendingRoute(listener: () => void): Unsubscribe;
    dispose(): void;
}

/** A pushed screen that has not appeared after this time was cancelled by Android's back button. */
const MAX_PUSH_DURATION_MS = 2000;

export function createRouter(navigator: Navigator): Router {
    const visibleScreenChanges = createEmitter();
    const pendingRouteChanges = createEmitter();
    const stacksByTabName = new Map<TabName | null, ScreenInstance[]>();
    let visibleScreen: ScreenInstance | null = null;
    let selectedTabName: TabName | null = null;
    let lastPush: {route: Route; timeMs: number} | null = null;
    let pendingRoute: Route | null = null;

    function setPendingRoute(route: Route | null): void {
        pendingRoute = route;
        pendingRouteChanges.emit();
    }

    /** Returns the route that has been pushed and has not appeared yet. */
    function getOpeningRoute(): Route | null {
        return lastPush !== null && Date.now() - lastPush.timeMs < MAX_PUSH_DURATION_MS ? lastPush.route : null;
    }

    function pushRoute(route: Route): void {
        if (visibleScreen === null || visibleScreen.tabName === null) {
            setPendingRoute(route);
            return;
        }
        setPendingRoute(null);
        if (!shallowEqual(route, getOpeningRoute() ?? visibleScreen.route)) {
            lastPush = {route, timeMs: Date.now()};
            navigator.push(visibleScreen.tabName, route);
        }
    }

    function replaceRoute(route: Route): void {
        if (getOpeningRoute() !== null) {
            return;
        }
        // A second call before the pop has ended must not pop another screen.
        const isPopping = pendingRoute !== null;
        setPendingRoute(route);
        if (visibleScreen !== null && !isPopping) {
            navigator.pop(visibleScreen.componentId);
        }
    }

    async function resetStack(route?: Route): Promise<void> {
        if (selectedTabName !== null) {
            await navigator.popToRoot(selectedTabName);
        }
        if (route !== undefined) {
            pushRoute(route);
        }
    }

    async function openTab(tabName: TabName, route?: Route): Promise<void> {
        await resetStack();
        await navigator.popToRoot(tabName);
        navigator.selectTab(tabName);
        if (route !== undefined) {
            navigator.push(tabName, route);
        }
    }

    function handleScreenAppear(screen: ScreenInstance): void {
        const stack = isTabRoot(screen.route) ? [] : (stacksByTabName.get(screen.tabName) ?? []);
        // A screen that appears again has had those above it popped.
        const index = stack.findIndex(({componentId}) => componentId === screen.componentId);
        stacksByTabName.set(screen.tabName, index === -1 ? [...stack, screen] : stack.slice(0, index + 1));
        visibleScreen = screen;
        selectedTabName = screen.tabName;
        lastPush = null;
        visibleScreenChanges.emit();
        if (pendingRoute !== null) {
            pushRoute(pendingRoute);
        }
    }

    function handleScreenDisappear(componentId: string): void {
        if (visibleScreen?.componentId === componentId) {
            visibleScreen = null;
            visibleScreenChanges.emit();
        }
    }

    return {
        push: pushRoute,
        replace: replaceRoute,
        resetStack,
        openTab,
        getStackRoutes: () => stacksByTabName.get(selectedTabName)?.map(screen => screen.route) ?? [],
        getVisibleScreen: () => visibleScreen,
        subscribeToVisibleScreen: visibleScreenChanges.subscribe,
        getPendingRoute: () => pendingRoute,
        subscribeToPendingRoute: pendingRouteChanges.subscribe,
        dispose: combineUnsubscribes(
            navigator.subscribeToScreenAppear(handleScreenAppear),
            navigator.subscribeToScreenDisappear(handleScreenDisappear),
        ),
    };
}
