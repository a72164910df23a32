import {isExpired, MINUTE_MS} from '../../entities/time';
import {type Unsubscribe} from '../../platform/subscription';
import {subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {type GroupEntry, selectGroupEntries} from './groupsSlice';

/** A membership that ends later than this after the user's request to leave was ended by the owner. */
const MAX_EXIT_DELAY_MS = 2 * MINUTE_MS;

/** Returns to the list of groups when the user's membership of the visible group ends. */
export function startMembershipMonitor(store: AppStore, {dialogs, router}: SessionContext): Unsubscribe {
    let previousEntries = selectGroupEntries(store.getState());

    function isGroupVisible(groupId: string): boolean {
        const route = router.getVisibleScreen()?.route;
        return route !== undefined && 'groupId' in route && route.groupId === groupId;
    }

    function closeGroup({group, exit_requested_at_ms}: GroupEntry): void {
        router.openTab('Groups');
        if (isExpired(exit_requested_at_ms, MAX_EXIT_DELAY_MS, Date.now())) {
            dialogs.showMessage({
                title: `You're no longer in “${group.name}”`,
                message: 'The owner has removed you or deleted the group. Your own posts are still on your profile.',
            });
        }
    }

    return subscribeToState(store, selectGroupEntries, entries => {
        const removedEntries = Object.values(previousEntries).filter(({group}) => entries[group.id] === undefined);
        previousEntries = entries;
        removedEntries.filter(({group}) => isGroupVisible(group.id)).forEach(closeGroup);
    });
}
