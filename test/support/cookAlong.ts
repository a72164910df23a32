import {writeEntities} from './backend';
import {pressButton, typeText} from './screen';

export const PRESENCE_PATH = 'challenges/flatbread/presence';
export const NOTES_PATH = 'challenges/flatbread/step_notes';

/** Stores an entry on the first step for each of `userIds`, whose last heartbeat was `ageMs` ago. */
export function writePresence(userIds, {ageMs = 0, challengeId = 'flatbread'} = {}) {
    const fields = {
        display_name: 'Jo',
        avatar_url: null,
        step: 0,
        joined_at: Date.now(),
        lastBeat: new Date(Date.now() - ageMs),
    };
    return writeEntities(
        `challenges/${challengeId}/presence`,
        userIds.map(id => ({id, user_id: id, ...fields})),
    );
}

export async function addNote(text) {
    await typeText('Add a note', text);
    await pressButton('Send note');
}
