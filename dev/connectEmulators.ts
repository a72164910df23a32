import {type FirebaseOptions} from 'firebase/app';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {type FirebaseClient} from '../src/services/firebase';
import {BACKEND_HOST, type BackendPorts, PROJECT_ID} from './backend';

/** The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {apiKey: 'emulator', projectId: PROJECT_ID};

export function connectEmulators({auth, firestore, functions}: FirebaseClient, ports: BackendPorts): void {
    connectAuthEmulator(auth, `http://${BACKEND_HOST}:${ports.auth}`, {disableWarnings: true});
    connectFirestoreEmulator(firestore, BACKEND_HOST, ports.firestore);
    connectFunctionsEmulator(functions, BACKEND_HOST, ports.functions);
}
