import {type ReactionChange} from '../../entities/reaction';
import {SECOND_MS} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {onStateChange} from '../observers';
import {type AppStore} from '../types';
import {recentChangesExpired, selectRecentChanges} from './reactionsSlice';

/** Longer than the server takes to recount a post's reactions. */
const RECOUNT_DELAY_MS = 15 * SECOND_MS;

/** Stops adjusting the server's counts once they include the user's last toggle. */
export function startReactionExpiry(store: AppStore): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleExpiry(changes: ReactionChange[]): void {
        clearTimeout(timeoutId);
        if (changes.length > 0) {
            timeoutId = setTimeout(() => store.dispatch(recentChangesExpired()), RECOUNT_DELAY_MS);
        }
    }

    return combineUnsubscribes(onStateChange(store, selectRecentChanges, scheduleExpiry), () =>
        clearTimeout(timeoutId),
    );
}
