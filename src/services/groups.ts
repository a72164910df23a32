import {collection, doc, limit, orderBy, query, where} from 'firebase/firestore';
import {
    type Group,
    type GroupInvite,
    groupInviteSchema,
    groupSchema,
    type Member,
    memberSchema,
} from '../entities/group';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchDocuments} from './firestoreListeners';
import {fetchDocuments} from './firestoreRequests';

export const MAX_GROUP_RESULT_COUNT = 30;

export function watchGroup(
    {firestore}: FirebaseClient,
    groupId: string,
    observer: Observer<Group | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `groups/${groupId}`), groupSchema, observer);
}

/** Watches the first `maxMemberCount` members, in order of joining. */
export function watchMembers(
    {firestore}: FirebaseClient,
    groupId: string,
    maxMemberCount: number,
    observer: Observer<Member[]>,
): Unsubscribe {
    const members = collection(firestore, `groups/${groupId}/members`);
    return watchDocuments(query(members, orderBy('joined_at'), limit(maxMemberCount)), memberSchema, observer);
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
