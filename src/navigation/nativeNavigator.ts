import {Appearance, BackHandler, Keyboard} from 'react-native';
import {type Layout, type LayoutComponent, Navigation} from 'react-native-navigation';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {BAR_ICONS, type BarIconName} from './icons';
import {buildDefaultOptions, buildScreenOptions, buildStatusBarOptions, buildTopBarOptions} from './nativeOptions';
import {type Navigator, type ScreenInstance, type ScreenOptions} from './navigator';
import {type RootName, type Route, type RouteName} from './routes';
import {isTabRoot, type TabName, TABS} from './tabs';

const ROOT_ID = 'Root';
const KEYBOARD_CLOSE_DURATION_MS = 300;

/** The library adds `componentId` to these props. */
type PassedProps = Omit<ScreenInstance, 'componentId'>;

function getUnsubscribe(subscription: {remove(): void}): Unsubscribe {
    return () => subscription.remove();
}

/** The status bar's style takes no themed value, so it is applied again when the appearance changes. */
function updateStatusBar(): void {
    Navigation.setDefaultOptions(buildDefaultOptions());
    Navigation.mergeOptions(ROOT_ID, {statusBar: buildStatusBarOptions()});
}

/** Adapts react-native-navigation. The id of a tab's stack is the tab's name. */
export function createNativeNavigator(): Navigator {
    const events = Navigation.events();
    const optionsByRouteName = new Map<RouteName, ScreenOptions>();

    function buildComponent(route: Route, tabName: TabName | null): LayoutComponent<PassedProps> {
        const options = optionsByRouteName.get(route.name);
        if (options === undefined) {
            throw new Error(`route.name ${route.name} is not registered`);
        }
        return {name: route.name, passProps: {route, tabName}, options: buildScreenOptions(options, isTabRoot(route))};
    }

    function buildRoot(rootName: RootName): Layout {
        if (rootName !== 'Tabs') {
            return {stack: {id: ROOT_ID, children: [{component: buildComponent({name: rootName}, null)}]}};
        }
        const children = TABS.map(({name, label, icon, rootRoute}) => ({
            stack: {
                id: name,
                children: [{component: buildComponent(rootRoute, name)}],
                options: {bottomTab: {text: label, icon: BAR_ICONS[icon], testID: `${label} tab`}},
            },
        }));
        return {bottomTabs: {id: ROOT_ID, children, options: {hardwareBackButton: {bottomTabsOnPress: 'first'}}}};
    }

    return {
        registerScreen(name, options, component) {
            optionsByRouteName.set(name, options);
            Navigation.registerComponent(name, () => component);
        },
        subscribeToLaunch: listener =>
            combineUnsubscribes(
                getUnsubscribe(events.registerAppLaunchedListener(listener)),
                getUnsubscribe(Appearance.addChangeListener(updateStatusBar)),
            ),
        setRoot(rootName) {
            Navigation.setDefaultOptions(buildDefaultOptions());
            Navigation.setRoot({root: buildRoot(rootName)});
        },
        selectTab: tabName => Navigation.mergeOptions(ROOT_ID, {bottomTabs: {currentTabId: tabName}}),
        async push(tabName, route) {
            // Android detaches a covered screen, whose footer would then miss the keyboard's closing and stay raised.
            if (Keyboard.isVisible()) {
                Keyboard.dismiss();
                await new Promise<void>(resolve => setTimeout(resolve, KEYBOARD_CLOSE_DURATION_MS));
            }
            Navigation.push(tabName, {component: buildComponent(route, tabName)});
        },
        // iOS keeps the options of `popToRoot` on the stack.
        pop: componentId => Navigation.pop(componentId, {animations: {pop: {enabled: true}}}),
        async popToRoot(tabName) {
            await Navigation.popToRoot(tabName, {animations: {pop: {enabled: false}}});
        },
        setTopBar: (componentId, topBar) => Navigation.mergeOptions(componentId, {topBar: buildTopBarOptions(topBar)}),
        subscribeToTopBarButtonPress: (componentId, listener) =>
            getUnsubscribe(
                events.registerNavigationButtonPressedListener(event => {
                    // Android also reports its back button here.
                    if (event.componentId === componentId && event.buttonId in BAR_ICONS) {
                        listener(event.buttonId as BarIconName);
                    }
                }),
            ),
        subscribeToHardwareBackPress: listener =>
            getUnsubscribe(
                BackHandler.addEventListener('hardwareBackPress', () => {
                    listener();
                    return true;
                }),
            ),
        subscribeToScreenAppear(listener) {
            let lastPoppedId: string | null = null;
            return combineUnsubscribes(
                getUnsubscribe(
                    events.registerScreenPoppedListener(({componentId}) => {
                        lastPoppedId = componentId;
                    }),
                ),
                getUnsubscribe(
                    events.registerComponentDidAppearListener(({componentId, passProps = {}}) => {
                        // Android also reports a screen whose push was cancelled by Back, after it has been removed.
                        if ('route' in passProps && componentId !== lastPoppedId) {
                            listener({...(passProps as PassedProps), componentId});
                        }
                    }),
                ),
            );
        },
        subscribeToScreenDisappear: listener =>
            getUnsubscribe(events.registerComponentDidDisappearListener(({componentId}) => listener(componentId))),
    };
}
