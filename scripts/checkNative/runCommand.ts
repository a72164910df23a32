import {spawnSync} from 'node:child_process';
import {PROJECT_DIRECTORY} from './constants';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` in the project directory and returns its stdout. Throws with all of its output if it fails. */
export function runCommand(command: string, args: string[]): string {
    const {error, status, signal, stdout, stderr} = spawnSync(command, args, {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
        maxBuffer: MAX_OUTPUT_BYTES,
    });
    if (error) {
        throw error;
    }
    if (status !== 0) {
        throw new Error(`${command} ${args.join(' ')} exited with ${status ?? signal}\n${stdout}${stderr}`);
    }
    return stdout;
}

export function runReactNativeCli(args: string[]): string {
    return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
