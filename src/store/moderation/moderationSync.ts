import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchBlockedUsers, watchOwnReports} from '../../services/moderation';
import {type AppStore, type SessionContext} from '../types';
import {blockedUsersReceived, reportsReceived} from './moderationSlice';

/** Stores the blocks and reports that the user makes on any device. */
export function startModerationSync(store: AppStore, {firebase, userId}: SessionContext): Unsubscribe {
    return combineUnsubscribes(
        watchBlockedUsers(firebase, userId, {onData: users => store.dispatch(blockedUsersReceived(users))}),
        watchOwnReports(firebase, userId, {onData: reports => store.dispatch(reportsReceived(reports))}),
    );
}
