const callbacks = [];

/** Runs `callback` after the current test. Callbacks run in reverse order of registration. */
export function registerCleanup(callback) {
    callbacks.push(callback);
}

afterEach(async () => {
    while (callbacks.length > 0) {
        await callbacks.pop()();
    }
});
