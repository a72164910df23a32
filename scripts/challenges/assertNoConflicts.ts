import {type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {challengeSchema} from '../../src/entities/challenge';
import {getReleaseMs} from './challengeFileSchema';
import {type ChallengeFile} from './readChallengeFiles';

function* findDuplicates(
    file: ChallengeFile,
    files: ChallengeFile[],
    snapshots: QueryDocumentSnapshot[],
): Generator<string> {
    const {id, week_date} = file.content;
    for (const otherFile of files.slice(0, files.indexOf(file))) {
        if (otherFile.content.id === id) {
            yield `id: ${id} is also the id in ${otherFile.path}`;
        } else if (otherFile.content.week_date === week_date) {
            yield `week_date: ${week_date} is also the week in ${otherFile.path}`;
        }
    }
    for (const snapshot of snapshots) {
        const isReplaced = files.some(({content}) => content.id === snapshot.id);
        if (!isReplaced && snapshot.get('week_date') === week_date) {
            yield `week_date: ${week_date} is the week of the published challenge ${snapshot.id}`;
        }
    }
}

/** A released challenge stays released and keeps its week and steps, because cooks, timers and step notes refer to them. */
function* findBreakingChanges({content}: ChallengeFile, snapshots: QueryDocumentSnapshot[]): Generator<string> {
    const snapshot = snapshots.find(({id}) => id === content.id);
    const storedChallenge = challengeSchema.safeParse({...snapshot?.data(), id: content.id}).data;
    if (storedChallenge === undefined || storedChallenge.release_at > Date.now()) {
        return;
    }
    if (content.week_date !== storedChallenge.week_date) {
        yield `week_date: ${content.id} was released for ${storedChallenge.week_date}; publishing it for ${content.week_date} requires a new id`;
    } else if (getReleaseMs(content) > Date.now()) {
        yield `release_at: ${content.id} was released at ${new Date(storedChallenge.release_at).toISOString()}; a future release requires a new id`;
    }
    for (const [index, step] of storedChallenge.steps.entries()) {
        const newIndex = content.steps.findIndex(({id}) => id === step.id);
        if (newIndex !== index) {
            yield `steps: The released step ${step.id} ${newIndex === -1 ? 'is missing' : 'has moved'}; keep it at index ${index} and change its text`;
        }
    }
}

/** Throws with one line for each conflict among `files`, or with the stored challenges in `snapshots`. */
export function assertNoConflicts(files: ChallengeFile[], snapshots: QueryDocumentSnapshot[]): void {
    const errorLines = files.flatMap(file => {
        const messages = [...findDuplicates(file, files, snapshots), ...findBreakingChanges(file, snapshots)];
        return messages.map(message => `${file.path}: ${message}`);
    });
    if (errorLines.length > 0) {
        throw new Error(errorLines.join('\n'));
    }
}
