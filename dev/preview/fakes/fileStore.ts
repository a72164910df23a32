import {type FileStore} from '../../../src/platform/fileStore';
import {sendUploadRequest} from '../../../src/platform/uploadRequest';

const CACHE_NAME = 'preview_files';
const MISSING_FILE_URI = 'blob:missing';

/** Keeps the files in Cache Storage, which survives a reload. It loads them first, because `getFileUri` is synchronous. */
export async function loadFileStore(): Promise<FileStore> {
    const cache = await caches.open(CACHE_NAME);
    const filesByName = new Map<string, {blob: Blob; uri: string}>();

    async function loadFile(fileName: string): Promise<void> {
        const blob = await (await cache.match(fileName))?.blob();
        if (blob !== undefined) {
            filesByName.set(fileName, {blob, uri: URL.createObjectURL(blob)});
        }
    }

    await Promise.all((await cache.keys()).map(({url}) => loadFile(new URL(url).pathname.slice(1))));
    return {
        async importFile(sourceUri, fileName) {
            await cache.put(fileName, new Response(await (await fetch(sourceUri)).blob()));
            await loadFile(fileName);
        },
        listFileNames: async () => [...filesByName.keys()],
        getFileUri: fileName => filesByName.get(fileName)?.uri ?? MISSING_FILE_URI,
        async deleteFile(fileName) {
            filesByName.delete(fileName);
            await cache.delete(fileName);
        },
        uploadFile: (fileName, request) => sendUploadRequest(filesByName.get(fileName)?.blob, request),
    };
}
