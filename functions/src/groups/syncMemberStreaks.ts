import {isDeepStrictEqual} from 'node:util';
import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {parseDocument} from '../../../src/entities/document';
import {streakSchema} from '../../../src/entities/streak';
import {getMembersReference} from './references';
import {setSummaryMember} from './summary';
import {type TransactionContext} from './transaction';

const TRIGGER_OPTIONS = {document: 'profiles/{user_id}', retry: true} as const;

/** Copies the stored streak, never an event's, so the order of events does not matter. */
async function copyStreak(context: TransactionContext, groupId: string, userId: string): Promise<void> {
    const {firestore, transaction} = context;
    const profile = await transaction.get(firestore.doc(`profiles/${userId}`));
    const member = await transaction.get(getMembersReference(firestore, groupId).doc(userId));
    if (profile.exists && member.exists) {
        const streak = parseDocument(streakSchema, profile);
        transaction.update(member.ref, streak);
        setSummaryMember(context, groupId, userId, streak.last_streak_week);
    }
}

/** Copies a changed streak to the user's member documents and to the summaries of their groups. */
export function defineSyncMemberStreaks(
    firestore: Firestore,
): ReturnType<typeof onDocumentUpdated<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentUpdated(TRIGGER_OPTIONS, async ({data, params: {user_id}}) => {
        if (
            !data ||
            isDeepStrictEqual(parseDocument(streakSchema, data.before), parseDocument(streakSchema, data.after))
        ) {
            return;
        }
        const account = await firestore.doc(`accounts/${user_id}`).get();
        for (const groupId of account.get('group_ids') ?? []) {
            await firestore.runTransaction(transaction => copyStreak({firestore, transaction}, groupId, user_id));
        }
    });
}
