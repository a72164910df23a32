import {type ComponentType} from 'react';
import {type Unsubscribe} from '../platform/subscription';
import {type BarIconName} from './icons';
import {type RootName, type Route, type RouteName} from './routes';
import {type TabName} from './tabs';

/** One mounted screen. */
export interface ScreenInstance {
    componentId: string;
    route: Route;
    /** Null for the screens that precede the tabs. */
    tabName: TabName | null;
}

export interface ScreenOptions {
    /** Null hides the top bar. */
    title: string | null;
    /** The screen has a close button in place of Back, no back swipe, and no offline banner. */
    isImmersive?: boolean;
}

export interface TopBarButton {
    icon: BarIconName;
    /** Read by screen readers. */
    label: string;
}

export interface TopBar {
    /** Undefined keeps the current title. */
    title?: string;
    /** From the trailing edge inwards. */
    buttons: TopBarButton[];
}

/** The commands and events of the navigation library. Screens use `Router` and `useTopBar`, which build on it. */
export interface Navigator {
    registerScreen(name: RouteName, options: ScreenOptions, component: ComponentType<ScreenInstance>): void;
    /** Calls `listener` whenever a root must be set: Android recreates its activity while JavaScript keeps running. */
    subscribeToLaunch(listener: () => void): Unsubscribe;
    setRoot(rootName: RootName): void;
    selectTab(tabName: TabName): void;
    push(tabName: TabName, route: Route): void;
    pop(componentId: string): void;
    popToRoot(tabName: TabName): Promise<void>;
    setTopBar(componentId: string, topBar: TopBar): void;
    subscribeToTopBarButtonPress(componentId: string, listener: (icon: BarIconName) => void): Unsubscribe;
    /** While subscribed, Android's back button calls `listener` instead of popping the screen. */
    subscribeToHardwareBackPress(listener: () => void): Unsubscribe;
    subscribeToScreenAppear(listener: (screen: ScreenInstance) => void): Unsubscribe;
    subscribeToScreenDisappear(listener: (componentId: string) => void): Unsubscribe;
}
