import {Dimensions, type TextProps} from 'react-native';
import {MAX_FONT_SCALE} from '../../src/styles/typography';
import {getDeviceSettings, subscribeToDeviceSetting} from './deviceSettings';

/** react-native-web sets `dir` on each outermost Text and on each TextInput. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

interface Fiber {
    memoizedProps: TextProps | null;
    return: Fiber | null;
}

function getFontScale(): number {
    return getDeviceSettings().hasLargeText ? MAX_FONT_SCALE : 1;
}

/** react-native-web drops the props that limit scaling, so they are read from the element's React fiber. */
function getElementScale(element: HTMLElement): number {
    let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
            return 1;
        }
        if (maxFontSizeMultiplier) {
            return Math.min(MAX_FONT_SCALE, maxFontSizeMultiplier);
        }
    }
    return MAX_FONT_SCALE;
}

function scaleText(): void {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    elements.forEach(element => element.removeAttribute('data-scaled-text'));
    if (getFontScale() === 1) {
        return;
    }
    const measurements = elements.map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontSize, lineHeight, scale: getElementScale(element)};
    });
    for (const {element, fontSize, lineHeight, scale} of measurements) {
        element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
        element.style.setProperty(
            '--line-height',
            lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`,
        );
        element.toggleAttribute('data-scaled-text', true);
    }
}

function reportFontScale(): void {
    Dimensions.get('window').fontScale = getFontScale();
}

/** Makes the setting `hasLargeText` act as a phone's text size, which react-native-web lacks. */
export function installLargeText(): void {
    reportFontScale();
    // react-native-web measures the window again on each resize, with a `fontScale` of 1.
    Dimensions.addEventListener('change', reportFontScale);
    new MutationObserver(scaleText).observe(document.body, {childList: true, subtree: true});
    subscribeToDeviceSetting('hasLargeText', () => {
        window.visualViewport?.dispatchEvent(new Event('resize'));
        scaleText();
    });
}
