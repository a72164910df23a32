import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {type Challenge, getChallengeRequestSchema} from '../../../src/entities/challenge';
import {type Callable, defineCallable} from '../common/callable';
import {parseChallengeDocument} from './parseChallengeDocument';

/** An unreleased challenge gets the same refusal as a missing one, so its id stays secret. */
export async function readReleasedChallenge(firestore: Firestore, challengeId: string): Promise<Challenge> {
    const snapshot = await firestore.doc(`challenges/${challengeId}`).get();
    const challenge = snapshot.exists ? parseChallengeDocument(snapshot) : null;
    if (challenge === null || challenge.release_at > Date.now()) {
        throw new HttpsError('not-found', `challenge_id ${challengeId} is not a released challenge`);
    }
    return challenge;
}

export function defineGetChallenge(firestore: Firestore): Callable<Challenge> {
    return defineCallable(firestore, getChallengeRequestSchema, (_caller, {challenge_id}) =>
        readReleasedChallenge(firestore, challenge_id),
    );
}
