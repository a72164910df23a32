import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {getFirestore} from 'firebase-admin/firestore';
import {migrateData} from '../../scripts/migrations/migrateData';
import {createAdminApp} from '../adminApp';
import {DEV_PORTS} from '../backend';
import {LOCAL_DIRECTORY} from '../directories';
import {ensureCurrentChallenge} from '../seed/challenges';
import {startCookAlong} from '../seed/cookAlong';
import {seedBackend} from '../seed/seedBackend';
import {type Launcher} from './runLauncher';
import {getBackendPaths, startBackends} from './startBackends';

export const DEV_DIRECTORY = join(LOCAL_DIRECTORY, 'dev');

interface DataOptions {
    /** Replaces the stored data with the seed. */
    reset?: boolean;
    /** Deletes the stored data and seeds nothing. */
    empty?: boolean;
}

export async function startDevBackend(launcher: Launcher, {reset, empty}: DataOptions): Promise<void> {
    const {dataDirectory, exportDirectory} = getBackendPaths(DEV_DIRECTORY);
    // Absent after an interrupted seed, whose partial data the emulators export too.
    const markerPath = join(dataDirectory, 'initialized');
    const shouldReset = reset || empty || ![markerPath, exportDirectory].every(existsSync);
    await startBackends(launcher, [{portOffset: 0, directory: DEV_DIRECTORY, shouldReset, shouldExportOnExit: true}]);

    const adminApp = createAdminApp(DEV_PORTS);
    const firestore = getFirestore(adminApp);
    if (!shouldReset) {
        await migrateData(adminApp, {isDryRun: false});
        await ensureCurrentChallenge(firestore, DEV_PORTS.media, Date.now());
    } else if (!empty) {
        console.log('Seeding…');
        await seedBackend(adminApp, DEV_PORTS);
    }
    await writeFile(markerPath, '');
    launcher.registerCleanup(await startCookAlong(firestore));
}
