import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchGroup} from '../../services/groups';
import {subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {selectAccount} from '../user/userSlice';
import {groupReceived} from './groupsSlice';

/** Keeps one listener for each of the account's `group_ids`. */
export function startGroupsSync(store: AppStore, {firebase}: SessionContext): Unsubscribe {
    const unsubscribesByGroupId = new Map<string, Unsubscribe>();

    function startListener(groupId: string): void {
        const unsubscribe = watchGroup(firebase, groupId, {
            onData(group) {
                if (group !== null) {
                    store.dispatch(groupReceived(group));
                }
            },
            // When a membership ends, the rules can refuse this listener before the account's snapshot arrives.
            onError: () => stopListener(groupId),
        });
        unsubscribesByGroupId.set(groupId, unsubscribe);
    }

    function stopListener(groupId: string): void {
        unsubscribesByGroupId.get(groupId)?.();
        unsubscribesByGroupId.delete(groupId);
    }

    function reconcileListeners(groupIds: string[] = []): void {
        [...unsubscribesByGroupId.keys()].filter(groupId => !groupIds.includes(groupId)).forEach(stopListener);
        groupIds.filter(groupId => !unsubscribesByGroupId.has(groupId)).forEach(startListener);
    }

    reconcileListeners(selectAccount(store.getState())?.group_ids);
    return combineUnsubscribes(
        subscribeToState(store, selectAccount, account => reconcileListeners(account?.group_ids)),
        () => reconcileListeners([]),
    );
}
