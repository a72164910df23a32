import {memo, type ReactElement, useRef} from 'react';
import {type FlatList, StyleSheet, View} from 'react-native';
import {type FeedFilter} from '../../entities/feed';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {useFeed} from '../../hooks/useFeed';
import {useScrollPosition} from '../../hooks/useScrollPosition';
import {type VisibleFeed} from '../../store/feed/feedSelectors';
import {CONTROL_HEIGHT} from '../../styles/metrics';
import {Button} from '../Button';
import {PagedList} from '../PagedList';
import {QueryFallback} from '../QueryFallback';
import {SubmissionCard} from './SubmissionCard';
import {SubmissionSkeleton} from './SubmissionSkeleton';

interface Props {
    filter: FeedFilter;
    /** Scrolls with the cards, above them. `feed` is undefined until it has loaded. */
    renderHeader?: (feed: VisibleFeed | undefined) => ReactElement | null;
    emptyState: ReactElement;
}

const MAX_TOP_OFFSET = 40;

/** FlatList renders every cell whenever its props change, but only a card whose post has changed needs to. */
const MemoizedCard = memo(SubmissionCard);

export function FeedList({filter, renderHeader, emptyState}: Props): ReactElement {
    const listRef = useRef<FlatList<Submission>>(null);
    const {isAtTop, handleScroll} = useScrollPosition(MAX_TOP_OFFSET);
    const {feed, hasFailed, retry, refresh, showNewPosts, nextPage} = useFeed(filter, isAtTop);
    const newPostCount = feed?.newEntries.length ?? 0;
    const loadingState = (
        <QueryFallback
            subject="these posts"
            query={{error: hasFailed || undefined, refetch: retry}}
            skeleton={<SubmissionSkeleton />}
        />
    );

    function scrollToNewPosts(): void {
        showNewPosts();
        listRef.current?.scrollToOffset({offset: 0, animated: false});
    }

    return (
        <View style={styles.container}>
            <PagedList
                ref={listRef}

                initialNumToRender={3}
                windowSize={7}
                maintainVisibleContentPosition={{minIndexForVisible: 0, autoscrollToTopThreshold: MAX_TOP_OFFSET}}
                data={feed?.entries}
                renderItem={({item}) => <MemoizedCard submission={item} />}
                ListHeaderComponent={renderHeader?.(feed)}
                ListEmptyComponent={feed === undefined ? loadingState : emptyState}
                onScroll={handleScroll}
                onRefresh={refresh}
                nextPage={nextPage}
            />
            {newPostCount > 0 && (
                <Button
                    label={formatCount(newPostCount, 'new post')}
                    icon="arrow-up"
                    onPress={scrollToNewPosts}
                    style={styles.newPostsButton}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
    newPostsButton: {
        position: 'absolute',
        top: 8,
        alignSelf: 'center',
        minWidth: 160,
        borderRadius: CONTROL_HEIGHT / 2,
    },
});
