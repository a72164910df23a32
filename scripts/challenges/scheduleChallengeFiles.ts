import {access, constants, readFile, writeFile} from 'node:fs/promises';
import {addWeeks, type WeekDate} from '../../src/entities/week';
import {replaceWeekDateInYaml} from './challengeYaml';
import {type ChallengeFile} from './readChallengeFiles';

/** Returns `file` moved to `weekDate`, with the default release time of that week. */
export function replaceWeekDate(file: ChallengeFile, weekDate: WeekDate): ChallengeFile {
    return {...file, content: {...file.content, week_date: weekDate, release_at: undefined}};
}

/**
 * Returns `files` in the order of their weeks, moved to consecutive weeks from `firstWeekDate`. Rejects if
 * `saveWeekDates` could not record that in one of them. Writes nothing.
 */
export async function scheduleChallengeFiles(
    files: ChallengeFile[],
    firstWeekDate: WeekDate,
): Promise<ChallengeFile[]> {
    for (const {path, content} of files) {
        if (content.release_at !== undefined) {
            throw new Error(`${path}: release_at: --first-week does not move ${content.release_at}; remove the field`);
        }
        await access(path, constants.W_OK);
    }
    return [...files]
        .sort((first, second) => first.content.week_date.localeCompare(second.content.week_date))
        .map((file, index) => replaceWeekDate(file, addWeeks(firstWeekDate, index)));
}

/** Writes the `week_date` of each file to its path, and changes nothing else there. */
export async function saveWeekDates(files: ChallengeFile[]): Promise<void> {
    for (const {path, content} of files) {
        await writeFile(path, replaceWeekDateInYaml(await readFile(path, 'utf8'), content.week_date));
    }
}
