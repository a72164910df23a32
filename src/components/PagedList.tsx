import {type ReactElement, type Ref} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {SCREEN_MARGIN} from '../styles/metrics';
import {NextPageStatus} from './NextPageStatus';

export interface PagingProps {
    /** Called near the end of the list, and by Retry. Omit it once the last page has loaded. */
    onLoadMore?: () => void;
    isLoadingMore?: boolean;
    /** Shows Retry, and stops scrolling from calling `onLoadMore`. */
    hasLoadMoreFailed?: boolean;
}

interface Props<Item> extends PagingProps, Omit<FlatListProps<Item>, 'onRefresh' | 'refreshControl' | 'onEndReached'> {
    ref?: Ref<FlatList<Item>>;
    /** Enables pull to refresh. The spinner shows until the promise settles. */
    onRefresh?: () => Promise<unknown>;
}

/** The layout of a screen that is a long list. Items are keyed by their `id` unless `keyExtractor` is given. */
export function PagedList<Item>({
    onRefresh,
    onLoadMore,
    isLoadingMore = false,
    hasLoadMoreFailed = false,
    contentContainerStyle,
    ListFooterComponent,
    ...listProps
}: Props<Item>): ReactElement {
    const paddingBottom = SCREEN_MARGIN + useSafeAreaInsets().bottom;
    const refreshControl = useRefreshControl(onRefresh);
    const isIdle = !isLoadingMore && !hasLoadMoreFailed;
    return (
        <FlatList
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onEndReached={isIdle && onLoadMore ? () => onLoadMore() : undefined}
            onEndReachedThreshold={1}
            contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]}
            ListFooterComponent={
                isIdle ? (
                    ListFooterComponent
                ) : (
                    <NextPageStatus isLoading={isLoadingMore} onRetry={() => onLoadMore?.()} />
                )
            }
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
});
