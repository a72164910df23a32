import {createContext, type ReactElement, type ReactNode, useCallback, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

interface Props {
    children: ReactNode;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

const BlockTapsContext = createContext(() => {});

/**
 * Returns a function that makes the whole screen ignore taps for `DOUBLE_TAP_INTERVAL_MS`. A control calls it when the
 * second tap of a double tap would repeat its action, or would hit the control that takes its position.
 */
export function useBlockTaps(): () => void {
    return useContext(BlockTapsContext);
}

/** Provides `useBlockTaps`. The blocking view is transparent and fills the parent. */
export function TapGuard({children}: Props): ReactElement {
    const [requestCount, setRequestCount] = useState(0);
    const blockTaps = useCallback(() => setRequestCount(count => count + 1), []);

    useEffect(() => {
        if (requestCount > 0) {
            const timeoutId = setTimeout(() => setRequestCount(0), DOUBLE_TAP_INTERVAL_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [requestCount]);

    return (
        <BlockTapsContext value={blockTaps}>
            {children}
            {requestCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </BlockTapsContext>
    );
}
