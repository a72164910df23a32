import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import {type Plugin} from 'esbuild';
import {LOCAL_DIRECTORY, PROJECT_DIRECTORY} from '../directories';

const CACHE_DIRECTORY = join(LOCAL_DIRECTORY, 'babel-cache');

/** Matches a source that declares a worklet, or that calls an API whose callback becomes one. */
const WORKLET_PATTERN = /['"]worklet['"]|useAnimated|useDerivedValue|with(Timing|Spring|Decay|Repeat)|Gesture\./;

const lockfileHash = createHash('sha256').update(readFileSync(join(PROJECT_DIRECTORY, 'package-lock.json')));

async function transformWorklets(path: string, source: string): Promise<string> {
    const cachePath = join(CACHE_DIRECTORY, lockfileHash.copy().update(path).update(source).digest('hex'));
    if (!existsSync(cachePath)) {
        const result = await transformAsync(source, {
            filename: path,
            cwd: PROJECT_DIRECTORY,
            configFile: false,
            babelrc: false,
            parserOpts: {plugins: path.endsWith('.ts') ? [] : ['jsx']},
            presets: ['@babel/preset-typescript'],
            plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        // Several builds can run at once, and a rename is atomic.
        const temporaryPath = `${cachePath}.${process.pid}`;
        await mkdir(CACHE_DIRECTORY, {recursive: true});
        await writeFile(temporaryPath, result?.code ?? source);
        await rename(temporaryPath, cachePath);
    }
    return readFile(cachePath, 'utf8');
}

/** Runs the Babel plugin that Reanimated needs to find the values on which a worklet depends. */
export const workletsPlugin: Plugin = {
    name: 'worklets',
    setup(build) {
        build.onLoad({filter: /\.tsx?$|react-native-(reanimated|worklets|gesture|keyboard).*\.js$/}, async ({path}) => {
            const source = await readFile(path, 'utf8');
            return WORKLET_PATTERN.test(source)
                ? {contents: await transformWorklets(path, source), loader: 'jsx'}
                : undefined;
        });
    },
};
