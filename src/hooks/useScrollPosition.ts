import {useCallback, useRef} from 'react';
import {type NativeScrollEvent, type NativeSyntheticEvent} from 'react-native';

interface ScrollPosition {
    /** Keeps its identity between renders. */
    isAtTop: () => boolean;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether a list is within `maxTopOffset` of its top, without rendering as it scrolls. */
export function useScrollPosition(maxTopOffset: number): ScrollPosition {
    const offsetRef = useRef(0);
    return {
        isAtTop: useCallback(() => offsetRef.current <= maxTopOffset, [maxTopOffset]),
        handleScroll(event) {
            offsetRef.current = event.nativeEvent.contentOffset.y;
        },
    };
}
