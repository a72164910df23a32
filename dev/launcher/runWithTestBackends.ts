import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {maxWorkers} from '../../jest.config';
import {runLauncher} from './runLauncher';
import {getTestBackendOptions, startBackends, TEST_DIRECTORY} from './startBackends';

const USAGE = `Usage: node --import tsx dev/launcher/runWithTestBackends.ts [--single] COMMAND [ARGUMENT...]
  --single  Start one backend instead of one for each Jest worker`;

runLauncher(async launcher => {
    const isSingle = process.argv[2] === '--single';
    const [command, ...args] = process.argv.slice(isSingle ? 3 : 2);
    if (command === undefined) {
        throw new Error(USAGE);
    }
    const backends = Array.from({length: isSingle ? 1 : maxWorkers}, (_, index) => getTestBackendOptions(index));
    await startBackends(launcher, backends);

    const child = spawn(command, args, {stdio: 'inherit'});
    launcher.registerCleanup(() => child.kill());
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
        console.error(`The emulators' logs are in ${TEST_DIRECTORY}`);
    }
    return exitCode ?? 1;
});
