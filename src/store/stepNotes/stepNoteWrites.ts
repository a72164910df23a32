import {type UnsentStepNote} from '../../entities/stepNote';
import {formatCount} from '../../entities/text';
import {createStepNote, deleteStepNote} from '../../services/stepNotes';
import {type AppThunk} from '../types';
import {selectIsRenameQueued, selectServerAuthor} from '../user/userSlice';
import {type WriteDefinition} from '../writeQueue/write';
import {stepNoteCreated, stepNoteDeleted} from './stepNotesSlice';

export interface StepNoteWrite {
    kind: 'step_note';
    challenge_id: string;
    note: UnsentStepNote;
}

export interface StepNoteDeletionWrite extends Omit<StepNoteWrite, 'kind'> {
    kind: 'step_note_deletion';
}

/** A note has its own key, so a refused one never blocks its cook or the submission. */
function getOrderingKey({note}: StepNoteWrite | StepNoteDeletionWrite): string {
    return `step_note/${note.id}`;
}

function sendStepNote({challenge_id, note}: StepNoteWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const author = selectServerAuthor(getState());
        await createStepNote(firebase, challenge_id, note, author);
        dispatch(
            stepNoteCreated({step: {challengeId: challenge_id, stepId: note.step_id}, note: {...note, ...author}}),
        );
    };
}

function sendStepNoteDeletion({challenge_id, note}: StepNoteDeletionWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        await deleteStepNote(firebase, challenge_id, note.id);
        dispatch(stepNoteDeleted({step: {challengeId: challenge_id, stepId: note.step_id}, noteId: note.id}));
    };
}

export const stepNoteWrite: WriteDefinition<'step_note'> = {
    getOrderingKey,
    sendWrite: sendStepNote,
    selectIsDeferred: selectIsRenameQueued,
    getUsageKind: () => 'step_note',
    refusalPolicy: 'skip',
    failureMessage: "Your step note wasn't added",
    isShownInline: (write, _error, route) => route.name === 'CookMode/Steps' && route.cookId === write.note.cook_id,
    describeUnsent: writes => [formatCount(writes.length, 'step note')],
};

export const stepNoteDeletionWrite: WriteDefinition<'step_note_deletion'> = {
    getOrderingKey,
    sendWrite: sendStepNoteDeletion,
    refusalPolicy: 'block',
    failureMessage: "Your step note wasn't deleted",
    describeUnsent: writes => [`Deleting ${formatCount(writes.length, 'step note')}`],
};
