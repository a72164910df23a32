import {type Migration} from '../storedState';

/** Upgrades version 1 to version 2. Each slice's step is in a file of this directory that is named after the slice. */
export const VERSION_2_MIGRATION: Migration = {};
