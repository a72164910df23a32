import {type ReactionChange} from '../../entities/reaction';
import {SECOND_MS} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {fetchSubmission} from '../../services/submissionQueries';
import {submissionReceived} from '../feed/feedsSlice';
import {subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {recentChangesExpired, selectRecentChanges} from './reactionsSlice';

/** Longer than the server takes to recount a post's reactions. */
const RECOUNT_DELAY_MS = 15 * SECOND_MS;

/** Stops adjusting the server's counts once they include the user's last toggle. */
export function startReactionExpiry(store: AppStore, {firebase}: SessionContext): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    /** Fetches the posts first, because a card beyond a feed's first page or in a tag feed has no listener. */
    async function expireChanges(changes: ReactionChange[]): Promise<void> {
        const submissionIds = [...new Set(changes.map(change => change.submission_id))];
        const submissions = await Promise.all(submissionIds.map(id => fetchSubmission(firebase, id))).catch(() => null);
        if (submissions !== null && changes === selectRecentChanges(store.getState())) {
            submissions.filter(post => post !== null).forEach(post => store.dispatch(submissionReceived(post)));
            store.dispatch(recentChangesExpired());
        }
    }

    function scheduleExpiry(changes: ReactionChange[]): void {
        clearTimeout(timeoutId);
        if (changes.length > 0) {
            timeoutId = setTimeout(() => expireChanges(changes), RECOUNT_DELAY_MS);
        }
    }

    return combineUnsubscribes(subscribeToState(store, selectRecentChanges, scheduleExpiry), () =>
        clearTimeout(timeoutId),
    );
}
