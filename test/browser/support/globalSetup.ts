import {BACKEND_HOST, PROJECT_ID, TEST_PORTS} from '../../../dev/backend';
import {startPreviewServer} from '../../../dev/preview/previewServer';
import {startCookAlong} from '../../../dev/seed/cookAlong';
import {seedBackend} from '../../../dev/seed/seedBackend';
import {adminApp, adminFirestore, IS_DEV_BACKEND, PORTS} from './backend';

/** Replaces what the acceptance tests left with the seed. Resolves to a function that stops the simulated cooks. */
async function resetTestBackend() {
    const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
    const urls = [
        `http://${BACKEND_HOST}:${TEST_PORTS.firestore}/${projectPath}/databases/(default)/documents`,
        `http://${BACKEND_HOST}:${TEST_PORTS.auth}/${projectPath}/accounts`,
    ];
    await Promise.all(urls.map(url => fetch(url, {method: 'DELETE'})));
    await seedBackend(adminApp, TEST_PORTS);
    return startCookAlong(adminFirestore);
}

export default async function setUpRun() {
    const stopCookAlong = IS_DEV_BACKEND ? null : await resetTestBackend();
    const preview = await startPreviewServer({port: 0, backendPorts: PORTS, shouldWatch: false});
    process.env.PREVIEW_URL = preview.url;
    return async () => {
        stopCookAlong?.();
        await preview.close();
    };
}
