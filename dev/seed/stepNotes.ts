import {addDoc, collection, serverTimestamp} from 'firebase/firestore';
import {CURRENT_CHALLENGE_ID} from './challenges';
import {STEP_NOTES} from './data/stepNotes';
import {getCompletionMs} from './people';
import {backdateDocument, getCookId, getLoginAuthor, type SeedContext} from './seedContext';

export async function seedStepNotes(context: SeedContext): Promise<void> {
    for (const {authorId, stepId, body} of STEP_NOTES) {
        const notes = collection(context.clients[authorId].firestore, `challenges/${CURRENT_CHALLENGE_ID}/step_notes`);
        const {path} = await addDoc(notes, {
            ...getLoginAuthor(authorId),
            cook_id: getCookId(authorId, CURRENT_CHALLENGE_ID),
            step_id: stepId,
            body,
            created_at: serverTimestamp(),
        });
        await backdateDocument(context, path, getCompletionMs(context, authorId, CURRENT_CHALLENGE_ID));
    }
}
