import {PHOTO_CONTENT_TYPE} from '../../../src/entities/photo';
import {type ImageResizer} from '../../../src/platform/imageResizer';

/** `createImageBitmap` applies the EXIF orientation, and a canvas keeps no metadata. */
export const imageResizer: ImageResizer = {
    async resizeImage(uri, {maxDimensionPx, quality}) {
        const source = await createImageBitmap(await (await fetch(uri)).blob());
        const scale = Math.min(1, maxDimensionPx / Math.max(source.width, source.height));
        const width = Math.round(source.width * scale);
        const height = Math.round(source.height * scale);
        const canvas = new OffscreenCanvas(width, height);
        canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
        const blob = await canvas.convertToBlob({type: PHOTO_CONTENT_TYPE, quality: quality / 100});
        return {uri: URL.createObjectURL(blob), width, height, byteCount: blob.size};
    },
};
