import {HOUR_MS} from '../../entities/time';
import {type AppThunk} from '../types';
import {photoUrlsReceived, photoUrlsRequested, selectPendingPhotoKeys, selectPhotoUrls} from './photoUrlsSlice';

/** A new URL lasts at least 24 hours, so this tolerates a phone whose clock is wrong by half a day. */
const RENEWAL_MARGIN_MS = 12 * HOUR_MS;

/** Fetches the URLs of `objectKeys` that are missing or about to expire. After a failure, the next call tries again. */
export function loadPhotoUrls(objectKeys: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, {mediaStore}) => {
        const storedUrls = selectPhotoUrls(getState());
        const pendingKeys = selectPendingPhotoKeys(getState());
        const requestedKeys = objectKeys.filter(
            key => !pendingKeys.includes(key) && (storedUrls[key]?.expires_at_ms ?? 0) < Date.now() + RENEWAL_MARGIN_MS,
        );
        if (requestedKeys.length === 0) {
            return;
        }
        dispatch(photoUrlsRequested(requestedKeys));
        const entries = await Promise.all(
            requestedKeys.map(async key => [key, await mediaStore.urlFor(key).catch(() => null)]),
        );
        dispatch(
            photoUrlsReceived({
                requestedKeys,
                urlsByKey: Object.fromEntries(entries.filter(([, url]) => url !== null)),
            }),
        );
    };
}
