import {useEffect, useState} from 'react';

/** True for `durationMs` after each change of `value`. */
export function useHasJustChanged(value: boolean, durationMs: number): boolean {
    const [delayedValue, setDelayedValue] = useState(value);

    useEffect(() => {
        if (value !== delayedValue) {
            const timeoutId = setTimeout(() => setDelayedValue(value), durationMs);
            return () => clearTimeout(timeoutId);
        }
    }, [value, delayedValue, durationMs]);

    return value !== delayedValue;
}
