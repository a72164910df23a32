import {Image} from 'react-native';
import {type Challenge, type ChallengeList} from '../entities/challenge';
import {callFunction} from './callable';
import {type FirebaseClient} from './firebase';

/** Resolves to the newest `limit` released challenges, or to all of them when `limit` is null. */
export function listChallenges(firebase: FirebaseClient, limit: number | null): Promise<ChallengeList> {
    return callFunction(firebase, 'listChallenges', {limit});
}

export function getChallenge(firebase: FirebaseClient, challengeId: string): Promise<Challenge> {
    return callFunction(firebase, 'getChallenge', {challenge_id: challengeId});
}

/** Loads the pictures into the platform's image cache. A picture that fails is loaded when it is displayed. */
export async function prefetchImages(urls: string[]): Promise<void> {
    await Promise.allSettled(urls.map(url => Image.prefetch(url)));
}
