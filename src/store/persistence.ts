import {migrateSlice, STORED_STATE_VERSION, type StoredSlice} from '../migrations/storedState';
import {type KeyValueStorage} from '../platform/storage';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {subscribeToState} from './observers';
import {PERSISTED_SLICE_NAMES, type RootState} from './rootReducer';
import {type AppStore, type SessionContext} from './types';

/** A slice that has been renamed keeps the key under which phones have stored it. */
const STORAGE_NAMES: Record<string, string> = {challengeCache: 'recipes', challengeSettings: 'recipeSettings'};

function getStorageKey(userId: string, sliceName: string): string {
    return `users/${userId}/${STORAGE_NAMES[sliceName] ?? sliceName}`;
}

export function saveSlice(storage: KeyValueStorage, userId: string, sliceName: string, state: unknown): void {
    const storedSlice: StoredSlice = {version: STORED_STATE_VERSION, state};
    storage.setItem(getStorageKey(userId, sliceName), JSON.stringify(storedSlice));
}

export function loadStoredState(storage: KeyValueStorage, userId: string): Partial<RootState> {
    const entries = PERSISTED_SLICE_NAMES.flatMap(sliceName => {
        const json = storage.getItem(getStorageKey(userId, sliceName));
        return json === null ? [] : [[sliceName, migrateSlice(sliceName, JSON.parse(json))]];
    });
    return Object.fromEntries(entries);
}

export function deleteStoredState(storage: KeyValueStorage, userId: string): void {
    PERSISTED_SLICE_NAMES.forEach(sliceName => storage.removeItem(getStorageKey(userId, sliceName)));
}

/** Saves each persisted slice synchronously whenever it changes, so that a kill loses nothing. */
export function startPersistence(store: AppStore, {storage, userId}: SessionContext): Unsubscribe {
    const unsubscribes = PERSISTED_SLICE_NAMES.map(sliceName =>
        subscribeToState(
            store,
            state => state[sliceName],
            sliceState => saveSlice(storage, userId, sliceName, sliceState),
        ),
    );
    return combineUnsubscribes(...unsubscribes);
}
