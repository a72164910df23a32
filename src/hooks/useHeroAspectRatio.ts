import {useWindowDimensions} from 'react-native';

/** At the default text size, a full-height picture in a lower window pushes the main action out of view. */
const MIN_FULL_HERO_WINDOW_HEIGHT = 720;

/** Returns the aspect ratio of a challenge's picture at the top of a screen. `isCompact` lowers it in any window. */
export function useHeroAspectRatio(isCompact = false): number {
    const {height, fontScale} = useWindowDimensions();
    return isCompact || height < MIN_FULL_HERO_WINDOW_HEIGHT * fontScale ? 11 / 5 : 3 / 2;
}
