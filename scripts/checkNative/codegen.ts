import path from 'node:path';
import {OUTPUT_DIRECTORY} from './constants';
import {runReactNativeCli} from './runCommand';

/** Generates the native interfaces of every library for both platforms. Throws if a library's spec does not parse. */
export function runCodegen(): void {
    runReactNativeCli(['codegen', '--platform=all', `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`]);
}
