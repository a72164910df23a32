import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {delimiter, join} from 'node:path';
import {BACKEND_HOST} from '../backend';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
    const directories = (process.env.PATH ?? '').split(delimiter);
    return names.flatMap(name => directories.map(directory => join(directory, name))).find(existsSync);
}

export function getChromiumPath(): string {
    const path = process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser');
    if (path === undefined || !existsSync(path)) {
        throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
    }
    return path;
}

export function assertEmulatorsInstalled(): void {
    // macOS has a `java` on PATH even when no runtime is installed.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
    }
    if (findExecutable('firebase') === undefined) {
        throw new Error('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14.27');
    }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
    for (const [name, port] of Object.entries(portsByName)) {
        const server = createServer().listen(port, BACKEND_HOST);
        await once(server, 'listening').catch(() => {
            throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it and try again.`);
        });
        server.close();
    }
}
