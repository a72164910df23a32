import {BACKEND_HOST, PROJECT_ID, TEST_PORTS} from '../../../dev/backend';
import {startPreviewServer} from '../../../dev/preview/previewServer';
import {startCookAlong} from '../../../dev/seed/cookAlong';
import {seedBackend} from '../../../dev/seed/seedBackend';
import {waitForTriggers} from '../../support/triggers';
import {adminApp, adminFirestore, IS_DEV_BACKEND, PORTS} from './backend';

async function clearTestBackend() {
    const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
    const urls = [
        `http://${BACKEND_HOST}:${TEST_PORTS.firestore}/${projectPath}/databases/(default)/documents`,
        `http://${BACKEND_HOST}:${TEST_PORTS.auth}/${projectPath}/accounts`,
    ];
    await Promise.all(urls.map(url => fetch(url, {method: 'DELETE'})));
}

/** Resolves to a function that stops the simulated cooks and leaves an empty project to the acceptance tests. */
async function seedTestBackend() {
    await clearTestBackend();
    await seedBackend(adminApp, TEST_PORTS);
    await waitForTriggers();
    const stopCookAlong = await startCookAlong(adminFirestore);
    return () => {
        stopCookAlong();
        return clearTestBackend();
    };
}

export default async function setUpRun() {
    const [removeSeed, preview] = await Promise.all([
        IS_DEV_BACKEND ? null : seedTestBackend(),
        startPreviewServer({port: 0, backendPorts: PORTS, shouldWatch: false}),
    ]);
    process.env.PREVIEW_URL = preview.url;
    return async () => {
        await removeSeed?.();
        await preview.close();
    };
}
