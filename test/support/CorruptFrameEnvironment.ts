import TimeoutClearingEnvironment from './TimeoutClearingEnvironment';

/** Limits the retries that `setUpCorruptFrameRecovery` enables to the tests in which it has seen a corrupt frame. */
export default class CorruptFrameEnvironment extends TimeoutClearingEnvironment {
    finalErrorsByTest = new Map();

    handleTestEvent({name, test}) {
        const {corruptFrameMessage} = this.global;
        if (name === 'test_start') {
            this.global.corruptFrameMessage = null;
            // Jest does not run a test that already has errors.
            test.errors.push(...(this.finalErrorsByTest.get(test) ?? []));
        } else if (name === 'test_done' && corruptFrameMessage !== null) {
            const result = test.errors.length > 0 ? 'failed' : 'passed';
            console.warn(`"${test.name}" ${result} after a corrupt frame from the emulator: ${corruptFrameMessage}`);
        } else if (name === 'test_done') {
            this.finalErrorsByTest.set(test, [...test.errors]);
        }
    }
}
