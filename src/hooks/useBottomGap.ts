import {Platform} from 'react-native';
import {useWindowDimensions} from 'react-native-keyboard-controller';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** Returns the height of the bars below the screen on Android. The keyboard covers those before any content. */
export function useBottomGap(): number {
    const frame = useSafeAreaFrame();
    const windowHeight = useWindowDimensions().height;
    return Platform.OS === 'android' ? Math.max(0, windowHeight - frame.y - frame.height) : 0;
}
