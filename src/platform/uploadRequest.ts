export interface UploadRequest {
    url: string;
    contentType: string;
    timeoutMs: number;
    onProgress?: (sentByteCount: number) => void;
}

type RequestBody = Parameters<XMLHttpRequest['send']>[0];

/** PUTs `body`, and resolves to the HTTP status, or to 0 when there is no response. `fetch` reports no progress. */
export function sendUploadRequest(
    body: RequestBody,
    {url, contentType, timeoutMs, onProgress}: UploadRequest,
): Promise<number> {
    return new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', contentType);
        request.timeout = timeoutMs;
        request.upload.onprogress = event => onProgress?.(event.loaded);
        request.onloadend = () => resolve(request.status);
        request.send(body);
    });
}
