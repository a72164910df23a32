import {type ReactElement, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList} from '../../components/PagedList';
import {INBOX_PAGE_SIZE, type Notification, omitBlockedActors} from '../../entities/notification';
import {useDependencies} from '../../hooks/useDependencies';
import {type SubscribeWithLimit, usePagedSubscription} from '../../hooks/usePagedSubscription';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {watchInbox} from '../../services/notifications';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {selectInbox} from '../../store/notifications/notificationsSlice';
import {ActivityFallback} from './ActivityFallback';
import {ActivityRow} from './ActivityRow';
import {useMarkAsRead} from './useMarkAsRead';

export function ActivityScreen(): ReactElement {
    const {firebase} = useDependencies();
    const [{id: userId}] = useProfile();
    const storedEntries = useAppSelector(selectInbox);
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const subscribe = useCallback<SubscribeWithLimit<Notification>>(
        (limit, observer) => watchInbox(firebase, userId, limit, observer),
        [firebase, userId],
    );
    const {
        items = storedEntries,
        isLoadingMore,
        hasFailed,
        loadMore,
        retry,
    } = usePagedSubscription(subscribe, INBOX_PAGE_SIZE);
    const entries = items && omitBlockedActors(items, blockedUserIds);
    const newEntryIds = useMarkAsRead(entries ?? []);
    const isLoaded = entries !== null;
    const hasLoadMoreFailed = isLoaded && hasFailed;
    return (
        <PagedList
            data={entries}
            renderItem={({item}) => <ActivityRow entry={item} isNew={newEntryIds.includes(item.id)} />}
            ListEmptyComponent={<ActivityFallback isLoaded={isLoaded} hasFailed={hasFailed} onRetry={retry} />}
            onLoadMore={hasLoadMoreFailed ? retry : loadMore}
            isLoadingMore={isLoadingMore}
            hasLoadMoreFailed={hasLoadMoreFailed}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {gap: 8},
});
