import {checkAutolinking} from './autolinking';
import {buildBundle} from './bundle';
import {runCodegen} from './codegen';
import {PLATFORMS} from './constants';
import {compileBytecode} from './hermes';
import {checkReleaseContent} from './releaseContent';
import {readProjectModules} from './sourceMap';

console.log('Checking autolinking');
checkAutolinking();

console.log('Running codegen');
runCodegen();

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
