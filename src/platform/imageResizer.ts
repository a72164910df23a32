interface ResizeOptions {
    /** The limit of the longer side. A smaller image is not enlarged. */
    maxDimensionPx: number;
    /** From 0 to 100. */
    quality: number;
}

export interface ResizedImage {
    /** A temporary file. */
    uri: string;
    width: number;
    height: number;
    byteCount: number;
}

export interface ImageResizer {
    /** Writes an upright JPEG without the source's metadata. Rejects when `uri` is not a readable image. */
    resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}
