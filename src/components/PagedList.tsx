import {type ReactElement, type Ref, useEffect, useState} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type NextPage} from '../hooks/usePagedQuery';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {SCREEN_MARGIN} from '../styles/metrics';
import {NextPageStatus} from './NextPageStatus';

interface Props<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'refreshControl' | 'onEndReached'> {
    ref?: Ref<FlatList<Item>>;
    /** Fetched near the end of the list. */
    nextPage?: NextPage | null;
    /** Enables pull to refresh. The spinner shows until the promise settles. */
    onRefresh?: () => Promise<unknown>;
}

/** The layout of a screen that is a long list. Items are keyed by their `id` unless `keyExtractor` is given. */
export function PagedList<Item>({nextPage, onRefresh, contentContainerStyle, ...listProps}: Props<Item>): ReactElement {
    const paddingBottom = SCREEN_MARGIN + useSafeAreaInsets().bottom;
    const refreshControl = useRefreshControl(onRefresh);
    const itemCount = listProps.data?.length ?? 0;
    const [itemCountAtEnd, setItemCountAtEnd] = useState(0);

    // Every item of a page can be hidden, by a block for example, so pages are fetched until the list grows.
    useEffect(() => {
        if (itemCount !== itemCountAtEnd) {
            setItemCountAtEnd(0);
        } else if (nextPage?.status === 'idle') {
            nextPage.fetchPage();
        }
    }, [itemCount, itemCountAtEnd, nextPage]);

    return (
        <FlatList
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onEndReached={() => setItemCountAtEnd(itemCount)}
            onEndReachedThreshold={1}
            contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]}
            ListFooterComponent={nextPage && itemCount > 0 ? <NextPageStatus nextPage={nextPage} /> : null}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
});
