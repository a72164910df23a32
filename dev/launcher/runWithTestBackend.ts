import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {TEST_PORTS} from '../backend';
import {LOCAL_DIRECTORY} from '../directories';
import {runLauncher} from './runLauncher';
import {getBackendPaths, startBackend} from './startBackend';

const TEST_DIRECTORY = join(LOCAL_DIRECTORY, 'test');

runLauncher(async launcher => {
    const [command, ...args] = process.argv.slice(2);
    if (command === undefined) {
        throw new Error('Usage: node --import tsx dev/launcher/runWithTestBackend.ts COMMAND [ARGUMENT...]');
    }
    await startBackend(launcher, {
        configFileName: 'firebase.test.json',
        ports: TEST_PORTS,
        inspectorPort: 19230,
        directory: TEST_DIRECTORY,
        shouldReset: true,
        shouldExportOnExit: false,
    });

    const child = spawn(command, args, {stdio: 'inherit'});
    launcher.registerCleanup(() => child.kill());
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
        console.error(`The emulators' output is in ${getBackendPaths(TEST_DIRECTORY).logPath}`);
    }
    return exitCode ?? 1;
});
