import {execFileSync} from 'node:child_process';
import {DEV_PORTS, METRO_PORT} from '../backend';
import {findExecutable} from './prerequisites';
import {runLauncher} from './runLauncher';

// Makes 127.0.0.1 on each connected Android device reach the servers of `npm run dev`.
runLauncher(async () => {
    if (findExecutable('adb') === undefined) {
        throw new Error("adb is not on PATH. Add the Android SDK's platform-tools directory.");
    }
    const serialNumbers = execFileSync('adb', ['devices'], {encoding: 'utf8'}).match(/^\S+(?=\tdevice$)/gm);
    if (serialNumbers === null) {
        throw new Error('adb lists no device. Connect a phone or start an Android emulator.');
    }
    for (const serialNumber of serialNumbers) {
        for (const port of [...Object.values(DEV_PORTS), METRO_PORT]) {
            execFileSync('adb', ['-s', serialNumber, 'reverse', `tcp:${port}`, `tcp:${port}`]);
        }
    }
    return 0;
});
