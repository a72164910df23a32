import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');
