import {isUtf8} from 'node:buffer';
import {readFile, stat} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';
import sharp from 'sharp';
import {type ChallengeFileContent} from './challengeFileSchema';
import {parseChallengeYaml} from './challengeYaml';

const MAX_FILE_BYTES = 100_000;
const MAX_IMAGE_PIXELS = 1200;
const JPEG_QUALITY = 82;

export interface ChallengeFile {
    path: string;
    content: ChallengeFileContent;
    /** The picture that `content.hero_image` names, resized and without metadata. */
    jpegBytes: Buffer;
    /** The same for each step that has an `image`. */
    jpegBytesByStepId: Map<string, Buffer>;
}

async function readContent(path: string): Promise<ChallengeFileContent> {
    const stats = await stat(path);
    if (!stats.isFile()) {
        throw new Error('The path is not a file; name the YAML files, as in content/challenges/*.yaml');
    }
    if (stats.size > MAX_FILE_BYTES) {
        throw new Error(`The file has ${stats.size} bytes; the limit is ${MAX_FILE_BYTES}`);
    }
    const bytes = await readFile(path);
    if (!isUtf8(bytes)) {
        throw new Error('The file is not UTF-8 text; save it with the encoding UTF-8');
    }
    return parseChallengeYaml(bytes.toString());
}

async function readImage(imagePath: string, fieldName: string): Promise<Buffer> {
    try {
        return await sharp(imagePath)
            .autoOrient()
            .resize(MAX_IMAGE_PIXELS, MAX_IMAGE_PIXELS, {fit: 'inside', withoutEnlargement: true})
            .flatten({background: 'white'})
            .jpeg({quality: JPEG_QUALITY})
            .toBuffer();
    } catch (error) {
        throw new Error(`${fieldName}: ${(error as Error).message}`);
    }
}

async function readChallengeFile(path: string): Promise<ChallengeFile> {
    const content = await readContent(path);
    const jpegBytes = await readImage(resolve(dirname(path), content.hero_image), 'hero_image');
    const jpegBytesByStepId = new Map<string, Buffer>();
    for (const [index, {id, image}] of content.steps.entries()) {
        if (image !== null) {
            jpegBytesByStepId.set(id, await readImage(resolve(dirname(path), image), `steps[${index}].image`));
        }
    }
    return {path, content, jpegBytes, jpegBytesByStepId};
}

/** Reads and validates every file. Rejects with one line for each fault, which names its file and field. */
export async function readChallengeFiles(paths: string[]): Promise<ChallengeFile[]> {
    const files: ChallengeFile[] = [];
    const errorLines: string[] = [];
    for (const path of new Set(paths)) {
        try {
            files.push(await readChallengeFile(path));
        } catch (error) {
            const messages = (error as Error).message.split('\n');
            errorLines.push(...messages.map(message => `${path}: ${message}`));
        }
    }
    if (errorLines.length > 0) {
        throw new Error(errorLines.join('\n'));
    }
    return files;
}

/** Returns "skillet-flatbread for 2027-03-06: Skillet flatbread". */
export function formatChallengeFile({content}: ChallengeFile): string {
    return `${content.id} for ${content.week_date}: ${content.title}`;
}
