import {type MediaClient} from '../../functions/src/media/MediaClient';

/** Small, so that tests with a few objects cross a page boundary. */
const LIST_PAGE_SIZE = 3;

/** An in-memory object store. Make a method fail with `jest.spyOn`. */
export class FakeMediaClient implements MediaClient {
    readonly publicImages = new Map();
    private readonly modifiedAtMsByKey = new Map();

    /** Stores objects as if a phone had uploaded them at `modifiedAtMs`. */
    addObjects(objectKeys, modifiedAtMs = Date.now()) {
        objectKeys.forEach(objectKey => this.modifiedAtMsByKey.set(objectKey, modifiedAtMs));
    }

    /** Returns the keys in the photo bucket, sorted. */
    getObjectKeys() {
        return [...this.modifiedAtMsByKey.keys()].sort();
    }

    clear() {
        this.modifiedAtMsByKey.clear();
        this.publicImages.clear();
    }

    async signUploadUrl(objectKey, contentLength) {
        return `https://media.test/photos/${objectKey}?length=${contentLength}`;
    }

    async signDownloadUrl(objectKey, signedAtMs) {
        return `https://media.test/photos/${objectKey}?signed_at=${signedAtMs}`;
    }

    async hasObject(objectKey) {
        return this.modifiedAtMsByKey.has(objectKey);
    }

    async *listObjects(prefix) {
        const objects = this.getObjectKeys()
            .filter(objectKey => objectKey.startsWith(prefix))
            .map(objectKey => ({objectKey, modifiedAtMs: this.modifiedAtMsByKey.get(objectKey)}));
        while (objects.length > 0) {
            yield objects.splice(0, LIST_PAGE_SIZE);
        }
    }

    async deleteObject(objectKey) {
        this.modifiedAtMsByKey.delete(objectKey);
    }

    async putPublicImage(objectKey, jpegBytes) {
        this.publicImages.set(objectKey, jpegBytes);
        return this.getPublicUrl(objectKey);
    }

    getPublicUrl(objectKey) {
        return `https://media.test/public/${objectKey}`;
    }
}
