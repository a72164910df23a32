import {selectUnreadEntries} from '../store/notifications/notificationsSlice';
import {useDependencies} from './useDependencies';
import {useAppSelector} from './useStore';
import {useTopBar} from './useTopBar';

/** Puts the bell that opens Activity in the screen's top bar, with a mark while an entry is unread. */
export function useActivityButton(): void {
    const {router} = useDependencies();
    const hasUnreadEntry = useAppSelector(state => selectUnreadEntries(state).length > 0);
    useTopBar({
        button: {
            icon: hasUnreadEntry ? 'bellUnread' : 'bell',
            label: hasUnreadEntry ? 'Activity, unread' : 'Activity',
            onPress: () => router.push({name: 'Activity/List'}),
        },
    });
}
