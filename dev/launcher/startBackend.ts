import {execFileSync} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {APP_DOWNLOAD_URL, type BackendPorts, PROJECT_ID, TEST_PORTS} from '../backend';
import {LOCAL_DIRECTORY, PROJECT_DIRECTORY} from '../directories';
import {startMediaServer} from '../media/mediaServer';
import {getMediaEnvironment} from '../media/settings';
import {writeLocalSecret} from './localSecret';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import {type Launcher} from './runLauncher';
import {startService} from './startService';

interface BackendOptions {
    /** The Firebase configuration that declares the emulators' `ports`. */
    configFileName: string;
    ports: BackendPorts;
    /** Receives the logs and the data. */
    directory: string;
    /** Deletes the data of the previous run. */
    shouldReset: boolean;
    shouldExportOnExit: boolean;
    /** False starts only Auth and Firestore, so that no trigger runs and `ports.functions` stays free. */
    hasFunctions?: boolean;
}

export const TEST_BACKEND_OPTIONS: BackendOptions = {
    configFileName: 'firebase.test.json',
    ports: TEST_PORTS,
    directory: join(LOCAL_DIRECTORY, 'test'),
    shouldReset: true,
    shouldExportOnExit: false,
};

export function getBackendPaths(directory: string): Record<'logPath' | 'dataDirectory' | 'exportDirectory', string> {
    const dataDirectory = join(directory, 'data');
    return {
        logPath: join(directory, 'emulators.log'),
        dataDirectory,
        exportDirectory: join(dataDirectory, 'emulators'),
    };
}

async function startEmulators(launcher: Launcher, options: BackendOptions): Promise<void> {
    const {configFileName, ports, directory, shouldExportOnExit, hasFunctions = true} = options;
    const {logPath, exportDirectory} = getBackendPaths(directory);
    // The CLI finds the emulators to export through a file in TMPDIR that is named after the project alone.
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'sauteday-'));
    launcher.registerCleanup(() => rm(temporaryDirectory, {recursive: true, force: true}));
    await startService(launcher, {
        name: 'The Firebase emulators',
        command: 'firebase',
        args: [
            'emulators:start',
            `--config=${join(PROJECT_DIRECTORY, configFileName)}`,
            `--project=${PROJECT_ID}`,
            hasFunctions ? '--only=auth,firestore,functions' : '--only=auth,firestore',
            ...(shouldExportOnExit ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
        ],
        workingDirectory: directory,
        environment: {
            ...getMediaEnvironment(ports.media),
            APP_DOWNLOAD_URL,
            FUNCTIONS_DISCOVERY_TIMEOUT: '60',
            // The emulator starts another process for each concurrent call of a function, and keeps them all.
            FUNCTIONS_EMULATOR_PARALLEL: '1',
            METADATA_SERVER_DETECTION: 'none',
            NO_UPDATE_NOTIFIER: '1',
            TMPDIR: temporaryDirectory,
        },
        logPath,
        readyText: 'All emulators ready',
    });
    // The CLI reports that it is ready even when the functions throw on import.
    if ((await readFile(logPath, 'utf8')).includes('Failed to load function definition')) {
        throw new Error(`The functions failed to load. See ${logPath}`);
    }
}

/** Builds the functions, then runs the emulators and the media fake until `launcher` ends. */
export async function startBackend(launcher: Launcher, options: BackendOptions): Promise<void> {
    const {ports, directory, shouldReset} = options;
    assertEmulatorsInstalled();
    await assertPortsFree({...ports});
    execFileSync('npm', ['run', '--silent', 'build', '--workspace=functions'], {cwd: PROJECT_DIRECTORY, stdio: 'pipe'});
    writeLocalSecret(join(PROJECT_DIRECTORY, 'functions', '.secret.local'));

    const {dataDirectory} = getBackendPaths(directory);
    if (shouldReset) {
        await rm(dataDirectory, {recursive: true, force: true});
    }
    await mkdir(dataDirectory, {recursive: true});
    const mediaServer = await startMediaServer({port: ports.media, directory: join(dataDirectory, 'media')});
    launcher.registerCleanup(mediaServer.close);
    console.error('Starting the emulators…');
    await startEmulators(launcher, options);
}
