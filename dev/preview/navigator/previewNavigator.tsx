import {type ComponentType} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {
    type Navigator,
    type ScreenInstance,
    type ScreenOptions,
    type TopBarButton,
} from '../../../src/navigation/navigator';
import {type RootName, type Route, type RouteName} from '../../../src/navigation/routes';
import {isTabRoot, type TabName, TABS} from '../../../src/navigation/tabs';
import {createEmitter} from '../../../src/platform/subscription';
import {canPopScreen, type MountedScreen, ScreenView} from './ScreenView';
import {StatusBar} from './StatusBar';
import {TabBar} from './TabBar';

interface PreviewNavigator extends Navigator {
    /** Acts as Android's back button. */
    pressBackButton(): void;
}

export function createPreviewNavigator(container: Element): PreviewNavigator {
    const root = createRoot(container);
    const registry = new Map<RouteName, {options: ScreenOptions; Component: ComponentType<ScreenInstance>}>();
    const appearEvents = createEmitter<ScreenInstance>();
    const disappearEvents = createEmitter<string>();
    const buttonPresses = createEmitter<{componentId: string; icon: TopBarButton['icon']}>();
    let backListeners: (() => void)[] = [];
    /** The screens of all stacks, in the order in which they were pushed. */
    let screens: MountedScreen[] = [];
    let selectedTabName: TabName | null = null;
    let visibleScreen: MountedScreen | undefined;

    function createScreen(route: Route, tabName: TabName | null): MountedScreen {
        const entry = registry.get(route.name);
        if (entry === undefined) {
            throw new Error(`route.name ${route.name} is not registered`);
        }
        const instance = {componentId: crypto.randomUUID(), route, tabName};
        return {...instance, ...entry.options, buttons: [], content: <entry.Component {...instance} />};
    }

    function renderScreens(): void {
        const hasTabBar = visibleScreen !== undefined && isTabRoot(visibleScreen.route);
        root.render(
            <>
                <StatusBar />
                <div className="screens">
                    {screens.map(screen => (
                        <ScreenView
                            key={screen.componentId}
                            screen={screen}
                            isVisible={screen === visibleScreen}
                            onBackPress={() => popScreen(screen.componentId)}
                            onButtonPress={icon => buttonPresses.emit({componentId: screen.componentId, icon})}
                        />
                    ))}
                </div>
                {hasTabBar && <TabBar selectedTabName={selectedTabName} onSelect={selectTab} />}
            </>,
        );
    }

    /** As on a phone, a command takes effect asynchronously, and a screen appears after it has mounted. */
    async function setScreens(newScreens: MountedScreen[]): Promise<void> {
        screens = newScreens;
        await Promise.resolve();
        const previousId = visibleScreen?.componentId;
        visibleScreen = screens.findLast(screen => screen.tabName === selectedTabName);
        flushSync(renderScreens);
        if (visibleScreen !== undefined && visibleScreen.componentId !== previousId) {
            if (previousId !== undefined) {
                disappearEvents.emit(previousId);
            }
            appearEvents.emit(visibleScreen);
        }
    }

    function setRoot(rootName: RootName): void {
        const rootScreens =
            rootName === 'Tabs'
                ? TABS.map(tab => createScreen(tab.rootRoute, tab.name))
                : [createScreen({name: rootName}, null)];
        selectedTabName = rootScreens[0]?.tabName ?? null;
        setScreens(rootScreens);
    }

    function selectTab(tabName: TabName): void {
        selectedTabName = tabName;
        setScreens(screens);
    }

    function popScreen(componentId: string): void {
        setScreens(screens.filter(screen => screen.componentId !== componentId || !canPopScreen(screen)));
    }

    return {
        registerScreen: (name, options, Component) => registry.set(name, {options, Component}),
        subscribeToLaunch(listener) {
            listener();
            return () => {};
        },
        setRoot,
        selectTab,
        push: (tabName, route) => setScreens([...screens, createScreen(route, tabName)]),
        pop: popScreen,
        popToRoot: tabName => setScreens(screens.filter(screen => screen.tabName !== tabName || !canPopScreen(screen))),
        setTopBar: (componentId, {title, buttons}) =>
            setScreens(
                screens.map(screen =>
                    screen.componentId === componentId ? {...screen, title: title ?? screen.title, buttons} : screen,
                ),
            ),
        subscribeToTopBarButtonPress: (componentId, listener) =>
            buttonPresses.subscribe(press => {
                if (press.componentId === componentId) {
                    listener(press.icon);
                }
            }),
        subscribeToHardwareBackPress(listener) {
            backListeners.push(listener);
            return () => {
                backListeners = backListeners.filter(otherListener => otherListener !== listener);
            };
        },
        subscribeToScreenAppear: appearEvents.subscribe,
        subscribeToScreenDisappear: disappearEvents.subscribe,
        pressBackButton() {
            const listener = backListeners.at(-1);
            if (listener !== undefined) {
                listener();
            } else if (visibleScreen !== undefined) {
                popScreen(visibleScreen.componentId);
            }
        },
    };
}
