import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, type Platform} from './constants';
import {runReactNativeCli} from './runCommand';

const ENTRY_FILES = {debug: 'dev/index.js', release: 'index.js'};

interface Bundle {
    bundlePath: string;
    sourceMapPath: string;
}

/** Builds a bundle with Metro. As in the Gradle and Xcode builds, it is not minified, because Hermes compiles it. */
export function buildBundle(platform: Platform, buildType: keyof typeof ENTRY_FILES): Bundle {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${buildType}.${platform}.bundle`);
    const sourceMapPath = `${bundlePath}.map`;

    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${ENTRY_FILES[buildType]}`,
        `--dev=${buildType === 'debug'}`,
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ]);
    return {bundlePath, sourceMapPath};
}
