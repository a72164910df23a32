import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {timestampSchema} from '../../src/entities/document';
import {type ChallengeFile} from './readChallengeFiles';

/** Reads the stored challenge of each file. Rejects if one is missing or released. Writes nothing. */
export function readUnreleasedChallenges(firestore: Firestore, files: ChallengeFile[]): Promise<DocumentSnapshot[]> {
    return Promise.all(
        files.map(async ({path, content: {id}}) => {
            const snapshot = await firestore.doc(`challenges/${id}`).get();
            if (!snapshot.exists) {
                throw new Error(`${path}: id: ${id} is not published`);
            }
            if (timestampSchema.parse(snapshot.get('release_at')) <= Date.now()) {
                throw new Error(`${path}: id: ${id} is released, so it can be corrected but not withdrawn`);
            }
            return snapshot;
        }),
    );
}

/** Deletes the stored challenges of all of `files`, or of none. */
export async function withdrawChallengeFiles(firestore: Firestore, files: ChallengeFile[]): Promise<void> {
    const batch = firestore.batch();
    for (const snapshot of await readUnreleasedChallenges(firestore, files)) {
        batch.delete(snapshot.ref, {lastUpdateTime: snapshot.updateTime});
    }
    await batch.commit();
}
