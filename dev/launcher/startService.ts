import {spawn} from 'node:child_process';
import {closeSync, openSync, readFileSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {type Launcher} from './runLauncher';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 20;

interface ServiceOptions {
    name: string;
    command: string;
    args: string[];
    workingDirectory: string;
    environment?: Record<string, string>;
    logPath: string;
    /** The service has started once its output contains this. */
    readyText: string;
}

function formatLogTail(logPath: string): string {
    const lines = readFileSync(logPath, 'utf8').trimEnd().split('\n');
    return [`The last lines of ${logPath}:`, ...lines.slice(-LOG_TAIL_LINE_COUNT)].join('\n');
}

/** Starts a process that runs until `launcher` ends. An earlier exit is reported as a failure, with its log. */
export async function startService(launcher: Launcher, options: ServiceOptions): Promise<void> {
    const {name, command, args, workingDirectory, environment, logPath, readyText} = options;
    const logDescriptor = openSync(logPath, 'w');
    const child = spawn(command, args, {
        cwd: workingDirectory,
        env: {...process.env, ...environment},
        stdio: ['ignore', logDescriptor, logDescriptor],
        // Keeps the terminal's Ctrl-C from the child: on a second SIGINT, the emulators exit without exporting.
        detached: true,
    });
    closeSync(logDescriptor);
    const closePromise = new Promise(resolve => child.on('close', resolve));
    child.on('error', launcher.reportFailure);
    child.on('exit', () => launcher.reportFailure(new Error(`${name} exited. ${formatLogTail(logPath)}`)));
    launcher.registerCleanup(() => {
        child.kill('SIGINT');
        return closePromise;
    });

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!readFileSync(logPath, 'utf8').includes(readyText)) {
        if (Date.now() > deadlineMs) {
            throw new Error(`${name} did not start within ${START_TIMEOUT_MS} ms. ${formatLogTail(logPath)}`);
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}
