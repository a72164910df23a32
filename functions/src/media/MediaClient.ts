/** The server's access to the object store. Every method but `putPublicImage` uses the private photo bucket. */
export interface MediaClient {
    /** Returns a short-lived URL that accepts a PUT of a JPEG of exactly `contentLength` bytes. */
    signUploadUrl(objectKey: string, contentLength: number): Promise<string>;
    /** Returns a URL that expires `DOWNLOAD_URL_LIFETIME_MS` after `signedAtMs`. Equal arguments give equal URLs. */
    signDownloadUrl(objectKey: string, signedAtMs: number): Promise<string>;
    /** Rejects when the bucket is missing. */
    hasObject(objectKey: string): Promise<boolean>;
    /** Yields non-empty pages in key order. The caller may delete a page's objects before it takes the next. */
    listObjectKeys(prefix: string): AsyncIterable<string[]>;
    /** Resolves for a missing object too, and rejects when the bucket is missing. */
    deleteObject(objectKey: string): Promise<void>;
    /** Stores a JPEG in the public bucket and returns its URL. It is cached indefinitely, so new content needs a new key. */
    putPublicImage(objectKey: string, jpegBytes: Uint8Array): Promise<string>;
}
