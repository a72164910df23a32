/** Synchronous storage that outlasts the process. */
export interface KeyValueStorage {
    getItem(key: string): string | null;
    /** Throws when `value` is not stored. */
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
}
