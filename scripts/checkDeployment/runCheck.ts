import {SECOND_MS} from '../../src/entities/time';

/** Allows for a function's cold start. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface CheckResult {
    /** States what should hold. */
    title: string;
    /** Null when it holds. */
    problem: string | null;
}

/** Runs `check`, which throws an error that describes the problem and its remedy. */
export async function runCheck(title: string, check: () => Promise<unknown>): Promise<CheckResult> {
    try {
        await check();
        return {title, problem: null};
    } catch (error) {
        // fetch reports every network failure as "fetch failed", with the reason in `cause`.
        const {message, cause} = error as Error & {cause?: Error};
        return {title, problem: cause?.message ? `${message}: ${cause.message}` : message};
    }
}

export async function sendRequest(
    url: string,
    init?: RequestInit,
): Promise<{status: number; ok: boolean; body: string}> {
    const response = await fetch(url, {...init, redirect: 'manual', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
    return {status: response.status, ok: response.ok, body: await response.text()};
}
