import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/search/SearchField';
import {TagFilterBar} from '../../components/search/TagFilterBar';
import {Text} from '../../components/Text';
import {type ArchiveFilter, type ArchiveIndex, formatArchiveProgress, searchArchive} from '../../entities/archive';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookedChallengeIds} from '../../store/history/historySlice';
import {ArchiveCard} from './ArchiveCard';

interface Props {
    archiveIndex: ArchiveIndex;
    onRefresh: () => Promise<unknown>;
}

const EMPTY_FILTER: ArchiveFilter = {searchText: '', tag: null};

/** Above this, a long word in a title is wider than half of the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const COLUMN_GAP = 12;

export function ArchiveGrid({archiveIndex, onRefresh}: Props): ReactElement {
    const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
    const cookedIds = useAppSelector(selectCookedChallengeIds);
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const deferredFilter = useDeferredValue(filter);
    const challenges = useMemo(() => searchArchive(archiveIndex, deferredFilter), [archiveIndex, deferredFilter]);

    const header = (
        <View style={styles.header}>
            <SearchField
                label="Dish, ingredient or technique"
                value={filter.searchText}
                onChangeText={searchText => setFilter({...filter, searchText})}
            />
            <TagFilterBar
                tags={archiveIndex.tags}
                selectedTag={filter.tag}
                onChange={tag => setFilter({...filter, tag})}
            />
            <View aria-live="polite">
                <Text variant="caption" color="mutedText">
                    {challenges.length > 0 ? formatArchiveProgress(challenges, cookedIds) : 'No matches'}
                </Text>
            </View>
        </View>
    );
    const emptyState = (
        <EmptyState
            icon="magnifying-glass"
            title="No challenge matches"
            message={
                filter.tag === null
                    ? 'Try fewer words, or an ingredient such as “lentils”.'
                    : `Try another word, or look beyond #${filter.tag}.`
            }>
            <Button label="Show all" variant="secondary" onPress={() => setFilter(EMPTY_FILTER)} />
        </EmptyState>
    );

    return (
        <PagedList
            // FlatList throws if `numColumns` changes while it is mounted.
            key={columnCount}
            numColumns={columnCount}
            columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
            initialNumToRender={4}
            data={challenges}
            renderItem={({item}) => (
                <View style={columnCount > 1 && styles.halfCell}>
                    <ArchiveCard challenge={item} isCooked={cookedIds.has(item.id)} />
                </View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            onRefresh={onRefresh}
        />
    );
}

const styles = StyleSheet.create({
    header: {gap: 12},
    row: {marginHorizontal: -COLUMN_GAP / 2},
    halfCell: {width: '50%', paddingHorizontal: COLUMN_GAP / 2},
});
