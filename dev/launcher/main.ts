import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {BACKEND_HOST, DEV_PORTS, METRO_PORT} from '../backend';
import {PROJECT_DIRECTORY} from '../directories';
import {startPreviewServer} from '../preview/previewServer';
import {assertPortsFree} from './prerequisites';
import {type Launcher, runLauncher} from './runLauncher';
import {DEV_DIRECTORY, startDevBackend} from './startDevBackend';
import {startService} from './startService';

const PREVIEW_PORT = 8090;

function startMetro(launcher: Launcher): Promise<void> {
    return startService(launcher, {
        name: 'Metro',
        command: process.execPath,
        args: [
            'node_modules/react-native/cli.js',
            'start',
            `--host=${BACKEND_HOST}`,
            `--port=${METRO_PORT}`,
            '--no-interactive',
        ],
        workingDirectory: PROJECT_DIRECTORY,
        logPath: join(DEV_DIRECTORY, 'metro.log'),
        readyText: 'Welcome to Metro',
    });
}

runLauncher(async launcher => {
    const {values: dataOptions} = parseArgs({options: {reset: {type: 'boolean'}, empty: {type: 'boolean'}}});
    await assertPortsFree({preview: PREVIEW_PORT, Metro: METRO_PORT});
    // The backend starts alone: on two cores, the emulators time out when they compete with a bundler.
    await startDevBackend(launcher, dataOptions);

    console.log('Building the preview and starting Metro…');
    const [preview] = await Promise.all([
        startPreviewServer({port: PREVIEW_PORT, backendPorts: DEV_PORTS, shouldWatch: true}),
        startMetro(launcher),
    ]);
    launcher.registerCleanup(preview.close);

    console.log(`
Sautéday is running. Ctrl-C stops it and keeps the data.

  Preview   ${preview.url}
  Phone     npm run android, or npm run ios
  Logs      ${DEV_DIRECTORY}
`);
    // Only a signal or a failure ends the launcher.
    return new Promise(() => {});
});
