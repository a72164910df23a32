import {type App, initializeApp} from 'firebase-admin/app';
import {type Firestore, getFirestore} from 'firebase-admin/firestore';

/** The options of all staff commands. */
const OPTION_NAMES = ['dry-run', 'first-week', 'json', 'withdraw'];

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

/** npm removes an option that has no "--" before it from the arguments, and sets an environment variable instead. */
function assertNoOptionConsumed(): void {
    const name = OPTION_NAMES.find(optionName => process.env[`npm_config_${optionName.replaceAll('-', '_')}`]);
    if (name !== undefined) {
        throw new Error(`Put "--" before --${name}, or npm does not pass it to the command. Nothing was changed.`);
    }
}

/** Runs `main`. If it rejects, prints the message without a stack trace and sets the exit code to 1. */
export async function runStaffCommand(main: () => Promise<void>): Promise<void> {
    try {
        assertNoOptionConsumed();
        await main();
    } catch (error) {
        console.error((error as Error).message);
        process.exitCode = 1;
    }
}
