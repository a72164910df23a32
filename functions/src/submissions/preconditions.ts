import {type DocumentSnapshot} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {type Account} from '../../../src/entities/account';
import {type CompletedCook, cookSchema, isCompletedCook} from '../../../src/entities/cook';
import {parseDocument} from '../../../src/entities/document';
import {parseObjectKey} from '../../../src/entities/photo';
import {type Submission, type SubmissionErrorDetails, submissionSchema} from '../../../src/entities/submission';

export function createPreconditionError(message: string, details: SubmissionErrorDetails): HttpsError {
    return new HttpsError('failed-precondition', message, details);
}

/** Refuses a document of another user, and accepts a missing one. */
function assertOwner(snapshot: DocumentSnapshot, userId: string): void {
    if (snapshot.exists && snapshot.get('user_id') !== userId) {
        throw new HttpsError('permission-denied', `user_id ${userId} is not the owner of ${snapshot.ref.path}`);
    }
}

export function parseSubmission(snapshot: DocumentSnapshot): Submission | null {
    return snapshot.exists ? parseDocument(submissionSchema, snapshot) : null;
}

export function parseOwnSubmission(snapshot: DocumentSnapshot, userId: string): Submission | null {
    assertOwner(snapshot, userId);
    return parseSubmission(snapshot);
}

export function parseOwnCompletedCook(snapshot: DocumentSnapshot, userId: string): CompletedCook {
    assertOwner(snapshot, userId);
    const cook = snapshot.exists ? parseDocument(cookSchema, snapshot) : null;
    if (cook === null || !isCompletedCook(cook)) {
        throw createPreconditionError(`cook_id ${snapshot.id} is not completed`, {reason: 'cook_not_completed'});
    }
    return cook;
}

/**
 * Read `account` in the transaction that writes the submission, so that a concurrent leave cannot miss that submission.
 */
export function assertGroupMember(account: Account, groupIds: string[]): void {
    const refusedGroupIds = groupIds.filter(groupId => !account.group_ids.includes(groupId));
    if (refusedGroupIds.length > 0) {
        throw createPreconditionError(`user_id ${account.id} is not a member of group_ids ${refusedGroupIds}`, {
            reason: 'not_group_member',
            group_ids: refusedGroupIds,
        });
    }
}

export function assertKeysBelongToCook(objectKeys: string[], userId: string, cookId: string): void {
    for (const objectKey of objectKeys) {
        const location = parseObjectKey(objectKey);
        if (location?.user_id !== userId || location.cook_id !== cookId) {
            throw new HttpsError(
                'permission-denied',
                `object_key ${objectKey} does not belong to user_id ${userId} and cook_id ${cookId}`,
            );
        }
    }
}
