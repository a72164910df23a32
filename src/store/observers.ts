import {shallowEqual} from 'react-redux';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {type RootState} from './rootReducer';
import {type AppStore} from './types';

/** Calls `listener` whenever the result of `selector` stops being shallowly equal to the previous one. */
export function subscribeToState<Value>(
    store: AppStore,
    selector: (state: RootState) => Value,
    listener: (value: Value) => void,
): Unsubscribe {
    let previousValue = selector(store.getState());
    return store.subscribe(() => {
        const value = selector(store.getState());
        if (!shallowEqual(value, previousValue)) {
            previousValue = value;
            listener(value);
        }
    });
}

/** Calls `listener` whenever `predicate` changes from false to true. */
export function subscribeToCondition(
    store: AppStore,
    predicate: (state: RootState) => boolean,
    listener: () => void,
): Unsubscribe {
    return subscribeToState(store, predicate, isTrue => {
        if (isTrue) {
            listener();
        }
    });
}

/** Calls `startEffect` whenever `predicate` is or becomes true, and its result when `predicate` becomes false. */
export function runEffectWhile(
    store: AppStore,
    predicate: (state: RootState) => boolean,
    startEffect: () => Unsubscribe,
): Unsubscribe {
    let stopEffect: Unsubscribe | undefined;

    function setIsRunning(isRunning: boolean): void {
        stopEffect?.();
        stopEffect = isRunning ? startEffect() : undefined;
    }

    setIsRunning(predicate(store.getState()));
    return combineUnsubscribes(subscribeToState(store, predicate, setIsRunning), () => setIsRunning(false));
}

/** Compares by content. The order of keys matters, so both values must be built by the same code. */
export function isSameJson(first: unknown, second: unknown): boolean {
    return JSON.stringify(first) === JSON.stringify(second);
}
