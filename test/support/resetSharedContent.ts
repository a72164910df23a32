import {deleteCollection, replaceChallenges} from './backend';
import {NOTES_PATH, PRESENCE_PATH} from './cookAlong';
import {buildWeeklyChallenge} from './cooking';

/**
 * Leaves one challenge and nothing that earlier tests have shown to every user: submissions, presence and step notes.
 */
export async function resetSharedContent() {
    await replaceChallenges([buildWeeklyChallenge()]);
    await Promise.all(['submissions', PRESENCE_PATH, NOTES_PATH].map(deleteCollection));
}
