import {type Author} from '../entities/profile';
import {writeEnqueued} from '../store/writeQueue/writeQueueSlice';
import {useDependencies} from './useDependencies';
import {useAppDispatch} from './useStore';

interface BlockActions {
    /** Asks for confirmation first, and resolves to the answer. */
    blockUser(user: Author): Promise<boolean>;
    unblockUser(user: Author): void;
}

/** Both actions take effect at once and are queued. */
export function useBlockUser(): BlockActions {
    const dispatch = useAppDispatch();
    const {dialogs} = useDependencies();

    // The argument can be a whole submission or comment, of which only the author's fields are stored.
    function enqueueBlock({user_id, display_name, avatar_url}: Author, isBlocked: boolean): void {
        dispatch(writeEnqueued({kind: 'block', user: {user_id, display_name, avatar_url}, is_blocked: isBlocked}));
    }

    return {
        async blockUser(user) {
            const isConfirmed = await dialogs.requestConfirmation({
                title: `Block ${user.display_name}?`,
                message:
                    "You won't see their posts or comments, and they can't comment on or react to yours. " +
                    "We won't tell them. You can unblock them in Settings.",
                confirmLabel: 'Block',
                cancelLabel: 'Cancel',
                isDestructive: true,
            });
            if (isConfirmed) {
                enqueueBlock(user, true);
            }
            return isConfirmed;
        },
        unblockUser: user => enqueueBlock(user, false),
    };
}
