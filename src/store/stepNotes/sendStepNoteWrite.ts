import {createStepNote, deleteStepNote} from '../../services/stepNotes';
import {type AppThunk} from '../types';
import {selectServerAuthor} from '../user/userSlice';
import {type StepNoteWrite} from '../writeQueue/write';
import {stepNoteCreated, stepNoteDeleted} from './stepNotesSlice';

export function sendStepNoteWrite({kind, challenge_id, note}: StepNoteWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const step = {challengeId: challenge_id, stepId: note.step_id};
        if (kind === 'step_note') {
            const author = selectServerAuthor(getState());
            await createStepNote(firebase, challenge_id, note, author);
            dispatch(stepNoteCreated({step, note: {...note, ...author}}));
        } else {
            await deleteStepNote(firebase, challenge_id, note.id);
            dispatch(stepNoteDeleted({step, noteId: note.id}));
        }
    };
}
