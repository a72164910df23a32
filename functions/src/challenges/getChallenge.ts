import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {type Challenge, getChallengeRequestSchema} from '../../../src/entities/challenge';
import {type Callable, defineCallable} from '../common/callable';
import {parseChallengeDocument} from './parseChallengeDocument';

/** Returns a whole challenge. An unreleased one gets the same refusal as a missing one, so its id stays secret. */
export function defineGetChallenge(firestore: Firestore): Callable<Challenge> {
    return defineCallable(firestore, getChallengeRequestSchema, async (_caller, {challenge_id}) => {
        const snapshot = await firestore.doc(`challenges/${challenge_id}`).get();
        const challenge = snapshot.exists ? parseChallengeDocument(snapshot) : null;
        if (challenge === null || challenge.release_at > Date.now()) {
            throw new HttpsError('not-found', `challenge_id ${challenge_id} is not a released challenge`);
        }
        return challenge;
    });
}
