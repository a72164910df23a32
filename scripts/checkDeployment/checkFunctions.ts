import * as functions from '../../functions/src';
import {type CheckResult, runCheck, sendRequest} from './runCheck';

const REMEDIES_BY_STATUS: Record<number, string> = {
    200: 'It accepts anonymous calls.',
    403: 'It is not public. Grant roles/run.invoker on its Cloud Run service to allUsers.',
    404: 'It is not deployed there. Compare its region with functionsRegion in app.json.',
};

function createStatusError(url: string, status: number): Error {
    return new Error(`${url} answered with status ${status}. ${REMEDIES_BY_STATUS[status] ?? 'See its log.'}`);
}

/** Lists the functions of functions/src/index.ts that have a trigger of `triggerKind`. */
export function listFunctionNames(triggerKind: 'callableTrigger' | 'httpsTrigger'): string[] {
    return Object.entries(functions)
        .filter(([, definition]) => triggerKind in definition.__endpoint)
        .map(([name]) => name);
}

export function checkCallable(baseUrl: string, name: string): Promise<CheckResult> {
    return runCheck(`${name} is reachable and refuses an anonymous call`, async () => {
        const url = `${baseUrl}/${name}`;
        const {status, body} = await sendRequest(url, {
            method: 'POST',
            headers: {'Content-Type': 'application/json'},
            body: JSON.stringify({data: {}}),
        });
        // The body tells the function's own refusal from that of a proxy in front of it.
        if (status !== 401 || !body.includes('"UNAUTHENTICATED"')) {
            throw createStatusError(url, status);
        }
    });
}

export function checkPage(baseUrl: string, name: string): Promise<CheckResult> {
    return runCheck(`${name} serves its page`, async () => {
        const url = `${baseUrl}/${name}`;
        const {status, ok} = await sendRequest(url);
        if (!ok) {
            throw createStatusError(url, status);
        }
    });
}
