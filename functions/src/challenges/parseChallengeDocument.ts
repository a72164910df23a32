import {type DocumentSnapshot} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {type Challenge, challengeSchema} from '../../../src/entities/challenge';
import {formatIssues} from '../../../src/entities/document';

/** Returns null for a malformed document, and logs its id and fields, so that it cannot hide the other challenges. */
export function parseChallengeDocument(snapshot: DocumentSnapshot): Challenge | null {
    const result = challengeSchema.safeParse({...snapshot.data(), id: snapshot.id});
    if (!result.success) {
        logger.error(`challenge_id ${snapshot.id} is malformed: ${formatIssues(result.error).join('; ')}`);
        return null;
    }
    return result.data;
}
