import {useEffect, useState} from 'react';
import {type Notification} from '../../entities/notification';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useMarkEntriesReadMutation} from '../../store/notifications/notificationsApi';

/**
 * Marks `entries` as read while the screen is visible. Returns the ids of those that were unread, which stay
 * highlighted until the screen closes.
 */
export function useMarkAsRead(entries: Notification[]): string[] {
    const isVisible = useIsScreenVisible();
    const [markEntriesRead] = useMarkEntriesReadMutation();
    const [markedIds, setMarkedIds] = useState<string[]>([]);
    const unmarkedIds = entries
        .filter(({id, read_at}) => read_at === null && !markedIds.includes(id))
        .map(({id}) => id);

    useEffect(() => {
        if (isVisible && unmarkedIds.length > 0) {
            setMarkedIds(ids => [...ids, ...unmarkedIds]);
            markEntriesRead(unmarkedIds);
        }
    }, [isVisible, unmarkedIds, markEntriesRead]);

    return [...markedIds, ...unmarkedIds];
}
