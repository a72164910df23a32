import {NetworkError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with NetworkError when `promise` is still pending after `timeoutMs`. */
export function applyTimeout<Result>(
    promise: Promise<Result>,
    timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
            () => reject(new NetworkError(`No reply within timeoutMs ${timeoutMs}`)),
            timeoutMs,
        );
        promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
    });
}
