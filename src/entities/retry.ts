import {SECOND_MS} from './time';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
/** With a request timeout of 15 s, an attempt starts at most 23 s after a fault has ended. */
const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

/** Returns the delay after `failureCount` consecutive failures: 1 s after the first, doubling up to the maximum. */
export function getRetryDelayMs(failureCount: number): number {
    return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
