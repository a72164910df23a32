import {
    type CollectionReference,
    type DocumentData,
    type DocumentReference,
    type DocumentSnapshot,
    type Firestore,
    type Transaction,
} from 'firebase-admin/firestore';
import {type Account, accountSchema} from '../../../src/entities/account';
import {getCommentAudienceIds} from '../../../src/entities/comment';
import {parseDocument} from '../../../src/entities/document';
import {readPages} from '../common/paging';

/** Holds a suspended user's documents as `{reference, fields}`. No client can read it, so no query needs a filter. */
function getQuarantine(firestore: Firestore, userId: string): CollectionReference {
    return firestore.collection(`accounts/${userId}/quarantine`);
}

/** True for a comment or note that `releaseDocuments` created, which must neither notify nor count toward a limit. */
export function isRestoredDocument(snapshot: DocumentSnapshot): boolean {
    return snapshot.get('is_restored') === true;
}

function quarantineDocument(reference: DocumentReference, userId: string, extraFields?: DocumentData): Promise<void> {
    return reference.firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(reference);
        if (snapshot.exists) {
            const fields = {...snapshot.data(), ...extraFields};
            transaction.create(getQuarantine(reference.firestore, userId).doc(), {reference, fields});
            transaction.delete(reference);
        }
    });
}

/** Moves the profile, preferences, comments and step notes of `userId` to the quarantine. It is safe to repeat. */
export async function quarantineDocuments(firestore: Firestore, userId: string): Promise<void> {
    // No trigger sends a notification from a user with no profile, or to one with no preferences.
    await quarantineDocument(firestore.doc(`profiles/${userId}`), userId);
    await quarantineDocument(firestore.doc(`notification_prefs/${userId}`), userId);
    for (const collectionId of ['comments', 'step_notes']) {
        for await (const page of readPages(firestore.collectionGroup(collectionId).where('user_id', '==', userId))) {
            await Promise.all(page.map(({ref}) => quarantineDocument(ref, userId, {is_restored: true})));
        }
    }
}

/**
 * Applies to a comment what happened during the suspension. Resolves to null when its submission has been deleted or
 * replaced, and otherwise to its fields without the groups that `writer` is no longer in.
 */
async function reconcileComment(
    transaction: Transaction,
    submissionReference: DocumentReference,
    fields: DocumentData,
    writer: Account,
): Promise<DocumentData | null> {
    const sharedAt = (await transaction.get(submissionReference)).get('shared_at');
    if (!sharedAt || sharedAt > fields.created_at) {
        return null;
    }
    return {...fields, audience_ids: getCommentAudienceIds(fields.audience_ids, writer.group_ids)};
}

function releaseDocument(entryReference: DocumentReference, userId: string): Promise<void> {
    const {firestore} = entryReference;
    return firestore.runTransaction(async transaction => {
        const entry = await transaction.get(entryReference);
        const account = parseDocument(accountSchema, await transaction.get(firestore.doc(`accounts/${userId}`)));
        if (!entry.exists || account.deleted_at !== null) {
            return;
        }
        const reference: DocumentReference = entry.get('reference');
        const submissionReference = reference.parent.id === 'comments' ? reference.parent.parent : null;
        const fields =
            submissionReference === null
                ? entry.get('fields')
                : await reconcileComment(transaction, submissionReference, entry.get('fields'), account);
        if (fields !== null) {
            transaction.set(reference, fields);
        }
        transaction.delete(entryReference);
    });
}

/** Moves the quarantined documents of `userId` back, unless the account has been deleted. It is safe to repeat. */
export async function releaseDocuments(firestore: Firestore, userId: string): Promise<void> {
    for await (const entries of readPages(getQuarantine(firestore, userId).select())) {
        await Promise.all(entries.map(({ref}) => releaseDocument(ref, userId)));
    }
}

/** Resolves to the entry that holds the document of `userId` at `reference`, or to null. */
export async function findQuarantineEntry(
    reference: DocumentReference,
    userId: string,
): Promise<{entryReference: DocumentReference; fields: DocumentData} | null> {
    const [entry] = (await getQuarantine(reference.firestore, userId).where('reference', '==', reference).get()).docs;
    return entry === undefined ? null : {entryReference: entry.ref, fields: entry.get('fields')};
}
