import {type App, initializeApp} from 'firebase-admin/app';
import {BACKEND_HOST, type BackendPorts, PROJECT_ID} from './backend';

/** The environment variables that direct the Admin SDK to the emulators on `ports`. */
export function getEmulatorEnvironment(ports: BackendPorts): Record<string, string> {
    return {
        FIREBASE_AUTH_EMULATOR_HOST: `${BACKEND_HOST}:${ports.auth}`,
        FIRESTORE_EMULATOR_HOST: `${BACKEND_HOST}:${ports.firestore}`,
        // Without this, the SDK probes the cloud metadata address for credentials.
        METADATA_SERVER_DETECTION: 'none',
    };
}

export function createAdminApp(ports: BackendPorts, projectId: string = PROJECT_ID): App {
    Object.assign(process.env, getEmulatorEnvironment(ports));
    return initializeApp({projectId}, projectId);
}
