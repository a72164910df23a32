import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type DownloadUrl} from '../../services/mediaStore';
import {feedCacheRestored} from '../feed/feedCacheSlice';

interface PhotoUrlsState {
    urlsByKey: Record<string, DownloadUrl>;
    /** The object keys whose URL is being fetched. */
    pendingKeys: string[];
}

interface PhotoUrlsResult {
    requestedKeys: string[];
    /** Has no entry for a key that the user may not read. */
    urlsByKey: Record<string, DownloadUrl>;
}

const initialState: PhotoUrlsState = {urlsByKey: {}, pendingKeys: []};

export const photoUrlsSlice = createSlice({
    name: 'photoUrls',
    initialState,
    reducers: {
        photoUrlsRequested(state, {payload: objectKeys}: PayloadAction<string[]>) {
            state.pendingKeys.push(...objectKeys);
        },
        photoUrlsReceived(state, {payload: {requestedKeys, urlsByKey}}: PayloadAction<PhotoUrlsResult>) {
            state.pendingKeys = state.pendingKeys.filter(objectKey => !requestedKeys.includes(objectKey));
            Object.assign(state.urlsByKey, urlsByKey);
        },
    },
    extraReducers: builder =>
        builder.addCase(feedCacheRestored, (state, {payload: cards}) => {
            for (const {submission, cover_url} of cards) {
                if (submission.photos[0] !== undefined && cover_url !== null) {
                    state.urlsByKey[submission.photos[0].thumbnail_key] = cover_url;
                }
            }
        }),
    selectors: {
        selectPhotoUrls: state => state.urlsByKey,
        selectPendingPhotoKeys: state => state.pendingKeys,
    },
});

export const {photoUrlsReceived, photoUrlsRequested} = photoUrlsSlice.actions;
export const {selectPendingPhotoKeys, selectPhotoUrls} = photoUrlsSlice.selectors;
