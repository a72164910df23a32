import {type Draft} from '../../entities/draft';
import {MAX_PHOTO_COUNT} from '../../entities/photo';
import {type PickerFailure, type PickerResult} from '../../platform/photoPicker';
import {type AppThunk, type SessionContext} from '../types';
import {draftStored} from './draftsSlice';
import {changeDraft} from './draftThunks';
import {type ImportFailure, importPhoto} from './importPhoto';

export type PhotoSource = 'camera' | 'library';

export type PhotoFailure = PickerFailure | ImportFailure | 'camera_denied' | 'too_many';

async function pickPhotos(
    {permissions, photoPicker}: SessionContext,
    source: PhotoSource,
    maxCount: number,
): Promise<PickerResult> {
    if (source === 'library') {
        return photoPicker.choosePhotos(maxCount);
    }
    const status = await permissions.requestPermission('camera');
    return status === 'granted' ? photoPicker.takePhoto() : {failure: 'permission_denied'};
}

/** Adds the photos that the user picks to `draft`. Resolves to the first failure, which does not stop the others. */
export function addDraftPhotos(draft: Draft, source: PhotoSource): AppThunk<Promise<PhotoFailure | null>> {
    return async (dispatch, _getState, context) => {
        // Android may kill the app while the camera is open. The stored draft then leads back to the form.
        dispatch(draftStored(draft));
        let remainingCount = MAX_PHOTO_COUNT - draft.photos.length;
        const selection = await pickPhotos(context, source, remainingCount);
        if ('failure' in selection) {
            return source === 'camera' && selection.failure === 'permission_denied'
                ? 'camera_denied'
                : selection.failure;
        }
        let failure: PhotoFailure | null = null;
        for (const uri of selection.uris) {
            if (remainingCount === 0) {
                return failure ?? 'too_many';
            }
            const result = await dispatch(importPhoto(draft.cook_id, uri));
            if ('failure' in result) {
                failure ??= result.failure;
            } else {
                remainingCount -= 1;
                dispatch(changeDraft(draft, ({photos}) => ({photos: [...photos, result.photo]})));
            }
        }
        return failure;
    };
}
