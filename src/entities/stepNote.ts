import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {authorSchema} from './profile';
import {buildTextSchema} from './text';

export const MAX_STEP_NOTE_LENGTH = 280;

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
    body: z.string(),
    created_at: timestampSchema,
});

export type StepNote = z.infer<typeof stepNoteSchema>;
