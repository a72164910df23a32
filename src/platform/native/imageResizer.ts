import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {type ImageResizer} from '../imageResizer';

/** Added to the EXIF orientation, which both platforms apply to the pixels. */
const ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** The metadata includes the location at which the photo was taken. */
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
    async resizeImage(sourceUri, {maxDimensionPx, quality}) {
        const {uri, width, height, size} = await NativeImageResizer.createResizedImage(
            sourceUri,
            maxDimensionPx,
            maxDimensionPx,
            'JPEG',
            quality,
            ROTATION_DEGREES,
            OUTPUT_DIRECTORY,
            KEEPS_METADATA,
            {mode: 'contain', onlyScaleDown: true},
        );
        return {uri, width, height, byteCount: size};
    },
};
