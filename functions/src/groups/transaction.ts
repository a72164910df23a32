import {type Firestore, type Transaction} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {type Account} from '../../../src/entities/account';
import {parseDocument} from '../../../src/entities/document';
import {type Group, groupSchema} from '../../../src/entities/group';
import {type Profile, profileSchema} from '../../../src/entities/profile';
import {parseActiveAccount} from '../common/callable';
import {getGroupReference} from './references';

export interface TransactionContext {
    firestore: Firestore;
    transaction: Transaction;
}

/** Runs `handler` in a transaction that re-reads the account of `callerId`, so a concurrent deletion refuses it. */
export function runCallerTransaction<Result>(
    firestore: Firestore,
    callerId: string,
    handler: (context: TransactionContext, caller: Account) => Promise<Result>,
): Promise<Result> {
    return firestore.runTransaction(async transaction => {
        const caller = parseActiveAccount(await transaction.get(firestore.doc(`accounts/${callerId}`)));
        return handler({firestore, transaction}, caller);
    });
}

export async function readGroup({firestore, transaction}: TransactionContext, groupId: string): Promise<Group | null> {
    const snapshot = await transaction.get(getGroupReference(firestore, groupId));
    return snapshot.exists ? parseDocument(groupSchema, snapshot) : null;
}

export async function readProfile({firestore, transaction}: TransactionContext, userId: string): Promise<Profile> {
    return parseDocument(profileSchema, await transaction.get(firestore.doc(`profiles/${userId}`)));
}

export function requireOwner(group: Group, userId: string): void {
    if (group.owner_id !== userId) {
        throw new HttpsError('permission-denied', `user_id ${userId} is not the owner of group_id ${group.id}`);
    }
}

/** Throws `not-found` when the group does not exist, and `permission-denied` when `userId` is not its owner. */
export async function readOwnedGroup(context: TransactionContext, groupId: string, userId: string): Promise<Group> {
    const group = await readGroup(context, groupId);
    if (group === null) {
        throw new HttpsError('not-found', `group_id ${groupId} does not exist`);
    }
    requireOwner(group, userId);
    return group;
}
