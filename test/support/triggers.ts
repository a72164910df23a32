import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {BACKEND_HOST, PROJECT_ID, TEST_PORTS} from '../../dev/backend';

const DOCUMENTS_URL = `http://${BACKEND_HOST}:${TEST_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 100_000;

/**
 * Waits for the triggers of earlier writes, by adding a step note and waiting for its own. The emulator runs one
 * function at a time, so the triggers of a bulk write delay those that a test expects.
 */
export async function waitForTriggers() {
    const userId = randomUUID();
    const options = {headers: {Authorization: 'Bearer owner'}};
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const body = JSON.stringify({fields: {user_id: {stringValue: userId}}});
    const fetchCounters = async () =>
        (await (await fetch(`${DOCUMENTS_URL}/accounts/${userId}/usage_counters`, options)).json()).documents;

    await fetch(`${DOCUMENTS_URL}/challenges/sentinel/step_notes`, {...options, method: 'POST', body});
    while ((await fetchCounters()) === undefined) {
        await sleep(POLL_INTERVAL_MS, undefined, {signal});
    }
}
