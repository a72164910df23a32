import {type CookingPosition, HEARTBEAT_INTERVAL_MS} from '../../entities/presence';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {createPresence, deletePresence, sendHeartbeat} from '../../services/presence';
import {selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {selectServerAuthor} from '../user/userSlice';
import {joinTimeChanged, selectPublicPosition} from './presenceSlice';

/**
 * Keeps the user's presence entry equal to their public position. At most one write is unacknowledged at any time,
 * and the next takes the latest position, so heartbeats do not accumulate on a stalled network.
 */
export function startPresencePublisher(store: AppStore, {firebase, userId}: SessionContext): Unsubscribe {
    /** The challenge in which the server holds the user's entry. */
    let joinedChallengeId: string | null = null;
    let isWriting = false;
    let isWriteDue = false;
    let isStopped = false;
    let heartbeatTimeoutId: ReturnType<typeof setTimeout> | undefined;

    async function joinChallenge(position: CookingPosition): Promise<void> {
        await createPresence(firebase, selectServerAuthor(store.getState()), position);
        joinedChallengeId = position.challengeId;
        store.dispatch(joinTimeChanged(Date.now()));
    }

    function leaveChallenge(challengeId: string): Promise<void> {
        joinedChallengeId = null;
        store.dispatch(joinTimeChanged(null));
        return deletePresence(firebase, userId, challengeId);
    }

    async function writePosition(position: CookingPosition | null): Promise<void> {
        if (position?.challengeId === joinedChallengeId) {
            // A heartbeat is refused when the user's other phone has deleted the entry.
            await sendHeartbeat(firebase, userId, position).catch(() => joinChallenge(position));
        } else if (joinedChallengeId !== null) {
            // A move to another challenge takes a second write.
            isWriteDue = position !== null;
            await leaveChallenge(joinedChallengeId);
        } else if (position !== null) {
            await joinChallenge(position);
        }
    }

    async function publishPosition(): Promise<void> {
        isWriteDue = true;
        if (isWriting) {
            return;
        }
        clearTimeout(heartbeatTimeoutId);
        isWriting = true;
        while (isWriteDue && !isStopped && selectIsOnline(store.getState())) {
            isWriteDue = false;
            await writePosition(selectPublicPosition(store.getState())).catch(error =>
                console.warn('The server refused a presence write', error),
            );
        }
        isWriting = false;
        if (!isStopped && selectPublicPosition(store.getState()) !== null) {
            heartbeatTimeoutId = setTimeout(publishPosition, HEARTBEAT_INTERVAL_MS);
        }
    }

    return combineUnsubscribes(
        subscribeToState(store, selectPublicPosition, publishPosition),
        subscribeToCondition(store, selectIsOnline, publishPosition),
        () => {
            isStopped = true;
            clearTimeout(heartbeatTimeoutId);
        },
    );
}
