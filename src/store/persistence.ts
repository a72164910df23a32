import {getRetryDelayMs} from '../entities/retry';
import {migrateSlice, STORED_STATE_VERSION, type StoredSlice, storedSliceSchema} from '../migrations/storedState';
import {type KeyValueStorage} from '../platform/storage';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {subscribeToState} from './observers';
import {PERSISTED_SLICE_NAMES, type RootState} from './rootReducer';
import {selectStorageStatus, storageStatusChanged} from './storageStatusSlice';
import {type AppStore, type SessionContext} from './types';

/** A slice that has been renamed keeps the key under which phones have stored it. */
const STORAGE_NAMES: Record<string, string> = {challengeCache: 'recipes', challengeSettings: 'recipeSettings'};

/** A slice that version 2 split off is migrated from the slice that held its fields in version 1. */
const VERSION_1_SLICE_NAMES: Record<string, string> = {challengeRefresh: 'challenges'};

/** Matches a stored write queue up to the end of its last whole job that is waiting to be sent. */
const WHOLE_JOBS_PATTERN = /^.*"error":null\}/s;

function getStorageKey(userId: string, sliceName: string): string {
    return `users/${userId}/${STORAGE_NAMES[sliceName] ?? sliceName}`;
}

/** Writes nothing when the storage already holds `state`. */
export function saveSlice(storage: KeyValueStorage, userId: string, sliceName: string, state: unknown): void {
    const key = getStorageKey(userId, sliceName);
    const json = JSON.stringify({version: STORED_STATE_VERSION, state} satisfies StoredSlice);
    if (storage.getItem(key) !== json) {
        storage.setItem(key, json);
    }
}

function readVersion1Slice(storage: KeyValueStorage, userId: string, sliceName: string): string | null {
    const json = storage.getItem(getStorageKey(userId, VERSION_1_SLICE_NAMES[sliceName] ?? sliceName));
    return json?.startsWith('{"version":1,') ? json : null;
}

/** Returns undefined when `json` is damaged. */
function parseSlice(sliceName: string, json: string): unknown {
    try {
        return migrateSlice(sliceName, storedSliceSchema.parse(JSON.parse(json)));
    } catch (error) {
        console.warn(`The stored slice ${sliceName} is damaged`, error);
        return undefined;
    }
}

/** Returns the jobs that precede the cut in a truncated write queue, or undefined when there is none. */
function recoverWriteQueue(json: string): unknown {
    const match = WHOLE_JOBS_PATTERN.exec(json);
    return match === null ? undefined : parseSlice('writeQueue', `${match[0]}]}}`);
}

/** A damaged slice starts from its initial state, and `storageStatus` names it. */
export function loadStoredState(storage: KeyValueStorage, userId: string): Partial<RootState> {
    const state: Record<string, unknown> = {};
    const damagedSliceNames: string[] = [];
    for (const sliceName of PERSISTED_SLICE_NAMES) {
        const json = storage.getItem(getStorageKey(userId, sliceName)) ?? readVersion1Slice(storage, userId, sliceName);
        if (json === null) {
            continue;
        }
        state[sliceName] = parseSlice(sliceName, json);
        if (state[sliceName] === undefined) {
            damagedSliceNames.push(sliceName);
            state[sliceName] = sliceName === 'writeQueue' ? recoverWriteQueue(json) : undefined;
        }
    }
    return {...state, storageStatus: {damagedSliceNames, hasUnsavedChanges: false}};
}

export function deleteStoredState(storage: KeyValueStorage, userId: string): void {
    PERSISTED_SLICE_NAMES.forEach(sliceName => storage.removeItem(getStorageKey(userId, sliceName)));
}

/**
 * Saves each persisted slice synchronously whenever it changes, so that a kill loses nothing. A failed save never
 * throws into a dispatch: it is retried with backoff.
 */
export function startPersistence(store: AppStore, {signInItems = {}, storage, userId}: SessionContext): Unsubscribe {
    const {damagedSliceNames} = selectStorageStatus(store.getState());
    /** The saves that have not succeeded yet, by slice name or storage key. */
    const pendingSaves = new Map<string, () => void>();
    let failureCount = 0;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

    function addSliceSave(sliceName: keyof RootState): void {
        pendingSaves.set(sliceName, () => saveSlice(storage, userId, sliceName, store.getState()[sliceName]));
    }

    function runPendingSaves(): void {
        for (const [itemName, saveItem] of pendingSaves) {
            try {
                saveItem();
                pendingSaves.delete(itemName);
            } catch (error) {
                console.warn(`Saving the item ${itemName} failed`, error);
            }
        }
        const hasUnsavedChanges = pendingSaves.size > 0;
        failureCount = hasUnsavedChanges ? failureCount + 1 : 0;
        clearTimeout(retryTimeoutId);
        if (hasUnsavedChanges) {
            retryTimeoutId = setTimeout(runPendingSaves, getRetryDelayMs(failureCount));
        }
        if (hasUnsavedChanges !== selectStorageStatus(store.getState()).hasUnsavedChanges) {
            store.dispatch(storageStatusChanged({hasUnsavedChanges}));
        }
    }

    function handleSliceChange(sliceName: keyof RootState): void {
        addSliceSave(sliceName);
        runPendingSaves();
    }

    Object.entries(signInItems).forEach(([key, value]) => pendingSaves.set(key, () => storage.setItem(key, value)));
    PERSISTED_SLICE_NAMES.filter(sliceName => damagedSliceNames.includes(sliceName)).forEach(addSliceSave);
    runPendingSaves();
    return combineUnsubscribes(
        ...PERSISTED_SLICE_NAMES.map(sliceName =>
            subscribeToState(
                store,
                state => state[sliceName],
                () => handleSliceChange(sliceName),
            ),
        ),
        () => clearTimeout(retryTimeoutId),
    );
}
