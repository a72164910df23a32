import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import {type KeyValueStorage} from '../platform/storage';

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
    return getReactNativePersistence({
        getItem: async key => storage.getItem(key),
        async setItem(key, value) {
            try {
                storage.setItem(key, value);
            } catch (error) {
                // Auth drops its user when a save rejects at launch, although the stored refresh token is still valid.
                console.warn(`Saving the Auth key ${key} failed`, error);
            }
        },
        removeItem: async key => storage.removeItem(key),
    });
}
