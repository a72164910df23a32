import {functionsRegion} from '../app.json';
import devConfig from '../firebase.json';
import testConfig from '../firebase.test.json';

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

function getBackendPorts({emulators}: Pick<typeof devConfig, 'emulators'>, mediaPort: number): BackendPorts {
    return {
        auth: emulators.auth.port,
        firestore: emulators.firestore.port,
        functions: emulators.functions.port,
        media: mediaPort,
    };
}

export const DEV_PORTS = getBackendPorts(devConfig, 9400);

/** Distinct from `DEV_PORTS`, so that `npm test` runs beside `npm run dev`. */
export const TEST_PORTS = getBackendPorts(testConfig, 19400);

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
