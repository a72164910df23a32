import {isTabRoot} from '../../navigation/tabs';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {subscribeToCondition} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {selectHasProfile} from '../user/userSlice';
import {offerNotificationPermission} from './alertAccess';
import {runWhenTabVisible} from './runWhenTabVisible';

const REASON =
    "We'll tell you when Saturday's challenge arrives, when a timer ends and when your streak needs a cook. You can change what you get in Settings.";

/**
 * Offers the notification permission once after a sign-in, and not at later launches. It waits until the user stays on
 * a tab's root, so it covers no invitation.
 */
export function startPermissionOffer(store: AppStore, {router}: SessionContext): Unsubscribe {
    let cancelOffer: Unsubscribe | undefined;

    function scheduleOffer(): void {
        cancelOffer = runWhenTabVisible(
            router,
            () => store.dispatch(offerNotificationPermission(REASON)),
            route => isTabRoot(route) && router.getPendingRoute() === null,
        );
    }

    return combineUnsubscribes(subscribeToCondition(store, selectHasProfile, scheduleOffer), () => cancelOffer?.());
}
