import {execFileSync} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {APP_DOWNLOAD_URL, getBackendPorts, getTestPortOffset, PROJECT_ID} from '../backend';
import {LOCAL_DIRECTORY, PROJECT_DIRECTORY} from '../directories';
import {startMediaServer} from '../media/mediaServer';
import {getMediaEnvironment} from '../media/settings';
import {writeEmulatorConfig} from './emulatorConfig';
import {writeLocalSecret} from './localSecret';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import {type Launcher} from './runLauncher';
import {startService} from './startService';

/** Node's default inspector port. */
const INSPECTOR_PORT = 9229;

interface BackendOptions {
    /** Added to each port of `firebase.json`. */
    portOffset: number;
    /** Receives the logs and the data. */
    directory: string;
    /** Deletes the data of the previous run. */
    shouldReset: boolean;
    shouldExportOnExit: boolean;
    /** False starts only Auth and Firestore, so that no trigger runs and the functions' port stays free. */
    hasFunctions?: boolean;
}

export const TEST_DIRECTORY = join(LOCAL_DIRECTORY, 'test');

export function getTestBackendOptions(backendIndex: number): BackendOptions {
    return {
        portOffset: getTestPortOffset(backendIndex),
        directory: join(TEST_DIRECTORY, String(backendIndex)),
        shouldReset: true,
        shouldExportOnExit: false,
    };
}

export function getBackendPaths(directory: string): Record<'logPath' | 'dataDirectory' | 'exportDirectory', string> {
    const dataDirectory = join(directory, 'data');
    return {
        logPath: join(directory, 'emulators.log'),
        dataDirectory,
        exportDirectory: join(dataDirectory, 'emulators'),
    };
}

async function startEmulators(launcher: Launcher, options: BackendOptions): Promise<void> {
    const {portOffset, directory, shouldExportOnExit, hasFunctions = true} = options;
    const ports = getBackendPorts(portOffset);
    const {logPath, exportDirectory} = getBackendPaths(directory);
    // The CLI finds the emulators to export through a file in TMPDIR that is named after the project alone.
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'sauteday-'));
    launcher.registerCleanup(() => rm(temporaryDirectory, {recursive: true, force: true}));
    await startService(launcher, {
        name: 'The Firebase emulators',
        command: 'firebase',
        args: [
            'emulators:start',
            `--config=${await writeEmulatorConfig(directory, portOffset)}`,
            `--project=${PROJECT_ID}`,
            hasFunctions ? '--only=auth,firestore,functions' : '--only=auth,firestore',
            // Runs every function in one process. Otherwise each starts its own, which takes seconds and 130 MB.
            `--inspect-functions=${INSPECTOR_PORT + portOffset}`,
            ...(shouldExportOnExit ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
        ],
        workingDirectory: directory,
        environment: {
            ...getMediaEnvironment(ports.media),
            APP_DOWNLOAD_URL,
            FUNCTIONS_DISCOVERY_TIMEOUT: '60',
            METADATA_SERVER_DETECTION: 'none',
            NODE_OPTIONS: `--require=${JSON.stringify(require.resolve('./disableKeepAlive'))}`,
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

async function startBackend(launcher: Launcher, options: BackendOptions): Promise<void> {
    const ports = getBackendPorts(options.portOffset);
    const {dataDirectory} = getBackendPaths(options.directory);
    if (options.shouldReset) {
        await rm(dataDirectory, {recursive: true, force: true});
    }
    await mkdir(dataDirectory, {recursive: true});
    const mediaServer = await startMediaServer({port: ports.media, directory: join(dataDirectory, 'media')});
    launcher.registerCleanup(mediaServer.close);
    await startEmulators(launcher, options);
}

/** Builds the functions, then runs the emulators and the media fake of each backend until `launcher` ends. */
export async function startBackends(launcher: Launcher, backends: BackendOptions[]): Promise<void> {
    assertEmulatorsInstalled();
    await Promise.all(backends.map(({portOffset}) => assertPortsFree({...getBackendPorts(portOffset)})));
    execFileSync('npm', ['run', '--silent', 'build', '--workspace=functions'], {cwd: PROJECT_DIRECTORY, stdio: 'pipe'});
    writeLocalSecret(join(PROJECT_DIRECTORY, 'functions', '.secret.local'));
    console.error('Starting the emulators…');
    await Promise.all(backends.map(options => startBackend(launcher, options)));
}
