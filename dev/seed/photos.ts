import sharp from 'sharp';
import {
    type CreateUploadUrlResult,
    getPhotoKey,
    getThumbnailKey,
    type Photo,
    PHOTO_CONTENT_TYPE,
    THUMBNAIL_DIMENSION_PX,
} from '../../src/entities/photo';
import {type FirebaseClient} from '../../src/services/firebase';
import {LOGIN_IDS} from '../testLogins/testLogins';
import {type SeedSubmission} from './data/submissions';
import {callSeedFunction, getCookId, type SeedContext} from './seedContext';

const PHOTO_SIZE = {width: 1200, height: 900};

/** Returns a picture whose zoom, mirroring and brightness depend on `variantIndex`. */
function cropPicture(jpegBytes: Buffer, variantIndex: number): Promise<Buffer> {
    const zoom = 1 + 0.15 * ((variantIndex * 3 + 2) % 5);
    const width = Math.round(PHOTO_SIZE.width * zoom);
    const height = Math.round(PHOTO_SIZE.height * zoom);
    return sharp(jpegBytes)
        .resize(width, height)
        .extract({
            left: Math.round((width - PHOTO_SIZE.width) / 2),
            top: Math.round((height - PHOTO_SIZE.height) / 2),
            ...PHOTO_SIZE,
        })
        .flop(variantIndex % 2 === 1)
        .flip(variantIndex % 4 >= 2)
        .modulate({brightness: 0.96 + 0.04 * (variantIndex % 3)})
        .toBuffer();
}

async function uploadObject(client: FirebaseClient, objectKey: string, bytes: Buffer): Promise<void> {
    const {upload_url} = await callSeedFunction<CreateUploadUrlResult>(client, 'createUploadUrl', {
        object_key: objectKey,
        content_length: bytes.length,
    });
    const response = await fetch(upload_url, {
        method: 'PUT',
        headers: {'Content-Type': PHOTO_CONTENT_TYPE},
        body: new Uint8Array(bytes),
    });
    if (!response.ok) {
        throw new Error(`The upload of objectKey ${objectKey} failed with status ${response.status}`);
    }
}

/** Uploads a crop of the challenge's picture, and its thumbnail. */
export async function seedPhoto(
    context: SeedContext,
    {authorId, challengeId}: SeedSubmission,
    photoIndex: number,
): Promise<Photo> {
    const objectKey = getPhotoKey({
        user_id: authorId,
        cook_id: getCookId(authorId, challengeId),
        photo_id: `photo-${photoIndex}`,
    });
    const thumbnailKey = getThumbnailKey(objectKey);
    const variantIndex = LOGIN_IDS.indexOf(authorId) + photoIndex;
    const photoBytes = await cropPicture(context.challengeFiles[challengeId].jpegBytes, variantIndex);
    const thumbnailBytes = await sharp(photoBytes).resize(THUMBNAIL_DIMENSION_PX).toBuffer();
    await uploadObject(context.clients[authorId], objectKey, photoBytes);
    await uploadObject(context.clients[authorId], thumbnailKey, thumbnailBytes);
    return {object_key: objectKey, thumbnail_key: thumbnailKey, ...PHOTO_SIZE};
}
