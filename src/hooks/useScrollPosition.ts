import {useCallback, useRef, useState} from 'react';
import {Animated, type NativeScrollEvent, type NativeSyntheticEvent} from 'react-native';

interface ScrollPosition {
    /** Keeps its identity between renders. */
    isAtTop: () => boolean;
    scrollOffset: Animated.Value;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks a list's offset, and whether it is within `maxTopOffset` of its top, without rendering as it scrolls. */
export function useScrollPosition(maxTopOffset: number): ScrollPosition {
    const offsetRef = useRef(0);
    const [scrollOffset] = useState(() => new Animated.Value(0));
    return {
        isAtTop: useCallback(() => offsetRef.current <= maxTopOffset, [maxTopOffset]),
        scrollOffset,
        handleScroll(event) {
            offsetRef.current = event.nativeEvent.contentOffset.y;
            scrollOffset.setValue(offsetRef.current);
        },
    };
}
