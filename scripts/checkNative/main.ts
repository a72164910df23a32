import path from 'node:path';
import {checkAutolinking} from './autolinking';
import {buildBundle} from './bundle';
import {OUTPUT_DIRECTORY, PLATFORMS} from './constants';
import {compileBytecode} from './hermes';
import {checkReleaseContent} from './releaseContent';
import {runReactNativeCli} from './runCommand';
import {readProjectModules} from './sourceMap';

console.log('Checking autolinking');
checkAutolinking();

console.log('Running codegen');
// Fails if the spec of a library's native interface does not parse.
runReactNativeCli(['codegen', '--platform=all', `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`]);

console.log('Building the android debug bundle');
buildBundle('android', 'debug');

for (const platform of PLATFORMS) {
    console.log(`Building and checking the ${platform} release bundle`);
    const {bundlePath, sourceMapPath} = buildBundle(platform, 'release');
    checkReleaseContent(readProjectModules(sourceMapPath));

    console.log(`Compiling the ${platform} release bundle with Hermes`);
    compileBytecode(bundlePath);
}

console.log('All native checks passed');
