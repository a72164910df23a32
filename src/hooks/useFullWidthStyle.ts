import {useWindowDimensions, type ViewStyle} from 'react-native';
import {MAX_CONTENT_WIDTH} from '../styles/metrics';

/** Returns a style that extends a view's background to the edges of a window wider than `MAX_CONTENT_WIDTH`. */
export function useFullWidthStyle(): ViewStyle {
    const sideWidth = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
    return {marginHorizontal: -sideWidth, paddingHorizontal: sideWidth};
}
