import {createHash} from 'node:crypto';
import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {type Challenge, challengeSchema} from '../../src/entities/challenge';
import {assertNoConflicts} from './assertNoConflicts';
import {getReleaseMs} from './challengeFileSchema';
import {type ChallengeFile} from './readChallengeFiles';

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
