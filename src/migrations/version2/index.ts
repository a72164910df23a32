import {type Migration} from '../storedState';
import {migrateDrafts} from './drafts';
import {migrateWriteQueue} from './writeQueue';

/** Upgrades version 1 to version 2. Each slice's step is in a file of this directory that is named after the slice. */
export const VERSION_2_MIGRATION: Migration = {
    drafts: migrateDrafts,
    writeQueue: migrateWriteQueue,
};
