import {join} from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');

/** Holds emulator data, logs and caches. Git ignores it. */
export const LOCAL_DIRECTORY = join(PROJECT_DIRECTORY, '.local');
