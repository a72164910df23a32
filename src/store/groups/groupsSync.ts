import {type Group} from '../../entities/group';
import {EMPTY_GROUP_SUMMARY, type GroupSummary} from '../../entities/groupSummary';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchGroup, watchGroupSummary} from '../../services/groups';
import {subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {selectAccount} from '../user/userSlice';
import {groupReceived, groupSummaryReceived} from './groupsSlice';

/** Listens to the group and the summary of each of the account's `group_ids`. */
export function startGroupsSync(store: AppStore, {firebase}: SessionContext): Unsubscribe {
    const unsubscribesByGroupId = new Map<string, Unsubscribe>();

    function startListener(groupId: string): void {
        let unsubscribeFromSummary: Unsubscribe | undefined;
        // When a membership ends, the rules can refuse a listener before the account's snapshot arrives.
        const onError = (): void => stopListener(groupId);

        function storeSummary(summary: GroupSummary | null): void {
            store.dispatch(groupSummaryReceived({groupId, summary: summary ?? EMPTY_GROUP_SUMMARY}));
        }

        function storeGroup(group: Group | null): void {
            if (group !== null) {
                store.dispatch(groupReceived(group));
                // The summary is stored in the entry that the group creates.
                unsubscribeFromSummary ??= watchGroupSummary(firebase, groupId, {onData: storeSummary, onError});
            }
        }

        const unsubscribeFromGroup = watchGroup(firebase, groupId, {onData: storeGroup, onError});
        unsubscribesByGroupId.set(
            groupId,
            combineUnsubscribes(unsubscribeFromGroup, () => unsubscribeFromSummary?.()),
        );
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
