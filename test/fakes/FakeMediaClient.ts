import {type MediaClient} from '../../functions/src/media/MediaClient';

/** Small, so that tests with a few objects cross a page boundary. */
const LIST_PAGE_SIZE = 3;

/** An in-memory object store. Make a method fail with `jest.spyOn`. */
export class FakeMediaClient implements MediaClient {
    readonly publicImages = new Map();
    private readonly objectKeys = new Set();

    /** Stores objects as if a phone had uploaded them. */
    addObjects(objectKeys) {
        objectKeys.forEach(objectKey => this.objectKeys.add(objectKey));
    }

    /** Returns the keys in the photo bucket, sorted. */
    getObjectKeys() {
        return [...this.objectKeys].sort();
    }

    clear() {
        this.objectKeys.clear();
        this.publicImages.clear();
    }

    async signUploadUrl(objectKey, contentLength) {
        return `https://media.test/photos/${objectKey}?length=${contentLength}`;
    }

    async signDownloadUrl(objectKey, signedAtMs) {
        return `https://media.test/photos/${objectKey}?signed_at=${signedAtMs}`;
    }

    async hasObject(objectKey) {
        return this.objectKeys.has(objectKey);
    }

    async *listObjectKeys(prefix) {
        const objectKeys = this.getObjectKeys().filter(objectKey => objectKey.startsWith(prefix));
        while (objectKeys.length > 0) {
            yield objectKeys.splice(0, LIST_PAGE_SIZE);
        }
    }

    async deleteObject(objectKey) {
        this.objectKeys.delete(objectKey);
    }

    async putPublicImage(objectKey, jpegBytes) {
        this.publicImages.set(objectKey, jpegBytes);
        return `https://media.test/public/${objectKey}`;
    }
}
