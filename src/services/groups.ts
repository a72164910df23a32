import {collection, collectionGroup, doc, documentId, limit, orderBy, query, where} from 'firebase/firestore';
import {
    type Group,
    type GroupInvite,
    groupInviteSchema,
    groupSchema,
    type Member,
    MEMBER_PAGE_SIZE,
    memberSchema,
} from '../entities/group';
import {
    type JoinRequest,
    joinRequestSchema,
    type PendingJoinRequest,
    pendingJoinRequestSchema,
} from '../entities/groupJoinRequest';
import {type GroupSummary, groupSummarySchema} from '../entities/groupSummary';
import {type DatedItem} from '../entities/paging';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchDocuments} from './firestoreListeners';
import {type ListSource} from './firestorePages';
import {fetchDocuments} from './firestoreRequests';

export const MAX_GROUP_RESULT_COUNT = 30;

export type DatedMember = Member & DatedItem;

/** The paging functions order a list by `created_at`. */
const datedMemberSchema = memberSchema.transform((member): DatedMember => ({...member, created_at: member.joined_at}));

export function watchGroup(
    {firestore}: FirebaseClient,
    groupId: string,
    observer: Observer<Group | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `groups/${groupId}`), groupSchema, observer);
}

export function watchGroupSummary(
    {firestore}: FirebaseClient,
    groupId: string,
    observer: Observer<GroupSummary | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `groups/${groupId}/private/summary`), groupSummarySchema, observer);
}

/** `userIds` has 1–30 elements. */
export function watchMembers(
    {firestore}: FirebaseClient,
    groupId: string,
    userIds: string[],
    observer: Observer<Member[]>,
): Unsubscribe {
    const members = collection(firestore, `groups/${groupId}/members`);
    return watchDocuments(query(members, where(documentId(), 'in', userIds)), datedMemberSchema, observer);
}

export function buildMemberList({firestore}: FirebaseClient, groupId: string): ListSource<DatedMember> {
    return {
        documents: collection(firestore, `groups/${groupId}/members`),
        schema: datedMemberSchema,
        sortField: 'joined_at',
        sortDirection: 'desc',
        pageSize: MEMBER_PAGE_SIZE,
    };
}

/** Watches the `maxCount` oldest pending requests. Only the group's owner may. */
export function watchPendingJoinRequests(
    {firestore}: FirebaseClient,
    groupId: string,
    maxCount: number,
    observer: Observer<PendingJoinRequest[]>,
): Unsubscribe {
    const requestsQuery = query(
        collection(firestore, `groups/${groupId}/join_requests`),
        where('status', '==', 'pending'),
        orderBy('created_at'),
        limit(maxCount),
    );
    return watchDocuments(requestsQuery, pendingJoinRequestSchema, observer);
}

export function watchOwnJoinRequests(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<JoinRequest[]>,
): Unsubscribe {
    const requestsQuery = query(collectionGroup(firestore, 'join_requests'), where('user_id', '==', userId));
    return watchDocuments(requestsQuery, joinRequestSchema, observer);
}

export function watchGroupInvite(
    {firestore}: FirebaseClient,
    groupId: string,
    observer: Observer<GroupInvite | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `groups/${groupId}/private/invite`), groupInviteSchema, observer);
}

/** Fetches the largest groups that have `tag`, or that have any tag when it is null. */
export function fetchDiscoverableGroups({firestore}: FirebaseClient, tag: string | null): Promise<Group[]> {
    const groupsQuery = query(
        collection(firestore, 'groups'),
        where('is_discoverable', '==', true),
        ...(tag === null ? [] : [where('tags', 'array-contains', tag)]),
        orderBy('member_count', 'desc'),
        limit(MAX_GROUP_RESULT_COUNT),
    );
    return fetchDocuments(groupsQuery, groupSchema);
}
