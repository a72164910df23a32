import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

/** Resizes real images. `temporaryFiles` maps a URI to its bytes. */
export class FakeImageResizer {
    outputs = [];

    constructor(temporaryFiles) {
        this.temporaryFiles = temporaryFiles;
    }

    resizeImage = jest.fn(async (sourceUri, {maxDimensionPx, quality}) => {
        const {data, info} = await sharp(this.temporaryFiles.get(sourceUri))
            .autoOrient()
            .resize(maxDimensionPx, maxDimensionPx, {fit: 'inside', withoutEnlargement: true})
            .jpeg({quality})
            .toBuffer({resolveWithObject: true});
        const uri = `file:///cache/${randomUUID()}.jpg`;
        this.temporaryFiles.set(uri, data);
        this.outputs.push({bytes: data, width: info.width, height: info.height});
        return {uri, width: info.width, height: info.height, byteCount: info.size};
    });
}
