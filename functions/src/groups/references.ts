import {type CollectionReference, type DocumentReference, type Firestore} from 'firebase-admin/firestore';

export function getGroupReference(firestore: Firestore, groupId: string): DocumentReference {
    return firestore.doc(`groups/${groupId}`);
}

export function getMembersReference(firestore: Firestore, groupId: string): CollectionReference {
    return firestore.collection(`groups/${groupId}/members`);
}

export function getJoinRequestsReference(firestore: Firestore, groupId: string): CollectionReference {
    return firestore.collection(`groups/${groupId}/join_requests`);
}

export function getSummaryReference(firestore: Firestore, groupId: string): DocumentReference {
    return firestore.doc(`groups/${groupId}/private/summary`);
}

/** Holds `invite_code`, outside the group's document so that only the owner can read it. */
export function getInviteReference(firestore: Firestore, groupId: string): DocumentReference {
    return firestore.doc(`groups/${groupId}/private/invite`);
}

/** Holds the `group_id` of `inviteCode`. */
export function getInviteCodeReference(firestore: Firestore, inviteCode: string): DocumentReference {
    return firestore.doc(`invite_codes/${inviteCode}`);
}

/** Holds `failed_codes`, the latest wrong codes of `userId`, and their `failure_times_ms`. Both are newest first. */
export function getJoinAttemptsReference(firestore: Firestore, userId: string): DocumentReference {
    return firestore.doc(`join_attempts/${userId}`);
}
