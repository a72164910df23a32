import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import {getRetryDelayMs} from '../entities/retry';
import {type KeyValueStorage} from '../platform/storage';

/**
 * Retries a failed save instead of reporting it, because Auth drops its user when a save rejects at launch, although
 * the stored refresh token is still valid.
 */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
    const retryTimeoutIdsByKey = new Map<string, ReturnType<typeof setTimeout>>();

    function saveItem(key: string, value: string, attemptNumber: number): void {
        clearTimeout(retryTimeoutIdsByKey.get(key));
        try {
            storage.setItem(key, value);
        } catch (error) {
            console.warn(`Saving the Auth key ${key} failed`, error);
            const timeoutId = setTimeout(() => saveItem(key, value, attemptNumber + 1), getRetryDelayMs(attemptNumber));
            retryTimeoutIdsByKey.set(key, timeoutId);
        }
    }

    return getReactNativePersistence({
        getItem: async key => storage.getItem(key),
        setItem: async (key, value) => saveItem(key, value, 1),
        async removeItem(key) {
            clearTimeout(retryTimeoutIdsByKey.get(key));
            storage.removeItem(key);
        },
    });
}
