import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {type BuildOptions, context, type Plugin} from 'esbuild';
import {BACKEND_HOST, type BackendPorts} from '../backend';
import {PROJECT_DIRECTORY} from '../directories';
import {workletsPlugin} from './workletsPlugin';

/** index.html holds the switches, and phone.html in a frame, so that the app's window has the size of a phone. */
const ENTRY_FILE_NAMES = ['index.html', 'index.ts', 'index.css', 'phone.html', 'phone.ts', 'phone.css'];

interface PreviewOptions {
    /** 0 selects a free port. */
    port: number;
    backendPorts: BackendPorts;
    /** Rebuilds when a source file changes. */
    shouldWatch: boolean;
}

interface PreviewServer {
    url: string;
    close(): Promise<void>;
}

/** Loads the @3x variant of an image, as Metro does for a phone. */
const imageScalePlugin: Plugin = {
    name: 'image-scale',
    setup(build) {
        build.onLoad({filter: /\.png$/}, async ({path}) => {
            const scaledPath = path.replace(/\.png$/, '@3x.png');
            return {contents: await readFile(existsSync(scaledPath) ? scaledPath : path), loader: 'dataurl'};
        });
    },
};

function getBuildOptions(backendPorts: BackendPorts, outputDirectory: string): BuildOptions {
    return {
        absWorkingDir: PROJECT_DIRECTORY,
        entryPoints: ENTRY_FILE_NAMES.map(fileName => join(__dirname, fileName)),
        outdir: outputDirectory,
        bundle: true,
        sourcemap: true,
        jsx: 'automatic',
        // The project's tsconfig.json leaves JSX for Metro to transform.
        tsconfigRaw: {},
        alias: {'react-native': 'react-native-web'},
        resolveExtensions: ['.web.js', '.web.ts', '.web.tsx', '.js', '.ts', '.tsx', '.json'],
        loader: {'.js': 'jsx', '.html': 'copy', '.jpg': 'file', '.ttf': 'file', '.wav': 'file'},
        define: {__DEV__: 'true', global: 'globalThis', BACKEND_PORTS: JSON.stringify(backendPorts)},
        // React Native's libraries expect this global.
        banner: {js: 'globalThis.process = {env: {}};'},
        plugins: [imageScalePlugin, workletsPlugin],
        logLevel: 'error',
    };
}

export async function startPreviewServer({port, backendPorts, shouldWatch}: PreviewOptions): Promise<PreviewServer> {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'sauteday-preview-'));
    const bundler = await context(getBuildOptions(backendPorts, outputDirectory));
    // A context rebuilds whenever it serves a file, so an empty one serves the output.
    const fileServer = await context({});

    async function closeServer(): Promise<void> {
        await Promise.all([bundler.dispose(), fileServer.dispose()]);
        await rm(outputDirectory, {recursive: true, force: true});
    }

    try {
        await bundler.rebuild();
        if (shouldWatch) {
            await bundler.watch();
        }
        const address = await fileServer.serve({host: BACKEND_HOST, port, servedir: outputDirectory});
        return {url: `http://${BACKEND_HOST}:${address.port}`, close: closeServer};
    } catch (error) {
        await closeServer();
        throw error;
    }
}
