import {useEffect, useState} from 'react';
import {type Unsubscribe} from '../platform/subscription';
import {type RequestError} from '../services/errors';
import {type Observer} from '../services/firestoreListeners';
import {useIsScreenVisible} from './useIsScreenVisible';

export type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

interface Result<Data> {
    /** Undefined until the server's first snapshot. */
    data?: Data;
    error?: RequestError;
}

export interface Subscription<Data> extends Result<Data> {
    /** Subscribes again after an error. */
    retry: () => void;
}

/**
 * Runs a Firestore listener while the screen is visible, and keeps its last result while the screen is covered.
 * `subscribe` must be memoized: a new function discards the result. Null skips the listener.
 */
export function useSubscription<Data>(subscribe: Subscribe<Data> | null): Subscription<Data> {
    const isVisible = useIsScreenVisible();
    const [latest, setLatest] = useState<{source: Subscribe<Data>; result: Result<Data>} | null>(null);
    const result = latest?.source === subscribe ? latest.result : {};
    const hasFailed = result.error !== undefined;

    useEffect(() => {
        if (subscribe !== null && isVisible && !hasFailed) {
            return subscribe({
                onData: data => setLatest({source: subscribe, result: {data}}),
                onError: error => setLatest({source: subscribe, result: {error}}),
            });
        }
    }, [subscribe, isVisible, hasFailed]);

    return {...result, retry: () => setLatest(null)};
}
