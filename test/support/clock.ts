import {registerCleanup} from './cleanup';

/** Fakes `Date`, timeouts and intervals for the current test, starting at `now`. Sockets keep working. */
export function installFakeClock(now) {
    jest.useFakeTimers({
        now: new Date(now),
        doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
    });
    registerCleanup(() => jest.useRealTimers());
}
