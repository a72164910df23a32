import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {type Notification} from '../../entities/notification';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useLiveList} from '../../hooks/useLiveList';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {getNewestInboxEntries, getOlderInboxEntries} from '../../store/notifications/notificationsApi';
import {selectInboxFilter, selectInboxPage} from '../../store/notifications/notificationsSlice';
import {selectRemovedSubmissionIds} from '../../store/submissions/submissionsSlice';
import {ActivityRow} from './ActivityRow';
import {useMarkAsRead} from './useMarkAsRead';

export function ActivityScreen(): ReactElement {
    const closeScreen = useCloseScreen();
    const isEntryVisible = useAppSelector(selectInboxFilter);
    const newestQuery = useLiveQuery(getNewestInboxEntries, null, useAppSelector(selectInboxPage));
    const query = useLiveList(newestQuery, getOlderInboxEntries, null);
    const removedIds = useAppSelector(selectRemovedSubmissionIds);

    /** The server deletes the entries of a submission that is gone, but only the newest page has a listener. */
    function isEntryCurrent(entry: Notification): boolean {
        const isRemoved = 'submission_id' in entry && removedIds.includes(entry.submission_id);
        return !isRemoved || Boolean(newestQuery.currentData?.items.includes(entry));
    }

    const entries = query.currentData?.filter(entry => isEntryVisible(entry) && isEntryCurrent(entry)) ?? [];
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
