import {statSync} from 'node:fs';
import path from 'node:path';
import {buildBundle} from './bundle';
import {type Platform, PROJECT_DIRECTORY} from './constants';
import {runCommand} from './runCommand';

const COMPILER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

/** Compiles the bundle at `bundlePath` with the flags of an Android release build, and returns the bytecode's path. */
export function compileBytecode(bundlePath: string): string {
    const compilerPath = COMPILER_PATHS[process.platform];
    if (!compilerPath) {
        throw new Error(`hermes-compiler has no binary for process.platform ${process.platform}`);
    }
    const bytecodePath = `${bundlePath}.hbc`;
    const args = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath];
    runCommand(path.join(COMPILER_DIRECTORY, compilerPath), args);
    return bytecodePath;
}

/** Builds and compiles the release bundle of `platform`, and returns the size of its bytecode. */
export function measureHermesBytecodeBytes(platform: Platform): number {
    const {bundlePath} = buildBundle(platform, 'release');
    return statSync(compileBytecode(bundlePath)).size;
}
