import {HOUR_MS} from '../../entities/time';
import {api} from '../api';
import {type AppThunk} from '../types';
import {photoUrlsReceived, photoUrlsRequested, selectPendingPhotoKeys, selectPhotoUrls} from './photoUrlsSlice';

/** A new URL lasts at least 24 hours, so this tolerates a phone whose clock is wrong by half a day. */
const RENEWAL_MARGIN_MS = 12 * HOUR_MS;

const photoUrlsApi = api.injectEndpoints({
    endpoints: build => ({
        getPhotoUrls: build.query<null, string[]>({
            query:
                requestedKeys =>
                async ({dispatch, mediaStore}) => {
                    const entries = await Promise.all(
                        requestedKeys.map(async key => [key, await mediaStore.urlFor(key)]),
                    );
                    const urlsByKey = Object.fromEntries(entries.filter(([, url]) => url !== null));
                    dispatch(photoUrlsReceived({requestedKeys, urlsByKey}));
                },
        }),
    }),
});

/** Requests the URLs of `objectKeys` that are missing or about to expire. It stays subscribed, so a failure is retried. */
export function loadPhotoUrls(objectKeys: string[]): AppThunk {
    return (dispatch, getState) => {
        const storedUrls = selectPhotoUrls(getState());
        const pendingKeys = selectPendingPhotoKeys(getState());
        const requestedKeys = objectKeys.filter(
            key => !pendingKeys.includes(key) && (storedUrls[key]?.expires_at_ms ?? 0) < Date.now() + RENEWAL_MARGIN_MS,
        );
        if (requestedKeys.length > 0) {
            dispatch(photoUrlsRequested(requestedKeys));
            dispatch(photoUrlsApi.endpoints.getPhotoUrls.initiate(requestedKeys, {forceRefetch: true}));
        }
    };
}
