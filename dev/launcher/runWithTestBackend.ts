import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runLauncher} from './runLauncher';
import {getBackendPaths, startBackend, TEST_BACKEND_OPTIONS} from './startBackend';

runLauncher(async launcher => {
    const [command, ...args] = process.argv.slice(2);
    if (command === undefined) {
        throw new Error('Usage: node --import tsx dev/launcher/runWithTestBackend.ts COMMAND [ARGUMENT...]');
    }
    await startBackend(launcher, TEST_BACKEND_OPTIONS);

    const child = spawn(command, args, {stdio: 'inherit'});
    launcher.registerCleanup(() => child.kill());
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
        console.error(`The emulators' output is in ${getBackendPaths(TEST_BACKEND_OPTIONS.directory).logPath}`);
    }
    return exitCode ?? 1;
});
