import TimeoutClearingEnvironment from './TimeoutClearingEnvironment';

/** What gRPC reports when it reads a message's length or body from the wrong bytes. */
const CORRUPT_FRAME_PATTERN = /Received message larger than max|Response message parsing error/;

/**
 * Limits the retries that `setUpFirestoreLog` enables to tests in which the Firestore emulator corrupted a frame of a
 * listen stream (firebase-tools issue 8654), after which the SDK backs off for a minute.
 */
export default class CorruptFrameEnvironment extends TimeoutClearingEnvironment {
    finalErrorsByTest = new Map();

    handleTestEvent({name, test}) {
        if (name === 'test_start') {
            this.global.firestoreLog.length = 0;
            // Jest does not run a test that already has errors.
            test.errors.push(...(this.finalErrorsByTest.get(test) ?? []));
        } else if (name === 'test_done' && test.errors.length > 0) {
            const evidence = this.global.firestoreLog.find(message => CORRUPT_FRAME_PATTERN.test(message));
            if (evidence === undefined) {
                this.finalErrorsByTest.set(test, [...test.errors]);
            } else {
                console.warn(`"${test.name}" failed after a corrupt frame from the Firestore emulator: ${evidence}`);
            }
        }
    }
}
