import {functionsRegion} from '../app.json';
import {emulators} from '../firebase.json';

/** The `demo-` prefix makes the Firebase CLI refuse every call to a real project. */
export const PROJECT_ID = 'demo-sauteday';
export const BACKEND_HOST = '127.0.0.1';

/** In a deployment, this comes from `functions/.env.PROJECT_ID`. */
export const APP_DOWNLOAD_URL = 'https://sauteday.example/get';

export interface BackendPorts {
    auth: number;
    firestore: number;
    functions: number;
    media: number;
}

const MEDIA_PORT = 9400;

export function getBackendPorts(portOffset: number): BackendPorts {
    return {
        auth: emulators.auth.port + portOffset,
        firestore: emulators.firestore.port + portOffset,
        functions: emulators.functions.port + portOffset,
        media: MEDIA_PORT + portOffset,
    };
}

/** Never 0, so that `npm test` runs beside `npm run dev`. */
export function getTestPortOffset(backendIndex: number): number {
    return 10_000 + 10 * backendIndex;
}

export const DEV_PORTS = getBackendPorts(0);

/** Each Jest worker has a backend of its own. Any other process uses the first. */
export const TEST_PORTS = getBackendPorts(getTestPortOffset(Number(process.env.JEST_WORKER_ID ?? 1) - 1));

/** React Native's default, at which the debug builds look for the bundle. */
export const METRO_PORT = 8081;

export function getInvitationUrl(ports: BackendPorts): string {
    return `http://${BACKEND_HOST}:${ports.functions}/${PROJECT_ID}/${functionsRegion}/showInvitation`;
}

/** In a release build, these come from `.env`. */
export const DEV_APP_SETTINGS = {
    contactEmail: 'hello@sauteday.example',
    invitationUrl: getInvitationUrl(DEV_PORTS),
};
