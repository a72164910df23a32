import {type NotificationTarget, notificationTargetSchema} from '../../entities/notification';
import {type Router} from '../../navigation/router';
import {type NotificationResponse} from '../../platform/pushService';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {runWhenTabVisible} from '../alerts/runWhenTabVisible';
import {type AppStore, type SessionContext} from '../types';
import {notificationsApi} from './notificationsApi';

export function openNotificationTarget(router: Router, target: NotificationTarget): void {
    switch (target.type) {
        case 'submission':
            router.push({name: 'Submission/Detail', submissionId: target.submission_id});
            break;
        case 'challenge':
            router.push({name: 'Recipe/Detail', challengeId: target.challenge_id});
            break;
        case 'group':
            router.push({name: 'Groups/Detail', groupId: target.group_id});
            break;
        case 'join_requests':
            router.push({name: 'Groups/JoinRequests', groupId: target.group_id});
            break;
        case 'this_week':
            router.openTab('ThisWeek');
            break;
    }
}

/** Opens the target of a tapped reminder or social alert. A tap that launches the app precedes the tabs. */
export function startNotificationRouting(store: AppStore, {pushService, router, userId}: SessionContext): Unsubscribe {
    let cancelNavigation: Unsubscribe | undefined;

    function handleResponse({action, notification}: NotificationResponse): void {
        const target = notificationTargetSchema.safeParse(notification.data).data;
        if (action !== 'open' || notification.userId !== userId || target === undefined) {
            return;
        }
        cancelNavigation?.();
        cancelNavigation = runWhenTabVisible(router, () => openNotificationTarget(router, target));
        // An alert has the id of its inbox entry.
        store.dispatch(notificationsApi.endpoints.markEntriesRead.initiate([notification.id], {track: false}));
    }

    return combineUnsubscribes(pushService.subscribeToResponses(handleResponse), () => cancelNavigation?.());
}
