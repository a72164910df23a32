import {
    type CreateDownloadUrlsResult,
    type CreateUploadUrlResult,
    MAX_DOWNLOAD_KEY_COUNT,
    type MediaFile,
    type Photo,
    PHOTO_CONTENT_TYPE,
} from '../entities/photo';
import {type FileStore} from '../platform/fileStore';
import {callFunction} from './callable';
import {NetworkError} from './errors';
import {type FirebaseClient} from './firebase';

/** With `MAX_RETRY_DELAY_MS`, a stalled upload is repeated at most 28 s after its last progress. */
const UPLOAD_IDLE_TIMEOUT_MS = 20_000;

export interface DownloadUrl {
    url: string;
    expires_at_ms: number;
}

type UploadedObject = Pick<Photo, 'object_key' | 'width' | 'height'>;

export interface MediaStore {
    upload(file: MediaFile, key: string, onProgress?: (sentByteCount: number) => void): Promise<UploadedObject>;
    /** Resolves to null unless a submission that the user can read lists `key`. Calls in one tick share a request. */
    urlFor(key: string): Promise<DownloadUrl | null>;
    /** Deletes an upload that no submission lists. */
    remove(key: string): Promise<void>;
}

interface DownloadBatch {
    keys: Set<string>;
    result: Promise<CreateDownloadUrlsResult>;
}

/** Reaches the object store through URLs that the functions sign, so the phone holds none of its credentials. */
export function createMediaStore(firebase: FirebaseClient, fileStore: FileStore): MediaStore {
    let openBatch: DownloadBatch | null = null;

    function createBatch(): DownloadBatch {
        const keys = new Set<string>();
        const result = Promise.resolve().then(() => {
            openBatch = null;
            return callFunction<CreateDownloadUrlsResult>(firebase, 'createDownloadUrls', {object_keys: [...keys]});
        });
        return {keys, result};
    }

    return {
        async upload({name, byte_count, width, height}, key, onProgress) {
            const {upload_url} = await callFunction<CreateUploadUrlResult>(firebase, 'createUploadUrl', {
                object_key: key,
                content_length: byte_count,
            });
            const status = await fileStore.uploadFile(name, {
                url: upload_url,
                contentType: PHOTO_CONTENT_TYPE,
                idleTimeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
                onProgress,
            });
            if (status !== 200) {
                throw new NetworkError(`The upload of key ${key} ended with status ${status}`);
            }
            return {object_key: key, width, height};
        },
        async urlFor(key) {
            if (openBatch === null || openBatch.keys.size === MAX_DOWNLOAD_KEY_COUNT) {
                openBatch = createBatch();
            }
            openBatch.keys.add(key);
            const {urls_by_key, expires_at_ms} = await openBatch.result;
            const url = urls_by_key[key];
            return url === undefined ? null : {url, expires_at_ms};
        },
        remove: key => callFunction(firebase, 'deleteMediaObject', {object_key: key}),
    };
}
