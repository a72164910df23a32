import {z} from 'zod';
import {VERSION_2_MIGRATION} from './version2';

/** The functions that upgrade stored slices by one version, by slice name. A slice that is not listed is unchanged. */
export type Migration = Record<string, (sliceState: unknown) => unknown>;

export interface StoredSlice {
    version: number;
    state: unknown;
}

export const storedSliceSchema: z.ZodType<StoredSlice> = z.object({
    version: z.int().positive(),
    state: z.custom<object>(state => typeof state === 'object' && state !== null),
});

/** `MIGRATIONS[0]` upgrades version 1 to version 2. Append one whenever the shape of a persisted slice changes. */
const MIGRATIONS: Migration[] = [VERSION_2_MIGRATION];

export const STORED_STATE_VERSION = MIGRATIONS.length + 1;

/** Returns the state of `storedSlice` in the shape of the latest version. */
export function migrateSlice(
    sliceName: string,
    storedSlice: StoredSlice,
    migrations: Migration[] = MIGRATIONS,
): unknown {
    return migrations
        .slice(storedSlice.version - 1)
        .reduce((state, migration) => migration[sliceName]?.(state) ?? state, storedSlice.state);
}
