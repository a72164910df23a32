import {useEffect, useReducer} from 'react';
import {SECOND_MS} from '../entities/time';
import {useIsScreenVisible} from './useIsScreenVisible';

/**
 * Returns the current time. While the screen is visible, the caller renders again at each `intervalMs` before and
 * after `anchorMs`, so a countdown neither drifts nor skips a digit. Null stops the ticks.
 */
export function useNow(anchorMs: number | null, intervalMs: number = SECOND_MS): number {
    const isVisible = useIsScreenVisible();
    const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);

    useEffect(() => {
        if (anchorMs === null || !isVisible) {
            return;
        }
        const phaseMs = anchorMs % intervalMs;
        let timeoutId: ReturnType<typeof setTimeout>;

        function scheduleTick(): void {
            const delayMs = intervalMs - ((Date.now() - phaseMs) % intervalMs);
            timeoutId = setTimeout(() => {
                forceRender();
                scheduleTick();
            }, delayMs);
        }

        scheduleTick();
        return () => clearTimeout(timeoutId);
    }, [anchorMs, intervalMs, isVisible]);

    return Date.now();
}
