import {Appearance} from 'react-native';
import {type Color, type Options, type OptionsStatusBar, type OptionsTopBar} from 'react-native-navigation';
import {type ColorName, DARK_PALETTE, LIGHT_PALETTE} from '../styles/colors';
import {HEADING_FONT} from '../styles/typography';
import {BAR_ICONS} from './icons';
import {type ScreenOptions, type TopBar} from './navigator';

/** The native bars switch between the two values when the system's appearance changes. */
function getThemedColor(name: ColorName): Color {
    return {light: LIGHT_PALETTE[name], dark: DARK_PALETTE[name]};
}

export function buildStatusBarOptions(): OptionsStatusBar {
    return {
        backgroundColor: getThemedColor('background'),
        style: Appearance.getColorScheme() === 'dark' ? 'light' : 'dark',
    };
}

export function buildDefaultOptions(): Options {
    return {
        layout: {
            orientation: ['portrait'],
            backgroundColor: getThemedColor('background'),
            componentBackgroundColor: getThemedColor('background'),
        },
        statusBar: buildStatusBarOptions(),
        navigationBar: {backgroundColor: getThemedColor('surface')},
        topBar: {
            background: {color: getThemedColor('background')},
            title: {color: getThemedColor('text'), fontFamily: HEADING_FONT, fontSize: 18, alignment: 'center'},
            backButton: {color: getThemedColor('text'), showTitle: false, testID: 'Back'},
            elevation: 0,
            noBorder: true,
        },
        bottomTabs: {backgroundColor: getThemedColor('surface'), titleDisplayMode: 'alwaysShow'},
        bottomTab: {
            iconColor: getThemedColor('mutedText'),
            textColor: getThemedColor('mutedText'),
            selectedIconColor: getThemedColor('primary'),
            selectedTextColor: getThemedColor('primary'),
        },
    };
}

export function buildScreenOptions({title, isImmersive}: ScreenOptions, hasTabBar: boolean): Options {
    return {
        topBar: {
            visible: title !== null,
            title: {text: title ?? ''},
            backButton: isImmersive ? {icon: BAR_ICONS.close, accessibilityLabel: 'Close'} : {},
        },
        bottomTabs: {visible: hasTabBar},
        popGesture: !isImmersive,
    };
}

export function buildTopBarOptions({title, buttons}: TopBar): OptionsTopBar {
    return {
        ...(title !== undefined && {title: {text: title}}),
        rightButtons: buttons.map(({icon, label}) => ({
            id: icon,
            icon: BAR_ICONS[icon],
            color: getThemedColor('text'),
            accessibilityLabel: label,
            testID: label,
        })),
    };
}
