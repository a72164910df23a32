import {join} from 'node:path';
import {type Firestore} from 'firebase-admin/firestore';
import {S3MediaClient} from '../../functions/src/media/S3MediaClient';
import {publishChallengeFiles} from '../../scripts/challenges/publishChallengeFiles';
import {type ChallengeFile, readChallengeFiles} from '../../scripts/challenges/readChallengeFiles';
import {replaceWeekDate} from '../../scripts/challenges/scheduleChallengeFiles';
import {addWeeks, getReleasedWeekDate} from '../../src/entities/week';
import {PROJECT_DIRECTORY} from '../directories';
import {getMediaSettings} from '../media/settings';

export const CURRENT_CHALLENGE_ID = 'shakshuka-with-feta';

/** One for each week, from next week backwards. */
const CHALLENGE_IDS = [
    'crisp-skinned-salmon',
    CURRENT_CHALLENGE_ID,
    'rosemary-focaccia',
    'pea-and-mint-risotto',
    'creme-brulee',
    'tarka-dal',
    'buttermilk-pancakes',
    'lemon-chicken-thighs',
    'mushroom-potstickers',
    'roasted-squash-soup',
    'cacio-e-pepe',
    'apple-tarte-tatin',
] as const;

export type ChallengeId = (typeof CHALLENGE_IDS)[number];

/** Reads the challenges, dated so that `CURRENT_CHALLENGE_ID` is the one that This Week shows at `nowMs`. */
export async function readSeedChallenges(nowMs: number): Promise<ChallengeFile[]> {
    const paths = CHALLENGE_IDS.map(id => join(PROJECT_DIRECTORY, 'content/challenges', `${id}.yaml`));
    const nextWeekDate = addWeeks(getReleasedWeekDate(nowMs), 1);
    return (await readChallengeFiles(paths)).map((file, index) =>
        replaceWeekDate(file, addWeeks(nextWeekDate, -index)),
    );
}

/** Publishes `files`, except those whose week belongs to a challenge that was published by hand. */
export async function publishSeedChallenges(
    firestore: Firestore,
    mediaPort: number,
    files: ChallengeFile[],
): Promise<void> {
    const challenges = firestore.collection('challenges');
    // The publisher refuses to move a released challenge to another week.
    await Promise.all(files.map(({content}) => challenges.doc(content.id).delete()));
    const occupiedWeekDates = (await challenges.get()).docs.map(snapshot => snapshot.get('week_date'));
    await publishChallengeFiles(
        firestore,
        new S3MediaClient(() => getMediaSettings(mediaPort)),
        files.filter(({content}) => !occupiedWeekDates.includes(content.week_date)),
    );
}

/** Dates the challenges from `nowMs` again if its week has none. */
export async function ensureCurrentChallenge(firestore: Firestore, mediaPort: number, nowMs: number): Promise<void> {
    const snapshot = await firestore
        .collection('challenges')
        .where('week_date', '==', getReleasedWeekDate(nowMs))
        .get();
    if (snapshot.empty) {
        await publishSeedChallenges(firestore, mediaPort, await readSeedChallenges(nowMs));
    }
}
