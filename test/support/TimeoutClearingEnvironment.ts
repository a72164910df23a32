import {TestEnvironment} from 'jest-environment-node';

/**
 * Clears a test file's pending timeouts when it ends, as the end of the app's process does on a phone. Firebase never
 * settles a request that is pending when its app is deleted, so the request's timeout would fire during a later file.
 */
export default class TimeoutClearingEnvironment extends TestEnvironment {
    timeoutIds = new Set();

    async setup() {
        await super.setup();
        this.global.setTimeout = (...args) => {
            const timeout = setTimeout(...args);
            // The number does not retain the callback.
            this.timeoutIds.add(Number(timeout));
            return timeout;
        };
    }

    async teardown() {
        this.timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
        await super.teardown();
    }
}
