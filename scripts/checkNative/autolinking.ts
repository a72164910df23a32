import {readdirSync} from 'node:fs';
import path from 'node:path';
import packageManifest from '../../package.json';
import {type Platform, PLATFORMS, PROJECT_DIRECTORY} from './constants';
import {runReactNativeCli} from './runCommand';

/** The part of the output of `react-native config` that Gradle and CocoaPods link from. */
interface AutolinkingConfig {
    project: Partial<Record<Platform, object | null>>;
    dependencies: Record<string, {platforms: Partial<Record<Platform, object | null>>}>;
}

function hasNativeCode(packageName: string): boolean {
    const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
    return fileNames.some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));
}

/** Throws unless autolinking finds both native projects, and every dependency with native code for each of them. */
export function checkAutolinking(): void {
    const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
    const nativePackageNames = Object.keys(packageManifest.dependencies).filter(
        packageName => packageName !== 'react-native' && hasNativeCode(packageName),
    );

    for (const platform of PLATFORMS) {
        if (!config.project[platform]) {
            throw new Error(`Autolinking found no project for platform ${platform}`);
        }
        const unlinkedPackageNames = nativePackageNames.filter(
            packageName => !config.dependencies[packageName]?.platforms[platform],
        );
        if (unlinkedPackageNames.length > 0) {
            throw new Error(`Autolinking for platform ${platform} omits ${unlinkedPackageNames.join(', ')}`);
        }
    }
}
