import {memo, type ReactElement, useRef, useState} from 'react';
import {Animated, type FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {type FeedFilter} from '../../entities/feed';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {useFeed} from '../../hooks/useFeed';
import {useScrollPosition} from '../../hooks/useScrollPosition';
import {CONTROL_HEIGHT, SCREEN_MARGIN} from '../../styles/metrics';
import {Button} from '../Button';
import {PagedList} from '../PagedList';
import {QueryFallback} from '../QueryFallback';
import {SubmissionCard} from './SubmissionCard';
import {SubmissionSkeleton} from './SubmissionSkeleton';

interface Props {
    filter: FeedFilter;
    /** Scrolls with the cards, above them. */
    header?: ReactElement | null;
    emptyState: ReactElement;
}

const MAX_TOP_OFFSET = 40;
/** At the default text size. */
const AUTHOR_ROW_HEIGHT = 72;

/** FlatList renders every cell whenever its props change, but only a card whose submission has changed needs to. */
const MemoizedCard = memo(SubmissionCard);

export function FeedList({filter, header, emptyState}: Props): ReactElement {
    const listRef = useRef<FlatList<Submission>>(null);
    const {isAtTop, handleScroll, scrollOffset} = useScrollPosition(MAX_TOP_OFFSET);
    const {query, newSubmissionCount, showNewSubmissions, onViewableItemsChanged} = useFeed(filter, isAtTop);
    const [headerHeight, setHeaderHeight] = useState(0);
    const {fontScale} = useWindowDimensions();
    // The button floats on the first card's photo, so that it covers neither the header nor the author.
    const photoTop = (header ? SCREEN_MARGIN + headerHeight : 0) + AUTHOR_ROW_HEIGHT * fontScale;
    const translateY = scrollOffset.interpolate({
        inputRange: [0, photoTop],
        outputRange: [photoTop, 0],
        extrapolate: 'clamp',
    });

    function scrollToNewSubmissions(): void {
        showNewSubmissions();
        listRef.current?.scrollToOffset({offset: 0, animated: false});
    }

    return (
        <View style={styles.container}>
            <PagedList
                ref={listRef}
                initialNumToRender={3}
                windowSize={7}
                maintainVisibleContentPosition={{minIndexForVisible: 0, autoscrollToTopThreshold: MAX_TOP_OFFSET}}
                data={query.currentData}
                renderItem={({item}) => <MemoizedCard submission={item} />}
                ListHeaderComponent={
                    header && <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
                }
                ListEmptyComponent={
                    <QueryFallback query={query} subject="these posts" skeleton={<SubmissionSkeleton />}>
                        {emptyState}
                    </QueryFallback>
                }
                onScroll={handleScroll}
                onViewableItemsChanged={onViewableItemsChanged}
                onRefresh={query.refetch}
                nextPage={query.nextPage}
            />
            {newSubmissionCount > 0 && (
                <Animated.View style={[styles.buttonContainer, {transform: [{translateY}]}]}>
                    <Button
                        label={formatCount(newSubmissionCount, 'new post')}
                        icon="arrow-up"
                        variant="neutral"
                        onPress={scrollToNewSubmissions}
                        style={styles.button}
                    />
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1, overflow: 'hidden'},
    buttonContainer: {position: 'absolute', top: 8, alignSelf: 'center'},
    button: {minWidth: 160, borderRadius: CONTROL_HEIGHT / 2},
});
