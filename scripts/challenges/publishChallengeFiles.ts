import {createHash} from 'node:crypto';
import {type Firestore, type QueryDocumentSnapshot, Timestamp} from 'firebase-admin/firestore';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {type Challenge, challengeSchema} from '../../src/entities/challenge';
import {DAY_MS} from '../../src/entities/time';
import {type ChallengeFileContent} from './challengeFileSchema';
import {type ChallengeFile} from './readChallengeFiles';

/** The default, 00:00 UTC on the Friday before `week_date`, precedes Saturday 08:00 in every time zone. */
function getReleaseMs({release_at, week_date}: ChallengeFileContent): number {
    return release_at === undefined ? Date.parse(week_date) - DAY_MS : Date.parse(release_at);
}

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

/** A released challenge stays released and keeps its steps, because cooks, timers and step notes refer to them. */
function* findBreakingChanges({content}: ChallengeFile, snapshots: QueryDocumentSnapshot[]): Generator<string> {
    const snapshot = snapshots.find(({id}) => id === content.id);
    const storedChallenge = challengeSchema.safeParse({...snapshot?.data(), id: content.id}).data;
    if (storedChallenge === undefined || storedChallenge.release_at > Date.now()) {
        return;
    }
    if (getReleaseMs(content) > Date.now()) {
        yield `id: ${content.id} was released for ${storedChallenge.week_date}; a future release requires a new id`;
    }
    for (const [index, step] of storedChallenge.steps.entries()) {
        const newIndex = content.steps.findIndex(({id}) => id === step.id);
        if (newIndex !== index) {
            yield `steps: The released step ${step.id} ${newIndex === -1 ? 'is missing' : 'has moved'}; keep it at index ${index} and change its text`;
        }
    }
}

function assertNoConflicts(files: ChallengeFile[], snapshots: QueryDocumentSnapshot[]): void {
    const errorLines = files.flatMap(file => {
        const messages = [...findDuplicates(file, files, snapshots), ...findBreakingChanges(file, snapshots)];
        return messages.map(message => `${file.path}: ${message}`);
    });
    if (errorLines.length > 0) {
        throw new Error(errorLines.join('\n'));
    }
}

/** Uploads a picture under a key with its hash, so that no cache serves a replaced picture. */
function uploadImage(mediaClient: MediaClient, challengeId: string, jpegBytes: Buffer): Promise<string> {
    const hash = createHash('sha256').update(jpegBytes).digest('hex').slice(0, 16);
    return mediaClient.putPublicImage(`challenges/${challengeId}-${hash}.jpg`, jpegBytes);
}

/** Uploads the pictures of `file` and returns its challenge, with their URLs. */
async function uploadChallengeImages(mediaClient: MediaClient, file: ChallengeFile): Promise<Challenge> {
    const {content} = file;
    const steps = await Promise.all(
        content.steps.map(async step => {
            const jpegBytes = file.jpegBytesByStepId.get(step.id);
            if (jpegBytes === undefined) {
                return step;
            }
            const url = await uploadImage(mediaClient, content.id, jpegBytes);
            return {...step, image: {url, description: step.image_description}};
        }),
    );
    return challengeSchema.parse({
        ...content,
        steps,
        release_at: getReleaseMs(content),
        hero_image_url: await uploadImage(mediaClient, content.id, file.jpegBytes),
    });
}

/** Rejects if `files` conflict with each other or with the stored challenges. Writes nothing. */
export async function checkChallengeFiles(firestore: Firestore, files: ChallengeFile[]): Promise<void> {
    assertNoConflicts(files, (await firestore.collection('challenges').get()).docs);
}

/** Writes all of `files` or none. A stored challenge with the same id is replaced. */
export async function publishChallengeFiles(
    firestore: Firestore,
    mediaClient: MediaClient,
    files: ChallengeFile[],
): Promise<void> {
    await checkChallengeFiles(firestore, files);
    const challenges = await Promise.all(files.map(file => uploadChallengeImages(mediaClient, file)));
    const collection = firestore.collection('challenges');
    await firestore.runTransaction(async transaction => {
        // Another editor may have published during the uploads.
        assertNoConflicts(files, (await transaction.get(collection)).docs);
        for (const {id, release_at, ...fields} of challenges) {
            transaction.set(collection.doc(id), {
                ...fields,
                release_at: Timestamp.fromMillis(release_at),
                updated_at: Timestamp.now(),
            });
        }
    });
}
