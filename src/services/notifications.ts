import {
    collection,
    type CollectionReference,
    doc,
    type DocumentReference,
    type Firestore,
    limit,
    orderBy,
    query,
    serverTimestamp,
    updateDoc,
} from 'firebase/firestore';
import {type Notification, notificationSchema} from '../entities/notification';
import {
    type NotificationPrefs,
    type NotificationPrefsChanges,
    notificationPrefsSchema,
} from '../entities/notificationPrefs';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchDocuments} from './firestoreListeners';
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

/** Watches the newest `entryCount` entries, newest first. */
export function watchInbox(
    {firestore}: FirebaseClient,
    userId: string,
    entryCount: number,
    observer: Observer<Notification[]>,
): Unsubscribe {
    const inboxQuery = query(getInboxReference(firestore, userId), orderBy('created_at', 'desc'), limit(entryCount));
    return watchDocuments(inboxQuery, notificationSchema, observer);
}

/** Not a batch, which would fail as a whole when one entry has been deleted along with its post or comment. */
export async function markInboxEntriesRead(
    {firestore}: FirebaseClient,
    userId: string,
    entryIds: string[],
): Promise<void> {
    const inboxReference = getInboxReference(firestore, userId);
    const updates = entryIds.map(entryId => updateDoc(doc(inboxReference, entryId), {read_at: serverTimestamp()}));
    await awaitRequest(firestore, Promise.all(updates));
}
