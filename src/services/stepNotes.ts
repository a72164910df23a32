import {
    collection,
    type CollectionReference,
    deleteDoc,
    doc,
    limit,
    orderBy,
    type Query,
    query,
    where,
} from 'firebase/firestore';
import {type Author} from '../entities/profile';
import {type StepNote, stepNoteSchema, type StepReference, type UnsentStepNote} from '../entities/stepNote';
import {type Unsubscribe} from '../platform/subscription';
import {createDocument} from './createDocument';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {awaitRequest, fetchCount, fetchDocuments} from './firestoreRequests';

function getNoteCollection({firestore}: FirebaseClient, challengeId: string): CollectionReference {
    return collection(firestore, `challenges/${challengeId}/step_notes`);
}

function buildStepQuery(firebase: FirebaseClient, {challengeId, stepId}: StepReference): Query {
    const notes = getNoteCollection(firebase, challengeId);
    return query(notes, where('step_id', '==', stepId), orderBy('created_at', 'desc'));
}

export function watchNewestStepNotes(
    firebase: FirebaseClient,
    step: StepReference,
    maxCount: number,
    observer: Observer<StepNote[]>,
): Unsubscribe {
    return watchDocuments(query(buildStepQuery(firebase, step), limit(maxCount)), stepNoteSchema, observer);
}

export function fetchNewestStepNotes(
    firebase: FirebaseClient,
    step: StepReference,
    maxCount: number,
): Promise<StepNote[]> {
    return fetchDocuments(query(buildStepQuery(firebase, step), limit(maxCount)), stepNoteSchema);
}

export function countStepNotes(firebase: FirebaseClient, step: StepReference): Promise<number> {
    return fetchCount(buildStepQuery(firebase, step));
}

export function createStepNote(
    firebase: FirebaseClient,
    challengeId: string,
    {id, ...fields}: UnsentStepNote,
    author: Author,
): Promise<void> {
    return createDocument(doc(getNoteCollection(firebase, challengeId), id), {...fields, ...author});
}

export function deleteStepNote(firebase: FirebaseClient, challengeId: string, noteId: string): Promise<void> {
    return awaitRequest(firebase.firestore, deleteDoc(doc(getNoteCollection(firebase, challengeId), noteId)));
}
