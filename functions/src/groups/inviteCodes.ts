import {randomInt} from 'node:crypto';
import {parseDocument} from '../../../src/entities/document';
import {groupInviteSchema} from '../../../src/entities/group';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '../../../src/entities/inviteCode';
import {getInviteCodeReference, getInviteReference} from './references';
import {type TransactionContext} from './transaction';

function generateInviteCode(): string {
    const indexes = Array.from({length: INVITE_CODE_LENGTH}, () => randomInt(INVITE_CODE_ALPHABET.length));
    return indexes.map(index => INVITE_CODE_ALPHABET[index]).join('');
}

export async function readInviteCode({firestore, transaction}: TransactionContext, groupId: string): Promise<string> {
    return parseDocument(groupInviteSchema, await transaction.get(getInviteReference(firestore, groupId))).invite_code;
}

/** Gives the group a code that no group has. It reads and then writes, so call it before any other write. */
export async function assignInviteCode({firestore, transaction}: TransactionContext, groupId: string): Promise<string> {
    while (true) {
        const inviteCode = generateInviteCode();
        const snapshot = await transaction.get(getInviteCodeReference(firestore, inviteCode));
        if (!snapshot.exists) {
            transaction.create(snapshot.ref, {group_id: groupId});
            transaction.set(getInviteReference(firestore, groupId), {invite_code: inviteCode});
            return inviteCode;
        }
    }
}

/** Invalidates the group's code and returns its new one. Call it before any other write. */
export async function replaceInviteCode(context: TransactionContext, groupId: string): Promise<string> {
    const oldCode = await readInviteCode(context, groupId);
    const newCode = await assignInviteCode(context, groupId);
    context.transaction.delete(getInviteCodeReference(context.firestore, oldCode));
    return newCode;
}
