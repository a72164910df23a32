import {type Auth} from 'firebase-admin/auth';
import {type DocumentReference, FieldValue, type Firestore, Timestamp} from 'firebase-admin/firestore';
import {getAudienceFields} from '../../../src/entities/audience';
import {parseDocument} from '../../../src/entities/document';
import {isDiscoverable} from '../../../src/entities/group';
import {type Profile, profileSchema} from '../../../src/entities/profile';
import {EMPTY_STREAK, type Streak, streakSchema} from '../../../src/entities/streak';
import {submissionSchema} from '../../../src/entities/submission';
import {readPages} from '../common/paging';
import {deleteQueryResults} from '../common/writes';
import {getGroupReference, getMembersReference} from '../groups/references';
import {setSummaryMember} from '../groups/summary';
import {readGroup} from '../groups/transaction';
import {copyAuthor} from '../profiles/syncAuthorName';
import {REVISION_INCREMENT} from '../submissions/revisions';
import {getSuspensionMarkerReference, readGoogleIdentity} from './googleIdentity';
import {quarantineDocuments, releaseDocuments} from './quarantine';

/** What a group shows of a suspended member. They stay in its list, so that its owner can remove them. */
const SUSPENDED_MEMBER: Pick<Profile, 'display_name' | 'avatar_url'> & Streak = {
    display_name: 'Suspended account',
    avatar_url: null,
    ...EMPTY_STREAK,
};

/** `is_hidden_by_suspension` distinguishes these submissions from those that staff hid, which stay hidden. */
function setSubmissionSuspended(reference: DocumentReference, isSuspended: boolean): Promise<void> {
    return reference.firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(reference);
        if (isSuspended ? snapshot.get('hidden') === false : snapshot.get('is_hidden_by_suspension')) {
            transaction.update(reference, {
                ...getAudienceFields({...parseDocument(submissionSchema, snapshot), hidden: isSuspended}),
                ...REVISION_INCREMENT,
                is_hidden_by_suspension: isSuspended || FieldValue.delete(),
            });
        }
    });
}

async function setSubmissionsSuspended(firestore: Firestore, userId: string, isSuspended: boolean): Promise<void> {
    for await (const page of readPages(firestore.collection('submissions').where('user_id', '==', userId).select())) {
        await Promise.all(page.map(({ref}) => setSubmissionSuspended(ref, isSuspended)));
    }
}

/**
 * Copies the profile of `userId` to the group, or `SUSPENDED_MEMBER` while the profile is quarantined. The group of a
 * suspended owner cannot be found, because its name is their content and nobody could answer a request.
 */
function syncMembership(firestore: Firestore, groupId: string, userId: string): Promise<void> {
    return firestore.runTransaction(async transaction => {
        const context = {firestore, transaction};
        const group = await readGroup(context, groupId);
        const member = await transaction.get(getMembersReference(firestore, groupId).doc(userId));
        const profile = await transaction.get(firestore.doc(`profiles/${userId}`));
        if (group === null || !member.exists) {
            return;
        }
        const fields = profile.exists ? parseDocument(profileSchema, profile) : SUSPENDED_MEMBER;
        const {display_name, avatar_url, last_streak_week} = fields;
        transaction.update(member.ref, {display_name, avatar_url, ...streakSchema.parse(fields)});
        setSummaryMember(context, groupId, userId, last_streak_week);
        if (group.owner_id === userId) {
            transaction.update(getGroupReference(firestore, groupId), {
                owner_name: display_name,
                is_discoverable: profile.exists && isDiscoverable(group.tags),
            });
        }
    });
}

async function syncMemberships(firestore: Firestore, userId: string): Promise<void> {
    for (const groupId of (await firestore.doc(`accounts/${userId}`).get()).get('group_ids')) {
        await syncMembership(firestore, groupId, userId);
    }
}

/** Refuses every write of `userId` and hides all that others can read of them. It is safe to repeat. */
export async function suspendAccount(firestore: Firestore, auth: Auth, userId: string): Promise<void> {
    const identity = await readGoogleIdentity(auth, userId);
    await firestore.runTransaction(async transaction => {
        const account = await transaction.get(firestore.doc(`accounts/${userId}`));
        if (account.get('deleted_at') !== null) {
            throw new Error(`user_id ${userId} has no account, or has deleted it`);
        }
        transaction.update(account.ref, {suspended_at: account.get('suspended_at') ?? Timestamp.now()});
        // Not left to `deleteAccount`, because a user can delete their Auth user without calling it.
        if (identity !== null) {
            transaction.set(getSuspensionMarkerReference(firestore, identity), {});
        }
    });
    await setSubmissionsSuspended(firestore, userId, true);
    await quarantineDocuments(firestore, userId);
    await syncMemberships(firestore, userId);
    await deleteQueryResults(firestore.collectionGroup('presence').where('user_id', '==', userId));
    await deleteQueryResults(firestore.collectionGroup('notifications').where('actor_id', '==', userId));
    await deleteQueryResults(
        firestore.collectionGroup('join_requests').where('user_id', '==', userId).where('status', '==', 'pending'),
    );
}

/**
 * Ends a suspension, and clears `suspended_at` last, so an interrupted call can be repeated. After a suspended account
 * was deleted, `userId` is that of the person's new Auth user, who can then create a profile.
 */
export async function restoreAccount(firestore: Firestore, auth: Auth, userId: string): Promise<void> {
    const account = await firestore.doc(`accounts/${userId}`).get();
    if (account.get('deleted_at')) {
        throw new Error(`user_id ${userId} has deleted their account`);
    }
    const identity = await readGoogleIdentity(auth, userId);
    const marker = identity && (await getSuspensionMarkerReference(firestore, identity).get());
    if (!account.get('suspended_at') && !marker?.exists) {
        throw new Error(`user_id ${userId} is not suspended`);
    }
    await marker?.ref.delete();
    if (account.exists) {
        await releaseDocuments(firestore, userId);
        // `syncAuthorName` stops at a quarantined profile, so a rename just before the suspension can be incomplete.
        await copyAuthor(firestore, userId);
        await setSubmissionsSuspended(firestore, userId, false);
        await syncMemberships(firestore, userId);
        await account.ref.update({suspended_at: FieldValue.delete()});
    }
}
