import {collection, type CollectionReference, deleteDoc, doc, query, where} from 'firebase/firestore';
import {type Author} from '../entities/profile';
import {
    STEP_NOTE_PAGE_SIZE,
    type StepNote,
    stepNoteSchema,
    type StepReference,
    type UnsentStepNote,
} from '../entities/stepNote';
import {type FirebaseClient} from './firebase';
import {type ListSource} from './firestorePages';
import {awaitRequest, createDocument, fetchCount} from './firestoreRequests';

function getNoteCollection({firestore}: FirebaseClient, challengeId: string): CollectionReference {
    return collection(firestore, `challenges/${challengeId}/step_notes`);
}

export function buildStepNoteList(
    firebase: FirebaseClient,
    {challengeId, stepId}: StepReference,
): ListSource<StepNote> {
    return {
        documents: query(getNoteCollection(firebase, challengeId), where('step_id', '==', stepId)),
        schema: stepNoteSchema,
        sortField: 'created_at',
        sortDirection: 'desc',
        pageSize: STEP_NOTE_PAGE_SIZE,
    };
}

export function countStepNotes(firebase: FirebaseClient, step: StepReference): Promise<number> {
    return fetchCount(buildStepNoteList(firebase, step).documents);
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
