import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {Section} from '../../components/Section';
import {useFeed} from '../../hooks/useFeed';
import {GRID_COLUMN_COUNT, GRID_GAP} from '../../styles/metrics';
import {GridSkeleton} from './GridSkeleton';
import {SubmissionTile} from './SubmissionTile';

interface Props {
    authorId: string;
    emptyState: ReactElement;
    /** Refreshes what `children` show. */
    onRefresh: () => Promise<unknown>;
    /** Scrolls with the grid, above it. */
    children: ReactNode;
}

/** The layout of a profile: `children`, then the author's submissions that the user may see. */
export function SubmissionGrid({authorId, emptyState, onRefresh, children}: Props): ReactElement {
    const {query, onViewableItemsChanged} = useFeed({authorId});
    return (
        <PagedList
            numColumns={GRID_COLUMN_COUNT}
            contentContainerStyle={styles.content}
            columnWrapperStyle={styles.row}
            data={query.currentData}
            renderItem={({item}) => (
                <View style={styles.cell}>
                    <SubmissionTile submission={item} />
                </View>
            )}
            ListHeaderComponent={
                <View style={styles.header}>
                    {children}
                    <Section title="Posts" />
                </View>
            }
            ListEmptyComponent={
                <QueryFallback query={query} subject="these posts" skeleton={<GridSkeleton />}>
                    {emptyState}
                </QueryFallback>
            }
            onViewableItemsChanged={onViewableItemsChanged}
            onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
            nextPage={query.nextPage}
        />
    );
}

const styles = StyleSheet.create({
    content: {gap: GRID_GAP},
    header: {gap: 12, marginBottom: 8},
    row: {marginHorizontal: -GRID_GAP / 2},
    cell: {width: `${100 / GRID_COLUMN_COUNT}%`, paddingHorizontal: GRID_GAP / 2},
});
