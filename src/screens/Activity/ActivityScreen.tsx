import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useLiveList} from '../../hooks/useLiveList';
import {useAppSelector} from '../../hooks/useStore';
import {inboxEndpoints} from '../../store/notifications/notificationsApi';
import {selectInboxFilter, selectInboxPage} from '../../store/notifications/notificationsSlice';
import {ActivityRow} from './ActivityRow';
import {useMarkAsRead} from './useMarkAsRead';

export function ActivityScreen(): ReactElement {
    const closeScreen = useCloseScreen();
    const isEntryVisible = useAppSelector(selectInboxFilter);
    const query = useLiveList(inboxEndpoints, null, useAppSelector(selectInboxPage));
    const entries = query.currentData?.filter(isEntryVisible) ?? [];
    const newEntryIds = useMarkAsRead(entries);
    const fallback = (
        <QueryFallback query={query} subject="your activity" skeleton={<ListSkeleton rowCount={5} />}>
            <EmptyState
                icon="bell"
                title="All quiet for now"
                message="New challenges, your groups' posts, and reactions and comments on your dishes will show up here.">
                <Button label="Back to This Week" variant="secondary" onPress={closeScreen} />
            </EmptyState>
        </QueryFallback>
    );
    return (
        <PagedList
            data={entries}
            renderItem={({item}) => <ActivityRow entry={item} isNew={newEntryIds.includes(item.id)} />}
            ListEmptyComponent={fallback}
            nextPage={query.nextPage}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {gap: 8},
});
