import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import {type KeyValueStorage} from '../platform/storage';

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
    return getReactNativePersistence({
        getItem: async key => storage.getItem(key),
        setItem: async (key, value) => storage.setItem(key, value),
        removeItem: async key => storage.removeItem(key),
    });
}
