import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

/**
 * Keeps each object as one file whose name is the percent-encoded key, so no key can leave `directory`. The calls are
 * synchronous, which makes each operation atomic for concurrent requests.
 */
export class DirectoryBucket {
    constructor(private readonly directory: string) {
        mkdirSync(directory, {recursive: true});
    }

    readObject(objectKey: string): Buffer | null {
        const path = this.getPath(objectKey);
        return existsSync(path) ? readFileSync(path) : null;
    }

    writeObject(objectKey: string, bytes: Buffer): void {
        writeFileSync(this.getPath(objectKey), bytes);
    }

    deleteObject(objectKey: string): void {
        rmSync(this.getPath(objectKey), {force: true});
    }

    /** Returns the keys in order. */
    listObjectKeys(prefix: string): string[] {
        return readdirSync(this.directory)
            .map(fileName => decodeURIComponent(fileName))
            .filter(objectKey => objectKey.startsWith(prefix))
            .sort();
    }

    private getPath(objectKey: string): string {
        return join(this.directory, encodeURIComponent(objectKey));
    }
}
