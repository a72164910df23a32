import {collection, deleteDoc, doc, query, serverTimestamp, setDoc, where} from 'firebase/firestore';
import {type BlockedUser, blockedUserSchema, getAuthor} from '../entities/profile';
import {getReportId, type Report, reportSchema, type UnsentReport} from '../entities/report';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, createDocument} from './firestoreRequests';
import {fetchProfile} from './people';

export function createReport({firestore}: FirebaseClient, userId: string, report: UnsentReport): Promise<void> {
    const reference = doc(firestore, `reports/${getReportId(report, userId)}`);
    return createDocument(reference, {...report, reporter_id: userId, status: 'open'});
}

export function watchOwnReports(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<Report[]>,
): Unsubscribe {
    const reportsQuery = query(collection(firestore, 'reports'), where('reporter_id', '==', userId));
    return watchDocuments(reportsQuery, reportSchema, observer);
}

/** The rules require the person's current name, so blocking a deleted or suspended account changes nothing. */
export async function saveBlock(
    firebase: FirebaseClient,
    userId: string,
    blockedUserId: string,
    isBlocked: boolean,
): Promise<void> {
    const {firestore} = firebase;
    const reference = doc(firestore, `accounts/${userId}/blocked_users/${blockedUserId}`);
    if (!isBlocked) {
        return awaitRequest(firestore, deleteDoc(reference));
    }
    const profile = await fetchProfile(firebase, blockedUserId);
    if (profile !== null) {
        await awaitRequest(firestore, setDoc(reference, {...getAuthor(profile), created_at: serverTimestamp()}));
    }
}

export function watchBlockedUsers(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<BlockedUser[]>,
): Unsubscribe {
    return watchDocuments(collection(firestore, `accounts/${userId}/blocked_users`), blockedUserSchema, observer);
}
