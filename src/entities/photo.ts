import {z} from 'zod';
import {idSchema} from './document';
import {DAY_MS} from './time';

export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_DIMENSION_PX = 2048;
const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';

/** The longer side of the copy that cards and grids load. */
export const THUMBNAIL_DIMENSION_PX = 800;

export const PHOTO_JPEG_QUALITY = 85;
export const THUMBNAIL_JPEG_QUALITY = 70;

export const MAX_DOWNLOAD_KEY_COUNT = 100;
export const DOWNLOAD_URL_LIFETIME_MS = 2 * DAY_MS;

export const PHOTO_LIMIT_MESSAGE = `You can add up to ${MAX_PHOTO_COUNT} photos`;
export const PHOTO_SIZE_MESSAGE = `A photo can be up to ${MAX_PHOTO_MEGABYTES} MB`;

/** The prefix of every photo's object key. */
const PHOTO_KEY_PREFIX = 'users/';

const OBJECT_KEY_PATTERN = new RegExp(`^${PHOTO_KEY_PREFIX}([^/]+)/([^/]+)/([^/.]+)(?:\\.thumbnail)?\\.jpg$`);

const photoLocationSchema = z.object({user_id: idSchema, cook_id: idSchema, photo_id: idSchema});

export type PhotoLocation = z.infer<typeof photoLocationSchema>;

/** Returns the prefix of every object key of `userId`. */
export function getUserKeyPrefix(userId: string): string {
    return `${PHOTO_KEY_PREFIX}${userId}/`;
}

export function getPhotoKey({user_id, cook_id, photo_id}: PhotoLocation): string {
    return `${getUserKeyPrefix(user_id)}${cook_id}/${photo_id}.jpg`;
}

export function getThumbnailKey(photoKey: string): string {
    return photoKey.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Returns null unless `objectKey` is the key of a photo or of a thumbnail. */
export function parseObjectKey(objectKey: string): PhotoLocation | null {
    const [, user_id, cook_id, photo_id] = OBJECT_KEY_PATTERN.exec(objectKey) ?? [];
    return photoLocationSchema.safeParse({user_id, cook_id, photo_id}).data ?? null;
}

const objectKeySchema = z
    .string()
    .refine(objectKey => parseObjectKey(objectKey) !== null, 'The object key is not the key of a photo or a thumbnail');

const dimensionSchema = z.int().positive().max(MAX_PHOTO_DIMENSION_PX);

/** `width` and `height` are those of the upright, full-size photo. */
export const photoSchema = z
    .object({
        object_key: objectKeySchema,
        thumbnail_key: objectKeySchema,
        width: dimensionSchema,
        height: dimensionSchema,
    })
    .refine(photo => photo.thumbnail_key === getThumbnailKey(photo.object_key), {
        path: ['thumbnail_key'],
        message: 'thumbnail_key does not belong to object_key',
    });

/** The array index is a photo's position. The first photo is the cover. */
export const photoListSchema = z
    .array(photoSchema)
    .max(MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE)
    .refine(photos => new Set(photos.map(photo => photo.object_key)).size === photos.length, 'An object_key repeats');

export const createUploadUrlRequestSchema = z.object({
    object_key: objectKeySchema,
    content_length: z.int().positive().max(MAX_PHOTO_BYTES, PHOTO_SIZE_MESSAGE),
});

export const createDownloadUrlsRequestSchema = z.object({
    object_keys: z.array(objectKeySchema).max(MAX_DOWNLOAD_KEY_COUNT),
});

export const deleteMediaObjectRequestSchema = z.object({object_key: objectKeySchema});

export type Photo = z.infer<typeof photoSchema>;

/** A JPEG on the phone that awaits upload. */
export interface MediaFile {
    /** Its name in the `FileStore`. */
    name: string;
    width: number;
    height: number;
    byte_count: number;
}

export interface CreateUploadUrlResult {
    /** Accepts a PUT of exactly `content_length` bytes whose Content-Type is `PHOTO_CONTENT_TYPE`. */
    upload_url: string;
}

export interface CreateDownloadUrlsResult {
    /** Has no entry for a key that the caller cannot read. */
    urls_by_key: Record<string, string>;
    expires_at_ms: number;
}

/** Returns the keys of `photos` and of their thumbnails. */
export function getObjectKeys(photos: Photo[]): string[] {
    return photos.flatMap(photo => [photo.object_key, photo.thumbnail_key]);
}

/** Floors `nowMs` to the UTC day, so that a photo has one URL a day and image caches get hits. */
export function getDownloadSigningTimeMs(nowMs: number): number {
    return nowMs - (nowMs % DAY_MS);
}
