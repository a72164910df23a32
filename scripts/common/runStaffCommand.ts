import {type App, initializeApp} from 'firebase-admin/app';
import {type Firestore, getFirestore} from 'firebase-admin/firestore';

/** Uses the emulators that the `*_EMULATOR_HOST` variables name, else the operator's default credentials. */
export function createStaffApp(): App {
    const projectId = process.env.GOOGLE_CLOUD_PROJECT;
    if (!projectId) {
        throw new Error('The environment variable GOOGLE_CLOUD_PROJECT is not set to the Firebase project id');
    }
    // Without this, the SDK probes the cloud metadata address for credentials.
    process.env.METADATA_SERVER_DETECTION ??= 'none';
    // The app has a name because importing the functions creates the default one.
    return initializeApp({projectId}, 'staff');
}

export function connectToFirestore(): Firestore {
    return getFirestore(createStaffApp());
}

/** Runs `main`. If it rejects, prints the message without a stack trace and sets the exit code to 1. */
export function runStaffCommand(main: () => Promise<void>): void {
    main().catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
}
