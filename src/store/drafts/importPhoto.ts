import {v4 as generateUuid} from 'uuid';
import {type DraftPhoto} from '../../entities/draft';
import {
    getPhotoKey,
    getThumbnailKey,
    MAX_PHOTO_BYTES,
    MAX_PHOTO_DIMENSION_PX,
    PHOTO_JPEG_QUALITY,
    THUMBNAIL_DIMENSION_PX,
    THUMBNAIL_JPEG_QUALITY,
} from '../../entities/photo';
import {type ImageResizer, type ResizedImage} from '../../platform/imageResizer';
import {type AppThunk, type SessionContext} from '../types';
import {savePhotoFile} from './photoFiles';

export type ImportFailure = 'not_an_image' | 'too_large' | 'not_saved';

type ImportResult = {photo: DraftPhoto} | {failure: ImportFailure};

interface ResizedImages {
    fullSize: ResizedImage;
    thumbnail: ResizedImage;
}

const FULL_SIZE_OPTIONS = {maxDimensionPx: MAX_PHOTO_DIMENSION_PX, quality: PHOTO_JPEG_QUALITY};
const THUMBNAIL_OPTIONS = {maxDimensionPx: THUMBNAIL_DIMENSION_PX, quality: THUMBNAIL_JPEG_QUALITY};

/** A small photo is resized too, because that removes its location. */
async function resizePhoto(imageResizer: ImageResizer, uri: string): Promise<ResizedImages> {
    const fullSize = await imageResizer.resizeImage(uri, FULL_SIZE_OPTIONS);
    return {fullSize, thumbnail: await imageResizer.resizeImage(fullSize.uri, THUMBNAIL_OPTIONS)};
}

async function savePhoto(
    context: SessionContext,
    cookId: string,
    {fullSize, thumbnail}: ResizedImages,
): Promise<DraftPhoto> {
    const object_key = getPhotoKey({user_id: context.userId, cook_id: cookId, photo_id: generateUuid()});
    const thumbnail_key = getThumbnailKey(object_key);
    const files_by_key = {
        [object_key]: await savePhotoFile(context, fullSize),
        [thumbnail_key]: await savePhotoFile(context, thumbnail),
    };
    return {object_key, thumbnail_key, width: fullSize.width, height: fullSize.height, files_by_key};
}

/** Converts the picker's file at `uri` to a photo and a thumbnail that stay on the phone. Never rejects. */
export function importPhoto(cookId: string, uri: string): AppThunk<Promise<ImportResult>> {
    return async (_dispatch, _getState, context) => {
        let images: ResizedImages;
        try {
            images = await resizePhoto(context.imageResizer, uri);
        } catch {
            // The resizer has no error code for a file that it cannot decode.
            return {failure: 'not_an_image'};
        }
        if (images.fullSize.byteCount > MAX_PHOTO_BYTES) {
            return {failure: 'too_large'};
        }
        try {
            return {photo: await savePhoto(context, cookId, images)};
        } catch (error) {
            console.error(`Saving the photo at uri ${uri} failed`, error);
            return {failure: 'not_saved'};
        }
    };
}
