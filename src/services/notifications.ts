import {
    collection,
    type CollectionReference,
    doc,
    type DocumentReference,
    type Firestore,
    serverTimestamp,
    updateDoc,
} from 'firebase/firestore';
import {INBOX_PAGE_SIZE, type Notification, notificationSchema} from '../entities/notification';
import {
    type NotificationPrefs,
    type NotificationPrefsChanges,
    notificationPrefsSchema,
} from '../entities/notificationPrefs';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument} from './firestoreListeners';
import {type ListSource} from './firestorePages';
import {awaitRequest} from './firestoreRequests';

function getPrefsReference(firestore: Firestore, userId: string): DocumentReference {
    return doc(firestore, `notification_prefs/${userId}`);
}

function getInboxReference(firestore: Firestore, userId: string): CollectionReference {
    return collection(firestore, `accounts/${userId}/notifications`);
}

export function saveNotificationPrefs(
    {firestore}: FirebaseClient,
    userId: string,
    changes: NotificationPrefsChanges,
): Promise<void> {
    return awaitRequest(firestore, updateDoc(getPrefsReference(firestore, userId), changes));
}

export function watchNotificationPrefs(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<NotificationPrefs | null>,
): Unsubscribe {
    return watchDocument(getPrefsReference(firestore, userId), notificationPrefsSchema, observer);
}

export function buildInboxList({firestore}: FirebaseClient, userId: string): ListSource<Notification> {
    return {
        documents: getInboxReference(firestore, userId),
        schema: notificationSchema,
        sortField: 'created_at',
        sortDirection: 'desc',
        pageSize: INBOX_PAGE_SIZE,
    };
}

/** Not a batch, which would fail as a whole when one entry has been deleted along with its submission or comment. */
export async function markInboxEntriesRead(
    {firestore}: FirebaseClient,
    userId: string,
    entryIds: string[],
): Promise<void> {
    const inboxReference = getInboxReference(firestore, userId);
    const updates = entryIds.map(entryId => updateDoc(doc(inboxReference, entryId), {read_at: serverTimestamp()}));
    await awaitRequest(firestore, Promise.all(updates));
}
