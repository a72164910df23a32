export interface UploadRequest {
    url: string;
    contentType: string;
    /** The longest time without progress. A limit on the whole request would never let a slow upload finish. */
    idleTimeoutMs: number;
    onProgress?: (sentByteCount: number) => void;
}

type RequestBody = Parameters<XMLHttpRequest['send']>[0];

/** PUTs `body`, and resolves to the HTTP status, or to 0 when there is no response. `fetch` reports no progress. */
export function sendUploadRequest(
    body: RequestBody,
    {url, contentType, idleTimeoutMs, onProgress}: UploadRequest,
): Promise<number> {
    return new Promise(resolve => {
        const request = new XMLHttpRequest();
        let timeoutId = setTimeout(() => request.abort(), idleTimeoutMs);
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', contentType);
        request.upload.onprogress = event => {
            clearTimeout(timeoutId);
            timeoutId = setTimeout(() => request.abort(), idleTimeoutMs);
            onProgress?.(event.loaded);
        };
        request.onloadend = () => {
            clearTimeout(timeoutId);
            resolve(request.status);
        };
        request.send(body);
    });
}
