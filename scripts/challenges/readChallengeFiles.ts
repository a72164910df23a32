import {isUtf8} from 'node:buffer';
import {readFile, stat} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';
import sharp from 'sharp';
import {parse} from 'yaml';
import {z} from 'zod';
import {formatIssues} from '../../src/entities/document';
import {normalizeLine} from '../../src/entities/text';
import {type WeekDate} from '../../src/entities/week';
import {type ChallengeFileContent, challengeFileSchema} from './challengeFileSchema';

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
    const {size} = await stat(path);
    if (size > MAX_FILE_BYTES) {
        throw new Error(`The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}`);
    }
    const bytes = await readFile(path);
    if (!isUtf8(bytes)) {
        throw new Error('The file is not UTF-8 text; save it with the encoding UTF-8');
    }
    // The YAML parser takes neither a lone CR for a line break nor a pasted no-break space for a space.
    const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
    return challengeFileSchema.parse(
        parse(text, (_, value) => (typeof value === 'string' ? normalizeLine(value) : value)),
    );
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
    for (const path of paths) {
        try {
            files.push(await readChallengeFile(path));
        } catch (error) {
            const messages = error instanceof z.ZodError ? formatIssues(error) : [(error as Error).message];
            errorLines.push(...messages.map(message => `${path}: ${message}`));
        }
    }
    if (errorLines.length > 0) {
        throw new Error(errorLines.join('\n'));
    }
    return files;
}

/** Returns `file` moved to `weekDate`, with the default release time of that week. */
export function replaceWeekDate(file: ChallengeFile, weekDate: WeekDate): ChallengeFile {
    return {...file, content: {...file.content, week_date: weekDate, release_at: undefined}};
}
