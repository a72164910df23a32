import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {type Author, authorSchema} from './profile';
import {buildTextSchema, formatCount, storedTextSchema} from './text';

export const MAX_STEP_NOTE_LENGTH = 280;
/** A cook reads each step's first page twice: ahead for offline use, and then with a listener. */
export const STEP_NOTE_PAGE_SIZE = 10;

export const stepNoteBodySchema = buildTextSchema({
    minLength: 1,
    maxLength: MAX_STEP_NOTE_LENGTH,
    message: `A note has 1–${MAX_STEP_NOTE_LENGTH} characters`,
});

/** `challenges/{challenge_id}/step_notes/{id}`. `created_at` is the server's time. */
export const stepNoteSchema = z.object({
    id: idSchema,
    ...authorSchema.shape,
    cook_id: idSchema,
    step_id: idSchema,
    body: storedTextSchema,
    created_at: timestampSchema,
});

export type StepNote = z.infer<typeof stepNoteSchema>;

/** A note in the write queue. It takes its author when it is sent, and `created_at` is the phone's time until then. */
export type UnsentStepNote = Omit<StepNote, keyof Author>;

/** A step's id is unique only within its challenge. */
export interface StepReference {
    challengeId: string;
    stepId: string;
}

export function getStepKey({challengeId, stepId}: StepReference): string {
    return `${challengeId}/${stepId}`;
}

/** Returns "3 notes on this step". `noteCount` is null while it is unknown. */
export function formatStepNoteCount(noteCount: number | null): string {
    if (noteCount === null) {
        return 'Notes on this step';
    }
    return noteCount === 0 ? 'Add the first note' : `${formatCount(noteCount, 'note')} on this step`;
}
