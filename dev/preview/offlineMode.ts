import {getDeviceSettings, subscribeToDeviceSetting} from './deviceSettings';

/** A request for this URL ends in a network error without leaving the browser. */
const UNREACHABLE_URL = 'blob:offline';
const CACHED_IMAGE_KEY_PREFIX = 'preview_cached_image:';

/** Aborted when the phone goes offline, which ends the requests in flight. */
let connection = new AbortController();

/** The preview's own origin serves what a phone has in its bundle. */
function isBlocked(url: string | URL): boolean {
    const {origin, protocol} = new URL(url, location.href);
    return getDeviceSettings().isOffline && protocol.startsWith('http') && origin !== location.origin;
}

function interceptFetch(): void {
    const browserFetch = window.fetch;
    window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
        const request = new Request(input, init);
        return isBlocked(request.url)
            ? Promise.reject(new TypeError('Failed to fetch'))
            : browserFetch(request, {signal: AbortSignal.any([request.signal, connection.signal])});
    };
}

class InterceptedXmlHttpRequest extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
        super.open(method, isBlocked(url) ? UNREACHABLE_URL : url);
        connection.signal.addEventListener('abort', () => {
            if (this.readyState !== XMLHttpRequest.DONE) {
                this.abort();
                this.dispatchEvent(new ProgressEvent('error'));
            }
        });
    }
}

/** As with a phone's disk cache, a picture that has loaded once also loads offline. */
class InterceptedImage extends Image {
    override get src(): string {
        return this.getAttribute('src') ?? '';
    }

    override set src(url: string) {
        const cacheKey = CACHED_IMAGE_KEY_PREFIX + url.split('?')[0];
        this.setAttribute('src', isBlocked(url) && localStorage.getItem(cacheKey) === null ? UNREACHABLE_URL : url);
        if (url.startsWith('http')) {
            this.addEventListener('load', () => localStorage.setItem(cacheKey, ''));
        }
    }
}

/** Makes the setting `isOffline` cut the three browser APIs through which the app reaches the network. */
export function installOfflineMode(): void {
    interceptFetch();
    window.XMLHttpRequest = InterceptedXmlHttpRequest;
    window.Image = InterceptedImage;
    subscribeToDeviceSetting('isOffline', isOffline => {
        if (isOffline) {
            connection.abort(new TypeError('Failed to fetch'));
            connection = new AbortController();
        }
    });
}
